import { and, eq, inArray } from 'drizzle-orm';
import { ageAt } from '#rules/age.js';
import { memberColumns } from '../members.js';
import { criteria, profiles } from '../tables/profiles.js';
import { visibleTo } from '../visibility.js';

async function selectPeople({ db, clock }, which) {
  const rows = await db
    .select({ ...memberColumns(), criteria })
    .from(profiles)
    .innerJoin(criteria, eq(criteria.userId, profiles.userId))
    .where(which);
  return rows.map((row) => ({
    ...row,
    age: ageAt(row.birthDate, clock.now()),
    verified: row.verification === 'verified',
  }));
}

/** A member as rules/score.js and `presentMember` take them. Their criteria are private. */
export const findPerson = async (ctx, id) => (await selectPeople(ctx, eq(profiles.userId, id)))[0];

/** In the order of `ids`. */
export async function findVisiblePeople(ctx, viewerId, ids) {
  const people = await selectPeople(ctx, and(inArray(profiles.userId, ids), visibleTo(viewerId)));
  return people.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}
