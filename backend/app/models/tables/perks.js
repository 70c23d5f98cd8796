import { sql } from 'drizzle-orm';
import { bigint, boolean, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, version } from '../columns.js';
import { userId } from './accounts.js';

export const perks = pgTable(
  'perks',
  {
    id: primaryId(),
    vendorName: text().notNull(),
    // The name in one spelling, which is what ties an agent to the perk.
    vendorKey: text().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    validUntil: date({ mode: 'string' }).notNull(),
    published: boolean().notNull(),
    version: version(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('perks_by_creation').on(table.createdAt, table.id),
    index('perks_by_vendor').on(table.vendorKey),
  ],
);

export const perkQuestions = pgTable(
  'perk_questions',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    perkId: uuid()
      .notNull()
      .references(() => perks.id),
    userId: userId(),
    text: text().notNull(),
    reply: text(),
    repliedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('perk_questions_threads').on(table.userId, table.perkId, table.position),
    index('perk_questions_by_perk').on(table.perkId),
    index('perk_questions_waiting')
      .on(table.position)
      .where(sql`reply is null`),
    index('perk_questions_answered')
      .on(table.position)
      .where(sql`reply is not null`),
  ],
);
