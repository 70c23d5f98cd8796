// A member's file, as a matchmaker keeps it.
import { isDeepStrictEqual } from 'node:util';
import { sideOf } from '#rules/introduction.js';
import { found } from '../../errors.js';
import { audit, auditReading } from '../../models/audit.js';
import { insertNote, notesAbout } from '../../models/introductions/files.js';
import { introductionsOf } from '../../models/introductions/introductions.js';
import { findRequest, requestsOf } from '../../models/introductions/requests.js';
import { findUser, lockUser } from '../../models/users.js';
import { publishChange } from '../../realtime/publish.js';
import { notify } from '../notifications.js';
import { saveCriteria } from '../profiles.js';
import { inTransaction } from '../transaction.js';
import { refreshDesk } from './changes.js';
import { clientsById, presentToStaff, withOwner } from './staffView.js';

export const requireClient = async (ctx, id) => found((await clientsById(ctx, [id])).get(id));

/** Shows `request`, or else the member's live or latest one. */
export async function showFile(ctx, staff, memberId, request) {
  const member = await requireClient(ctx, memberId);
  const requests = await requestsOf(ctx, memberId);
  const shown = request ?? requests.find(({ state }) => state !== 'closed') ?? requests[0];
  const introductions = (await introductionsOf(ctx, memberId)).reverse();
  await auditReading(ctx, staff, 'readMatchFile', { memberId });
  return {
    member,
    criteria: member.criteria,
    request: shown ? withOwner(shown) : null,
    notes: await notesAbout(ctx, memberId),
    introductions: await presentToStaff(ctx, introductions),
    noShows: introductions.filter((introduction) => sideOf(introduction, memberId).noShow).length,
  };
}

export async function showRequestFile(ctx, staff, requestId) {
  const request = found(await findRequest(ctx, requestId));
  return showFile(ctx, staff, request.userId, request);
}

function changeFile(outer, memberId, change) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, memberId);
    const member = await requireClient(ctx, memberId);
    await refreshDesk(ctx);
    return change(ctx, member);
  });
}

export function addNote(outer, staff, memberId, text) {
  return changeFile(outer, memberId, async (ctx) => {
    const note = await insertNote(ctx, { memberId, authorId: staff.id, text });
    await audit(ctx, staff, 'addMatchNote', { memberId });
    return { ...note, authorName: (await findUser(ctx, staff.id)).staffName };
  });
}

export function recordCriteria(outer, staff, memberId, criteria) {
  return changeFile(outer, memberId, async (ctx, member) => {
    const { userId, ...before } = member.criteria;
    if (isDeepStrictEqual(before, criteria)) return criteria;
    await saveCriteria(ctx, memberId, criteria);
    await audit(ctx, staff, 'recordCriteria', {
      memberId,
      changed: Object.keys(criteria).filter(
        (name) => !isDeepStrictEqual(before[name], criteria[name]),
      ),
    });
    await notify(ctx, { userId: memberId, kind: 'criteriaRecorded' });
    await publishChange(ctx, [memberId], ['Me']);
    return criteria;
  });
}
