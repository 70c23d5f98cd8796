import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { first } from './sql.js';
import { allowances } from './tables/accounts.js';

/** Counts one use, starting again if the last window has ended. */
export function countUse({ db, clock }, key, resetsAt) {
  const ended = lte(allowances.resetsAt, clock.now());
  return first(
    db
      .insert(allowances)
      .values({ key, used: 1, resetsAt })
      .onConflictDoUpdate({
        target: allowances.key,
        set: {
          used: sql`case when ${ended} then 1 else ${allowances.used} + 1 end`,
          resetsAt: sql`case when ${ended} then excluded.resets_at else ${allowances.resetsAt} end`,
        },
      })
      .returning(),
  );
}

export const uncountUse = ({ db }, key) =>
  db
    .update(allowances)
    .set({ used: sql`${allowances.used} - 1` })
    .where(and(eq(allowances.key, key), gt(allowances.used, 0)));

export const forgetEndedAllowances = ({ db, clock }) =>
  db.delete(allowances).where(lte(allowances.resetsAt, clock.now()));

export async function countUsed({ db, clock }, key) {
  const running = and(eq(allowances.key, key), gt(allowances.resetsAt, clock.now()));
  return (await first(db.select().from(allowances).where(running)))?.used ?? 0;
}
