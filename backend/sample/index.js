import { sql } from 'drizzle-orm';
import { users } from '../app/models/tables/accounts.js';
import { inTransaction } from '../app/services/transaction.js';
import { addCast } from './cast.js';
import scenes from './scenes/index.js';
import { seededRandom } from './random.js';

/** Fills a database that has no accounts, all or nothing. A scene is `(ctx, cast, random)`. */
export function loadSampleData(outer, progress) {
  return inTransaction(outer, async (ctx) => {
    await ctx.db.execute(sql`lock table ${users} in share row exclusive mode`);
    if ((await ctx.db.select({ id: users.id }).from(users).limit(1)).length > 0) return;
    progress('Adding fictional sample data…');
    const cast = await addCast(ctx, seededRandom(1), progress);
    progress('  their chats, visits and introductions');
    for (const [index, scene] of scenes.entries()) await scene(ctx, cast, seededRandom(index + 2));
    await ctx.db.execute(sql`analyze`);
  });
}
