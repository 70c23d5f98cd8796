import { NEW_CHATS_A_DAY } from '#rules/chat.js';
import { SECOND, shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { conflict, found, refuseSelf, tooMany } from '../../errors.js';
import { countUse, countUsed } from '../../models/allowances.js';
import {
  findOpenSeat,
  findSeatWith,
  insertConversation,
  lockConversation,
  markOpened,
  updateConversation,
  updateSeat,
} from '../../models/chat/conversations.js';
import { findRelation } from '../../models/relations.js';
import { lockPair } from '../../models/sql.js';
import { publish } from '../../realtime/publish.js';
import { requireVisibleMember } from '../members.js';
import { inTransaction } from '../transaction.js';
import { conversationChanged, conversationsById } from './views.js';

const ACCEPTED = { accepted: true, requesterId: null };

const newChatsKey = (user) => `newChats:${user.id}`;
const newChatsLimit = (user) => NEW_CHATS_A_DAY[user.verified ? 'verified' : 'unverified'];

async function spendNewChat(ctx, user) {
  const now = ctx.clock.now();
  const midnight = taiwanInstant(shiftDate(taiwanDate(now), 1));
  const limit = newChatsLimit(user);
  if ((await countUse(ctx, newChatsKey(user), midnight)).used <= limit) return;
  throw tooMany('tooManyNewChats', `At most ${limit} new chats with strangers a day.`, {
    limit,
    retryAfterSeconds: Math.ceil((midnight - now) / SECOND),
  });
}

// An empty conversation that only the other has opened must look, and cost, the same as none.
const isKnown = (seat) => Boolean(seat && (seat.opened || seat.accepted || seat.lastSeq > 0));

export const requireConversation = async (ctx, viewerId, id) =>
  found((await conversationsById(ctx, viewerId, [id])).get(id));

export async function lookUpConversation(ctx, user, memberId) {
  const member = await requireVisibleMember(ctx, user.id, memberId);
  const seat = await findSeatWith(ctx, user.id, memberId);
  const limit = newChatsLimit(user);
  return {
    member,
    conversationId: isKnown(seat) ? seat.id : null,
    newChatsLimit: limit,
    newChatsLeft: Math.max(0, limit - (await countUsed(ctx, newChatsKey(user)))),
  };
}

export function startConversation(outer, user, memberId) {
  refuseSelf(user.id, memberId);
  return inTransaction(outer, async (ctx) => {
    await lockPair(ctx, user.id, memberId);
    await requireVisibleMember(ctx, user.id, memberId);
    const seat = await findSeatWith(ctx, user.id, memberId);
    const { id } = seat ?? (await insertConversation(ctx, user.id, memberId));
    if (!isKnown(seat)) {
      const { following, followsMe } = await findRelation(ctx, user.id, memberId);
      if (following && followsMe) await updateConversation(ctx, id, ACCEPTED);
      else await spendNewChat(ctx, user);
      await markOpened(ctx, user.id, id);
    }
    return requireConversation(ctx, user.id, id);
  });
}

/** For two members who have been introduced: accepted, in both their Chats, and outside the daily cap. */
export function openConversation(outer, oneId, otherId) {
  return inTransaction(outer, async (ctx) => {
    await lockPair(ctx, oneId, otherId);
    const { id } =
      (await findSeatWith(ctx, oneId, otherId)) ?? (await insertConversation(ctx, oneId, otherId));
    await updateConversation(ctx, id, { ...ACCEPTED, introduced: true });
    await publish(ctx, [oneId, otherId], conversationChanged(id));
    return { id };
  });
}

/** Runs `work(ctx, seat)` with the conversation locked against messages and other changes. */
export function changeConversation(outer, userId, id, work) {
  return inTransaction(outer, async (ctx) => {
    await lockConversation(ctx, id);
    return work(ctx, found(await findOpenSeat(ctx, userId, id)));
  });
}

export async function accept(ctx, userId, seat) {
  if (seat.accepted) return;
  await updateConversation(ctx, seat.id, ACCEPTED);
  await publish(ctx, [userId, seat.peerId], conversationChanged(seat.id));
}

function requireIncoming(seat) {
  if (seat.requesterId !== seat.peerId)
    throw conflict('notARequest', 'No request is waiting for you in this conversation.');
}

export const acceptRequest = (outer, userId, id) =>
  changeConversation(outer, userId, id, (ctx, seat) => {
    if (!seat.accepted) requireIncoming(seat);
    return accept(ctx, userId, seat);
  });

async function changeOwnSeat(ctx, userId, id, values) {
  await updateSeat(ctx, userId, id, values);
  await publish(ctx, [userId], conversationChanged(id));
}

export const dismissRequest = (outer, userId, id) =>
  changeConversation(outer, userId, id, (ctx, seat) => {
    requireIncoming(seat);
    return changeOwnSeat(ctx, userId, id, { dismissed: true });
  });

export const saveConversationSettings = (outer, userId, id, settings) =>
  changeConversation(outer, userId, id, async (ctx) => {
    // Both are written, so that muting cannot revive an archiving that a message has already undone.
    const { muted, archived, lastSeq, member } = {
      ...(await requireConversation(ctx, userId, id)),
      ...settings,
    };
    const archivedSeq = archived ? lastSeq : null;
    // The request of someone who has left stays gone.
    const dismissed = member ? settings.dismissed : undefined;
    await changeOwnSeat(ctx, userId, id, { muted, archivedSeq, dismissed });
  });
