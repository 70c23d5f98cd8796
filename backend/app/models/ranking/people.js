import { and, eq, inArray } from 'drizzle-orm';
import { ageAt } from '#rules/age.js';
import { memberColumns } from '../members.js';
import { criteria, profiles } from '../tables/profiles.js';
import { visibleTo } from '../visibility.js';

/** A profile with what rules/score.js derives from it. */
export const asPerson = (profile, now) => ({
  ...profile,
  age: ageAt(profile.birthDate, now),
  verified: profile.verification === 'verified',
});

async function selectPeople({ db, clock }, which, extraColumns) {
  const rows = await db
    .select({ ...memberColumns(), criteria, ...extraColumns })
    .from(profiles)
    .innerJoin(criteria, eq(criteria.userId, profiles.userId))
    .where(which);
  return rows.map((row) => asPerson(row, clock.now()));
}

/** A member as rules/score.js and `presentMember` take them. Their criteria are private. */
export const findPerson = async (ctx, id) => (await selectPeople(ctx, eq(profiles.userId, id)))[0];

/** In the order of `ids`. */
export async function findVisiblePeople(ctx, viewerId, ids, extraColumns) {
  const people = await selectPeople(
    ctx,
    and(inArray(profiles.userId, ids), visibleTo(viewerId)),
    extraColumns,
  );
  return people.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}
