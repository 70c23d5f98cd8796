import { shownDistanceKm } from '#rules/position.js';
import {
  findMatchingMembers,
  findMostPopular,
  findNewlyVerified,
} from '../../models/browsing/directory.js';
import { findPositions } from '../../models/browsing/positions.js';
import { recordView } from '../../models/browsing/views.js';
import { findRelation } from '../../models/relations.js';
import { presentMember, requireVisibleMember } from '../members.js';

const presented = (ctx, { items, nextCursor }) => ({
  items: items.map((row) => presentMember(ctx, row)),
  nextCursor,
});

export const searchMembers = async (ctx, viewerId, query) =>
  presented(ctx, await findMatchingMembers(ctx, viewerId, query));

export const listNewThisWeek = async (ctx, viewerId, paging) =>
  presented(ctx, await findNewlyVerified(ctx, viewerId, paging));

/** A rank is a place in this list, so that hidden members leave no gap. */
export const listRanking = async (ctx, viewerId, gender) =>
  presented(ctx, { items: await findMostPopular(ctx, viewerId, gender), nextCursor: null });

export async function viewProfile(ctx, viewerId, id) {
  const member = await requireVisibleMember(ctx, viewerId, id);
  const [relation, [one, other]] = await Promise.all([
    findRelation(ctx, viewerId, id),
    findPositions(ctx, [viewerId, id]),
    id !== viewerId && recordView(ctx, viewerId, id),
  ]);
  return { ...member, ...relation, distanceKm: other && shownDistanceKm(one, other) };
}
