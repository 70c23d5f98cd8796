import { randomUUID } from 'node:crypto';
import { DAY } from '#rules/time.js';
import { notFound, refuseSelf } from '../errors.js';
import { addHolder } from '../models/photos.js';
import { findProfile } from '../models/profiles.js';
import { insertReport } from '../models/reports.js';
import { findUser } from '../models/users.js';
import { publishChange } from '../realtime/publish.js';
import { spend } from './allowances.js';
import { inTransaction } from './transaction.js';

const REPORTS = { code: 'tooManyReports', limit: 50, window: DAY, what: 'reports a day' };

export const evidenceHolder = (reportId) => `report:${reportId}`;

export const photosIn = ({ photos, messages }) =>
  [...photos, ...messages.map((message) => message.photo)].filter(Boolean);

/**
 * Works on a hidden or deleted member too. `messages` are { fromReported, text, photo, sentAt }, and
 * `nickname` is what the reporter knew them as. The report holds its photos beyond their deletion.
 */
export function fileReport(
  outer,
  { reporterId, targetId, source, reason, details = '', messages = [], nickname },
) {
  refuseSelf(reporterId, targetId);
  return inTransaction(outer, async (ctx) => {
    if ((await findUser(ctx, targetId))?.role !== 'member') throw notFound();
    await spend(ctx, REPORTS, reporterId);
    const profile = await findProfile(ctx, targetId);
    const evidence = {
      nickname: profile?.nickname ?? nickname ?? null,
      bio: profile?.bio ?? '',
      photos: profile?.photos ?? [],
      messages,
    };
    const id = randomUUID();
    const ids = photosIn(evidence).map((photo) => photo.id);
    for (const ownerId of [targetId, reporterId])
      await addHolder(ctx, { ownerId, ids, holder: evidenceHolder(id) });
    await publishChange(ctx, ['staff'], ['Reports']);
    return insertReport(ctx, { id, reporterId, targetId, source, reason, details, evidence });
  });
}
