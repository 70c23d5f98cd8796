import { isDeadlock } from '../database/failures.js';
import { publishEach } from '../realtime/publish.js';

/**
 * Runs `work` with a context whose `db` is a transaction, joining the caller's if there is one.
 * The loser of a deadlock runs once more: a suspension, say, reaches the features in a fixed order,
 * which can be the reverse of the order in which one of them takes the same locks.
 */
export function inTransaction(ctx, work) {
  if (ctx.db !== ctx.database.db) return work(ctx);
  const attempt = () =>
    ctx.db.transaction(async (db) => {
      const unpublished = [];
      const result = await work({ ...ctx, db, unpublished });
      await publishEach({ ...ctx, db }, unpublished);
      return result;
    });
  return attempt().catch((error) => (isDeadlock(error) ? attempt() : Promise.reject(error)));
}
