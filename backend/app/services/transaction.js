import { publishEach } from '../realtime/publish.js';

/** Runs `work` with a context whose `db` is a transaction, joining the caller's if there is one. */
export function inTransaction(ctx, work) {
  if (ctx.db !== ctx.database.db) return work(ctx);
  return ctx.db.transaction(async (db) => {
    const unpublished = [];
    const result = await work({ ...ctx, db, unpublished });
    await publishEach({ ...ctx, db }, unpublished);
    return result;
  });
}
