// The staff view of a member. Every way to it writes the audit log.
import { maskLogin } from '#rules/moderation.js';
import { found, notFound } from '../../errors.js';
import { audit, auditReading, latestEntries, pageAudit } from '../../models/audit.js';
import { bookingsOf } from '../../models/bookings.js';
import { findRecordRow } from '../../models/memberRecords.js';
import { findProfile } from '../../models/profiles.js';
import { countReportsAbout } from '../../models/reports.js';
import { lockUser } from '../../models/users.js';
import { publishChange } from '../../realtime/publish.js';
import { notify } from '../notifications.js';
import { photoUrl } from '../photoAddresses.js';
import { describeSelf } from '../profiles.js';
import { inTransaction } from '../transaction.js';

const RECENT = 20;
const DECISIONS = [
  'badgeGranted',
  'badgeRefused',
  'badgeRevoked',
  'detailsCorrected',
  'photoRemoved',
  'accountSuspended',
  'accountReinstated',
  'resetCodeIssued',
];

export const presentRecordRow = (ctx, { login, photos, ...row }) => ({
  ...row,
  maskedLogin: login && maskLogin(login),
  photos: (photos ?? []).slice(0, 1).map((photo) => photoUrl(ctx, photo)),
});

const presentEntry = ({ staffName, staffLogin, ...entry }) => ({
  ...entry,
  staffName: staffName ?? staffLogin,
});

async function describeRecord(ctx, memberId) {
  const { user, profile } = await describeSelf(ctx, memberId);
  const history = await latestEntries(ctx, { about: memberId, actions: DECISIONS, limit: RECENT });
  return {
    ...user,
    profile,
    verification: profile?.verification ?? null,
    bookings: await bookingsOf(ctx, memberId).limit(RECENT),
    history: history.map(presentEntry),
    reportCount: await countReportsAbout(ctx, memberId),
  };
}

export async function readRecord(ctx, staff, memberId) {
  found(await findRecordRow(ctx, memberId));
  await auditReading(ctx, staff, 'recordRead', { memberId });
  return describeRecord(ctx, memberId);
}

export async function recordChanged(ctx, memberId) {
  await publishChange(ctx, [memberId], ['Me', 'Bookings']);
  await publishChange(ctx, ['staff'], ['Records']);
}

/**
 * Runs `change(ctx, { user, profile })` under the member's lock, logs `action` with the details that it
 * returns, and notifies the member under the same name. It returns nothing if there was nothing to do.
 */
export function changeRecord(outer, staff, memberId, action, change) {
  return inTransaction(outer, async (ctx) => {
    const user = await lockUser(ctx, memberId);
    if (user?.role !== 'member' || user.status === 'deleted') throw notFound();
    const profile = (await findProfile(ctx, memberId)) ?? {};
    const details = await change(ctx, { user, profile });
    if (details) {
      await audit(ctx, staff, action, { memberId, ...details });
      await notify(ctx, { userId: memberId, kind: action });
      await recordChanged(ctx, memberId);
    }
    return describeRecord(ctx, memberId);
  });
}

export async function listAudit(ctx, query) {
  const { items, nextCursor } = await pageAudit(ctx, query);
  return { items: items.map(presentEntry), nextCursor };
}
