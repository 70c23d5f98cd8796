import { findOwnList, OWN_LISTS } from '../../models/browsing/ownLists.js';
import { presentMember } from '../members.js';

const EXPORT_PAGE_ROWS = 2000;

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
  for (const list of OWN_LISTS) {
    lists[list] = [];
    let cursor;
    do {
      const page = await findOwnList(ctx, userId, list, { cursor, limit: EXPORT_PAGE_ROWS });
      lists[list].push(...page.items.map(nicknameOnly));
      cursor = page.nextCursor;
    } while (cursor);
  }
  return lists;
}
