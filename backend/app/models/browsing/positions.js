import { and, eq, gt, gte, inArray, lt, ne, sql } from 'drizzle-orm';
import { POSITION_LIFETIME } from '#rules/position.js';
import { earlier } from '#rules/time.js';
import { memberColumns } from '../members.js';
import { positions } from '../tables/members.js';
import { profiles } from '../tables/profiles.js';
import { visibleTo } from '../visibility.js';

const oldestKept = ({ clock }) => earlier(clock.now(), POSITION_LIFETIME);
const isFresh = (ctx) => gte(positions.at, oldestKept(ctx));
const coordinates = { lat: positions.lat, lng: positions.lng };

/** Does nothing unless showNearby is on. The lock keeps it from being turned off meanwhile. */
export function storePosition({ db, clock }, userId, { lat, lng }) {
  const at = clock.now();
  return db
    .insert(positions)
    .select(
      sql`select ${profiles.userId}, ${lat}::float8, ${lng}::float8, ${at}::timestamptz from ${profiles}
        where ${profiles.userId} = ${userId} and ${profiles.showNearby} for share`,
    )
    .onConflictDoUpdate({ target: positions.userId, set: { lat, lng, at } });
}

export const findPositions = (ctx, userIds) =>
  ctx.db
    .select({ ...coordinates, at: positions.at })
    .from(positions)
    .where(and(inArray(positions.userId, userIds), isFresh(ctx)));

/**
 * Nearest first, however far: the index stops at the limit, so a radius would save nothing. Each row's
 * `chord` is its place in that order, and all are `beyond` the one given.
 */
export function findNearest(ctx, viewerId, { lat, lng }, { beyond, limit }) {
  const chord = sql`(sphere_point(${positions.lat}, ${positions.lng}, hashtext(${positions.userId}::text))
    <-> sphere_point(${lat}, ${lng}, 0))`;
  return ctx.db
    .select({ ...memberColumns(), ...coordinates, chord })
    .from(positions)
    .innerJoin(profiles, eq(profiles.userId, positions.userId))
    .where(
      and(gt(chord, beyond), isFresh(ctx), ne(positions.userId, viewerId), visibleTo(viewerId)),
    )
    .orderBy(chord)
    .limit(limit);
}

export const deletePosition = ({ db }, userId) =>
  db.delete(positions).where(eq(positions.userId, userId));

export const deleteOldPositions = (ctx) =>
  ctx.db.delete(positions).where(lt(positions.at, oldestKept(ctx)));
