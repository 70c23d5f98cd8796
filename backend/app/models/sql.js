import { sql } from 'drizzle-orm';

export const first = async (query) => (await query)[0];

/** One SQL text and one plan for any number of ids: the subquery hides their number from the planner. */
export const among = (column, ids) =>
  sql`${column} = any((select ${sql.param(ids)}::uuid[])::uuid[])`;

/** A LIKE pattern that finds the text itself, wildcards included. */
export const containing = (text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`;

/** Holds others who lock the same name until this transaction ends. */
export const lockName = ({ db }, name) =>
  db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);

/** Orders whatever two members do to each other: following, blocking, being introduced. */
export const lockPair = (ctx, one, other) => lockName(ctx, [one, other].sort().join());
