import { eq, lt } from 'drizzle-orm';
import { earlier, HOUR } from '#rules/time.js';
import { first } from './sql.js';
import { receipts } from './tables/receipts.js';

export const findReceipt = ({ db }, id) =>
  first(db.select().from(receipts).where(eq(receipts.id, id)));

export const insertReceipt = ({ db, clock }, values) =>
  db.insert(receipts).values({ ...values, at: clock.now() });

export const forgetOldReceipts = ({ db, clock }) =>
  db.delete(receipts).where(lt(receipts.at, earlier(clock.now(), HOUR)));
