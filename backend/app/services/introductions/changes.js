// Runs an action through the state machine, stores the result and tells whom it concerns.
import { isDeepStrictEqual } from 'node:util';
import { isLive } from '#rules/introduction.js';
import { advance, bothWantMore, historyEntry } from '#rules/introductionMachine.js';
import { newsForMatchmaker, newsForMember, seenBy } from '#rules/introductionView.js';
import { found } from '../../errors.js';
import {
  findIntroduction,
  insertEvents,
  liveOfRequest,
  lockDiary,
  proposalsOverdueAt,
  updateIntroduction,
} from '../../models/introductions/introductions.js';
import { noteWaits } from '../../models/introductions/outcomes.js';
import { findRequest, updateRequest } from '../../models/introductions/requests.js';
import { findVisibleMembers } from '../../models/members.js';
import { lockPair } from '../../models/sql.js';
import { publishChange } from '../../realtime/publish.js';
import { openConversation } from '../chat/conversations.js';
import { notifyEach } from '../notifications.js';
import { makeFriends } from '../relations.js';
import { inTransaction } from '../transaction.js';
import { mayClash, namingClashes } from './clashes.js';
import { refusal } from './refusals.js';

export const refreshDesk = (ctx) => publishChange(ctx, ['staff'], ['Matchmaking']);
export const refreshMembers = (ctx, ids) => publishChange(ctx, ids, ['Introductions']);

// A notification never names the partner: it would vanish after a block, but not after a decline.
export const noticeOf = ({ id, at, centreId, room }, userId, kind) => ({
  userId,
  kind,
  params: { introductionId: id, at, centreId, room },
});

async function tell(ctx, before, after, actorId) {
  const now = ctx.clock.now();
  const memberIds = after.sides.map((side) => side.userId);
  const notices = memberIds.map((id) => noticeOf(after, id, newsForMember(before, after, id)));
  if (after.ownerId !== actorId) {
    const notice = noticeOf(after, after.ownerId, newsForMatchmaker(before, after));
    notices.push({ ...notice, params: { ...notice.params, requestId: after.requestId } });
  }
  await notifyEach(
    ctx,
    notices.filter(({ kind }) => kind),
  );
  // Even a bare "something changed" would show when the other member answered.
  const seesChange = (id) =>
    !before || !isDeepStrictEqual(seenBy(before, id, now), seenBy(after, id, now));
  await refreshMembers(ctx, memberIds.filter(seesChange));
  await refreshDesk(ctx);
}

async function syncRequest(ctx, requestId) {
  const { state } = await findRequest(ctx, requestId);
  const wanted = (await liveOfRequest(ctx, requestId)).length > 0 ? 'arranging' : 'open';
  if (state !== 'closed' && state !== wanted)
    await updateRequest(ctx, requestId, { state: wanted, waitingSince: ctx.clock.now() });
}

/** What follows any stored change. `before` is null for a proposal. */
export async function recordChange(ctx, before, after, action) {
  const event = historyEntry(before, after, action, ctx.clock.now());
  if (action.type !== 'arrive') await insertEvents(ctx, [event]);
  if (!before || isLive(before) !== isLive(after)) await syncRequest(ctx, after.requestId);
  await tell(ctx, before, after, event.actorId);
}

/** The caller holds the diary's lock. */
export async function apply(ctx, before, action) {
  const after = advance(before, action, ctx.clock.now());
  if (after.refused) throw refusal(after.refused);
  if (isDeepStrictEqual(after, before)) return before;
  const write = (inner) => updateIntroduction(inner, before, after);
  await (mayClash(before, after) ? namingClashes(ctx, after, write) : write(ctx));
  if ((before.state === 'held') !== (after.state === 'held'))
    await noteWaits(ctx, [after.requestId]);
  await recordChange(ctx, before, after, action);
  return after;
}

/**
 * A transaction that holds the diary's lock, and first `pair`'s if given. Overdue proposals lapse
 * before `work` runs, so that nothing waits on the job.
 */
export function inDiary(outer, work, pair) {
  return inTransaction(outer, async (ctx) => {
    if (pair) await lockPair(ctx, ...pair);
    await lockDiary(ctx);
    for (const overdue of await proposalsOverdueAt(ctx, ctx.clock.now()))
      await apply(ctx, overdue, { type: 'lapse' });
    return work?.(ctx);
  });
}

/** Runs `work(ctx, introduction)` on its latest state, then reveals a mutual yes if there now is one. */
export async function changeIntroduction(outer, id, work) {
  const { memberId, partnerId } = found(await findIntroduction(outer, id));
  const change = async (ctx) => {
    const before = await findIntroduction(ctx, id);
    const after = await work(ctx, before);
    return bothWantMore(after) && !bothWantMore(before) ? reveal(ctx, after) : after;
  };
  return inDiary(outer, change, [memberId, partnerId]);
}

async function reveal(ctx, introduction) {
  const { memberId, partnerId } = introduction;
  const stillSeen = await findVisibleMembers(ctx, memberId, [memberId, partnerId]);
  if (stillSeen.length < 2) return introduction;
  await makeFriends(ctx, memberId, partnerId, { quietly: true });
  await openConversation(ctx, memberId, partnerId);
  return apply(ctx, introduction, { type: 'reveal' });
}

export async function cancelAll(ctx, introductions, action) {
  for (const introduction of introductions)
    await apply(ctx, introduction, { type: 'cancel', ...action });
}
