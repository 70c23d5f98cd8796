import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';

/** What a recent creation answered, sealed. See services/receipts.js. */
export const receipts = pgTable(
  'receipts',
  { id: text().primaryKey(), answer: text().notNull(), at: instant().notNull() },
  (table) => [index('receipts_by_age').on(table.at)],
);
