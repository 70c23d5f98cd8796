import { haversineKm, shownDistanceKm, snapToGrid } from '#rules/position.js';
import { invalid } from '../../errors.js';
import { seal, unseal } from '../../keys.js';
import { deletePosition, findNearest, storePosition } from '../../models/browsing/positions.js';
import { findProfile } from '../../models/profiles.js';
import { presentMember } from '../members.js';

const PLACE_LENGTH = 80;

// The cursor holds the exact distance of the last row, so it is sealed. It holds the first page's
// position too, or trying it from other places would measure that distance.
const writePlace = (ctx, from, beyond) =>
  // Padded, so that its length says nothing either.
  seal(ctx.keys.cursor, JSON.stringify({ from, beyond }).padEnd(PLACE_LENGTH));

function readPlace(ctx, cursor) {
  const text = unseal(ctx.keys.cursor, cursor);
  if (!text) throw invalid({ cursor: 'invalid' });
  return JSON.parse(text);
}

export async function listNearby(ctx, viewerId, { radiusKm, ...position }, { cursor, limit }) {
  const here = snapToGrid(position);
  const { from, beyond } = cursor ? readPlace(ctx, cursor) : { from: here, beyond: -1 };
  await storePosition(ctx, viewerId, here);
  const nearest = await findNearest(ctx, viewerId, from, { beyond, limit: limit + 1 });
  const within = nearest.filter((row) => haversineKm(from, row) <= radiusKm);
  return {
    items: within
      .slice(0, limit)
      .map((row) => ({ ...presentMember(ctx, row), distanceKm: shownDistanceKm(from, row) })),
    nextCursor: within.length > limit ? writePlace(ctx, from, within[limit - 1].chord) : null,
  };
}

export async function forgetPositionIfHidden(ctx, userId) {
  if (!(await findProfile(ctx, userId)).showNearby) await deletePosition(ctx, userId);
}
