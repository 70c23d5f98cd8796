import { and, eq, or, sql } from 'drizzle-orm';
import { follows, listEntries } from './tables/relations.js';

// In these conditions each side is an id or a column.
export const isFollowing = (follower, target) =>
  sql`exists (select 1 from follows follow where follow.follower_id = ${follower} and follow.target_id = ${target})`;

export const areFriends = (one, other) =>
  sql`(${isFollowing(one, other)} and ${isFollowing(other, one)})`;

export const hasFavourite = (owner, target) =>
  sql`exists (select 1 from list_entries entry
    where entry.owner_id = ${owner} and entry.kind = 'favourite' and entry.target_id = ${target})`;

export async function findRelation({ db }, viewerId, memberId) {
  const { rows } = await db.execute(sql`select
    ${isFollowing(viewerId, memberId)} as following,
    ${isFollowing(memberId, viewerId)} as "followsMe",
    ${hasFavourite(viewerId, memberId)} as favourite`);
  return rows[0];
}

const changedRows = async (statement) => (await statement.returning()).length > 0;

export const insertFollow = ({ db, clock }, followerId, targetId) =>
  changedRows(
    db
      .insert(follows)
      .values({ followerId, targetId, createdAt: clock.now() })
      .onConflictDoNothing(),
  );

export const deleteFollow = ({ db }, followerId, targetId) =>
  changedRows(
    db
      .delete(follows)
      .where(and(eq(follows.followerId, followerId), eq(follows.targetId, targetId))),
  );

export const insertListEntry = ({ db, clock }, entry) =>
  changedRows(
    db
      .insert(listEntries)
      .values({ ...entry, createdAt: clock.now() })
      .onConflictDoNothing(),
  );

export const deleteListEntry = ({ db }, { ownerId, kind, targetId }) =>
  changedRows(
    db
      .delete(listEntries)
      .where(
        and(
          eq(listEntries.ownerId, ownerId),
          eq(listEntries.kind, kind),
          eq(listEntries.targetId, targetId),
        ),
      ),
  );

export async function deleteRelationsOf({ db }, userId) {
  await db.delete(follows).where(or(eq(follows.followerId, userId), eq(follows.targetId, userId)));
  await db
    .delete(listEntries)
    .where(or(eq(listEntries.ownerId, userId), eq(listEntries.targetId, userId)));
}
