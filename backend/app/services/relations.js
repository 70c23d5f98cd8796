import { notFound, refuseSelf } from '../errors.js';
import {
  deleteFollow,
  deleteListEntry,
  findRelation,
  insertFollow,
  insertListEntry,
} from '../models/relations.js';
import { lockPair } from '../models/sql.js';
import { findUser } from '../models/users.js';
import { publishChange } from '../realtime/publish.js';
import { announce } from './announce.js';
import { requireVisibleMember } from './members.js';
import { notifyEach } from './notifications.js';
import { inTransaction } from './transaction.js';

function between(outer, userId, targetId, change) {
  refuseSelf(userId, targetId);
  return inTransaction(outer, async (ctx) => {
    await lockPair(ctx, userId, targetId);
    await change(ctx);
    await publishChange(ctx, [userId], ['Relations']);
  });
}

async function befriended(ctx, memberIds, quietly) {
  await announce(ctx, 'befriended', { memberIds });
  if (quietly) return;
  const [one, other] = memberIds;
  const tell = (userId, friendId) => ({
    userId,
    kind: 'becameFriends',
    aboutMemberId: friendId,
    onceKey: `friends:${friendId}`,
  });
  await notifyEach(ctx, [tell(one, other), tell(other, one)]);
}

export function follow(outer, userId, targetId, { quietly } = {}) {
  return between(outer, userId, targetId, async (ctx) => {
    await requireVisibleMember(ctx, userId, targetId);
    if (!(await insertFollow(ctx, userId, targetId))) return;
    await publishChange(ctx, [targetId], ['Relations']);
    if ((await findRelation(ctx, userId, targetId)).followsMe)
      await befriended(ctx, [userId, targetId], quietly);
  });
}

/** With `{ quietly: true }` the caller tells them in its own words. */
export function makeFriends(outer, one, other, options) {
  return inTransaction(outer, async (ctx) => {
    await follow(ctx, one, other, options);
    await follow(ctx, other, one, options);
  });
}

export const unfollow = (outer, userId, targetId) =>
  between(outer, userId, targetId, (ctx) => deleteFollow(ctx, userId, targetId));

export function favourite(outer, ownerId, targetId) {
  return between(outer, ownerId, targetId, async (ctx) => {
    await requireVisibleMember(ctx, ownerId, targetId);
    await insertListEntry(ctx, { ownerId, kind: 'favourite', targetId });
  });
}

export const unfavourite = (outer, ownerId, targetId) =>
  between(outer, ownerId, targetId, (ctx) =>
    deleteListEntry(ctx, { ownerId, kind: 'favourite', targetId }),
  );

/** Works on a hidden member too, so that being blocked first never stops anyone blocking back. */
export function block(outer, blockerId, blockedId) {
  return between(outer, blockerId, blockedId, async (ctx) => {
    const target = await findUser(ctx, blockedId);
    if (target?.role !== 'member') throw notFound();
    if (target.status === 'deleted') return;
    if (!(await insertListEntry(ctx, { ownerId: blockerId, kind: 'block', targetId: blockedId })))
      return;
    await deleteFollow(ctx, blockerId, blockedId);
    await deleteFollow(ctx, blockedId, blockerId);
    await deleteListEntry(ctx, { ownerId: blockerId, kind: 'favourite', targetId: blockedId });
    await announce(ctx, 'blocked', { blockerId, blockedId });
    await publishChange(ctx, [blockerId], ['Members']);
  });
}

export function unblock(outer, blockerId, blockedId) {
  return between(outer, blockerId, blockedId, async (ctx) => {
    if (!(await deleteListEntry(ctx, { ownerId: blockerId, kind: 'block', targetId: blockedId })))
      return;
    await announce(ctx, 'unblocked', { blockerId, blockedId });
    await publishChange(ctx, [blockerId], ['Members']);
  });
}
