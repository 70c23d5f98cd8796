import { eq, sql } from 'drizzle-orm';
import { taiwanDate } from '#rules/time.js';
import { exposures } from '../tables/suggestions.js';

const KEPT_EACH_DAY = 0.85;
// Beyond this the weight is nothing anyway, and a smaller power would underflow.
const LONGEST_FADE_DAYS = 100;

const weightOn = (day) => sql`(${exposures.weight} * power(${KEPT_EACH_DAY}::float8,
  least(greatest(${day}::date - ${exposures.weighedOn}, 0), ${LONGEST_FADE_DAYS})))`;

/** Roughly how many lists have held this member in the last week. */
export const exposureOf = ({ clock }, member) => sql`coalesce((
  select round(${weightOn(taiwanDate(clock.now()))}) from ${exposures}
  where ${exposures.userId} = ${member}), 0)`;

// In id order, so that two lists that share members cannot deadlock.
export function addExposures({ db, clock }, memberIds) {
  const today = taiwanDate(clock.now());
  return db
    .insert(exposures)
    .values(memberIds.toSorted().map((userId) => ({ userId, weight: 1, weighedOn: today })))
    .onConflictDoUpdate({
      target: exposures.userId,
      set: { weight: sql`${weightOn(today)} + 1`, weighedOn: today },
    });
}

export const deleteExposure = ({ db }, userId) =>
  db.delete(exposures).where(eq(exposures.userId, userId));
