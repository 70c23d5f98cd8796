/** Runs `work` with a context whose `db` is a transaction, joining the caller's if there is one. */
export function inTransaction(ctx, work) {
  if (ctx.db !== ctx.database.db) return work(ctx);
  return ctx.db.transaction((db) => work({ ...ctx, db }));
}
