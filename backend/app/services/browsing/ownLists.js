import { findOwnList, OWN_LISTS } from '../../models/browsing/ownLists.js';
import { everyItem } from '../../models/paging.js';
import { presentMember } from '../members.js';

const nicknameOnly = ({ id, nickname, at }) => ({ id, nickname, at });

export async function listOwn(ctx, userId, list, paging) {
  const { items, nextCursor } = await findOwnList(ctx, userId, list, paging);
  const whole = (row) => ({
    member: presentMember(ctx, row),
    at: row.at,
    following: row.following,
  });
  return { items: items.map(list === 'blocks' ? nicknameOnly : whole), nextCursor };
}

export async function exportOwnLists(ctx, userId) {
  const lists = {};
  for (const list of OWN_LISTS)
    lists[list] = (await everyItem((page) => findOwnList(ctx, userId, list, page))).map(
      nicknameOnly,
    );
  return lists;
}
