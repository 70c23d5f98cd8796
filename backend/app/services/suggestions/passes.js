import { refuseSelf } from '../../errors.js';
import { everyItem } from '../../models/paging.js';
import { deletePass, pagePasses, savePass } from '../../models/suggestions/passes.js';
import { publishChange } from '../../realtime/publish.js';
import { presentMember, requireVisibleMember } from '../members.js';
import { inTransaction } from '../transaction.js';
import { markSeen } from './cards.js';

export function pass(outer, userId, targetId) {
  refuseSelf(userId, targetId);
  return inTransaction(outer, async (ctx) => {
    await requireVisibleMember(ctx, userId, targetId);
    await markSeen(ctx, userId, [targetId]);
    await savePass(ctx, userId, targetId);
    await publishChange(ctx, [userId], ['Suggestions']);
  });
}

export async function restore(ctx, userId, targetId) {
  await deletePass(ctx, userId, targetId);
  await publishChange(ctx, [userId], ['Suggestions']);
}

export const listPasses = (ctx, userId, page) =>
  pagePasses(ctx, userId, page, (row) => ({ member: presentMember(ctx, row), at: row.passedAt }));

export async function exportPasses(ctx, userId) {
  const passes = await everyItem((page) => listPasses(ctx, userId, page));
  return passes.map(({ member, at }) => ({ nickname: member.nickname, at }));
}
