import { and, eq } from 'drizzle-orm';
import { memberColumns } from '../members.js';
import { fetchPage } from '../paging.js';
import { isFollowing } from '../relations.js';
import { profileViews } from '../tables/members.js';
import { profiles } from '../tables/profiles.js';
import { follows, listEntries } from '../tables/relations.js';
import { visibleTo } from '../visibility.js';

const entriesOfKind = (kind) => ({
  table: listEntries,
  me: listEntries.ownerId,
  other: listEntries.targetId,
  at: listEntries.createdAt,
  only: eq(listEntries.kind, kind),
});

const followsFrom = (me, other) => ({ table: follows, me, other, at: follows.createdAt });

const LISTS = {
  visitors: {
    table: profileViews,
    me: profileViews.targetId,
    other: profileViews.viewerId,
    at: profileViews.at,
  },
  followers: followsFrom(follows.targetId, follows.followerId),
  following: followsFrom(follows.followerId, follows.targetId),
  favourites: entriesOfKind('favourite'),
  blocks: { ...entriesOfKind('block'), keepsHidden: true },
};

export const OWN_LISTS = Object.keys(LISTS);

/** A page of one of OWN_LISTS, latest first. Of a blocked member, only the nickname may be shown. */
export function findOwnList({ db }, userId, list, paging) {
  const { table, me, other, at, only, keepsHidden } = LISTS[list];
  return fetchPage(
    db
      .select({ ...memberColumns(), at, following: isFollowing(userId, other) })
      .from(table)
      .innerJoin(profiles, eq(profiles.userId, other)),
    {
      where: and(eq(me, userId), only, keepsHidden ? undefined : visibleTo(userId)),
      by: [at, other],
      keyOf: (row) => [row.at, row.id],
    },
    paging,
  );
}
