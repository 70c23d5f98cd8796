import { and, not } from 'drizzle-orm';
import { isAmong, isRecentlyActive } from '../ranking/fit.js';
import { findVisiblePeople } from '../ranking/people.js';
import { rankCandidates } from '../ranking/rank.js';
import { areFriends, hasFavourite, isFollowing } from '../relations.js';
import { profiles } from '../tables/profiles.js';
import { candidates } from '../tables/suggestions.js';
import { hasPassed } from './passes.js';

/** The best of those who may be suggested and are not `taken`. With `passed`, only among the passed. */
export function rankSuggestions(ctx, member, { taken, passed = false, ...options }) {
  const isPassed = hasPassed(ctx, member.id, candidates.userId);
  const where = and(
    not(isAmong(taken)),
    isRecentlyActive(ctx.clock.now()),
    passed ? isPassed : not(isPassed),
    not(areFriends(member.id, candidates.userId)),
  );
  return rankCandidates(ctx, member, { ...options, where });
}

export const findSuggestedPeople = (ctx, viewerId, ids) =>
  findVisiblePeople(ctx, viewerId, ids, {
    passed: hasPassed(ctx, viewerId, profiles.userId),
    following: isFollowing(viewerId, profiles.userId),
    followsMe: isFollowing(profiles.userId, viewerId),
    favourite: hasFavourite(viewerId, profiles.userId),
  });
