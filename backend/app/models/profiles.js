import { eq, sql } from 'drizzle-orm';
import { prepared, preparedRow } from './prepared.js';
import { first } from './sql.js';
import { criteria, profiles } from './tables/profiles.js';

export const findProfile = preparedRow(({ db }, userId) =>
  db.select().from(profiles).where(eq(profiles.userId, userId)),
);

export const findCriteria = preparedRow(({ db }, userId) =>
  db.select().from(criteria).where(eq(criteria.userId, userId)),
);

export const upsertProfile = ({ db, clock }, userId, values) =>
  db
    .insert(profiles)
    .values({ ...values, userId, createdAt: clock.now() })
    .onConflictDoUpdate({ target: profiles.userId, set: values });

export const upsertCriteria = ({ db }, userId, values) =>
  db
    .insert(criteria)
    .values({ ...values, userId })
    .onConflictDoUpdate({ target: criteria.userId, set: values });

export const updateProfile = ({ db }, userId, values) =>
  first(db.update(profiles).set(values).where(eq(profiles.userId, userId)).returning());

export const refreshListing = prepared(({ db }, userId) =>
  db
    .update(profiles)
    .set({
      listed: sql`exists (select 1 from users join criteria on criteria.user_id = users.id
      where users.id = ${userId} and users.status = 'active')`,
    })
    .where(eq(profiles.userId, userId)),
);

export async function deleteProfile({ db }, userId) {
  await db.delete(criteria).where(eq(criteria.userId, userId));
  await db.delete(profiles).where(eq(profiles.userId, userId));
}
