import { haversineKm, shownDistanceKm, snapToGrid } from '#rules/position.js';
import { invalid } from '../../errors.js';
import { deletePosition, findNearest, storePosition } from '../../models/browsing/positions.js';
import { readCursor, writeCursor } from '../../models/paging.js';
import { findProfile } from '../../models/profiles.js';
import { presentMember } from '../members.js';

// The cursor counts rows, because a keyset would tell the exact distance of the last one.
function offsetOf(cursor) {
  const [offset] = cursor ? readCursor(cursor, 1) : [0];
  if (!Number.isSafeInteger(offset) || offset < 0) throw invalid({ cursor: 'invalid' });
  return offset;
}

export async function listNearby(ctx, viewerId, { radiusKm, ...position }, { cursor, limit }) {
  const here = snapToGrid(position);
  const offset = offsetOf(cursor);
  await storePosition(ctx, viewerId, here);
  const nearest = await findNearest(ctx, viewerId, here, { offset, limit: limit + 1 });
  const within = nearest.filter((row) => haversineKm(here, row) <= radiusKm);
  return {
    items: within
      .slice(0, limit)
      .map((row) => ({ ...presentMember(ctx, row), distanceKm: shownDistanceKm(here, row) })),
    nextCursor: within.length > limit ? writeCursor([offset + limit]) : null,
  };
}

export async function forgetPositionIfHidden(ctx, userId) {
  if (!(await findProfile(ctx, userId)).showNearby) await deletePosition(ctx, userId);
}
