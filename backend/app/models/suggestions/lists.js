import { and, between, eq, gt, lt, notExists, sql } from 'drizzle-orm';
import { ROTATION } from '#rules/suggestions.js';
import { shiftDate } from '#rules/time.js';
import { first } from '../sql.js';
import { users } from '../tables/accounts.js';
import { profiles } from '../tables/profiles.js';
import { suggestionLists as lists } from '../tables/suggestions.js';

const isListOf = (userId, day) => and(eq(lists.userId, userId), eq(lists.day, day));

export const findList = ({ db }, userId, day) =>
  first(db.select().from(lists).where(isListOf(userId, day)));

export async function findShownBefore({ db }, userId, day) {
  const week = between(lists.day, shiftDate(day, -ROTATION.days), shiftDate(day, -1));
  const rows = await db
    .select({ memberIds: lists.memberIds })
    .from(lists)
    .where(and(eq(lists.userId, userId), week));
  return rows.flatMap((row) => row.memberIds);
}

export const saveList = ({ db }, list) =>
  db
    .insert(lists)
    .values(list)
    .onConflictDoUpdate({ target: [lists.userId, lists.day], set: list });

/** Ids that are not on the list are ignored. */
export const addSeen = ({ db }, userId, day, ids) =>
  db
    .update(lists)
    .set({
      seenIds: sql`array(select id from unnest(${lists.memberIds}) id
        where id = any(${lists.seenIds} || ${sql.param(ids)}::uuid[]))`,
    })
    .where(isListOf(userId, day));

export const deleteListsOf = ({ db }, userId) => db.delete(lists).where(eq(lists.userId, userId));

export const forgetListsBefore = ({ db }, day) => db.delete(lists).where(lt(lists.day, day));

/** A batch, in id order, of the members who want the reminder and have no list for the day. */
export async function findWhoHasNotLooked({ db }, { day, activeSince, afterId, limit }) {
  const rows = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(
      and(
        afterId && and(gt(users.id, afterId), gt(profiles.userId, afterId)),
        gt(users.lastActiveAt, activeSince),
        profiles.listed,
        profiles.notifySuggestions,
        notExists(db.select().from(lists).where(isListOf(users.id, day))),
      ),
    )
    .orderBy(users.id)
    .limit(limit);
  return rows.map((row) => row.id);
}
