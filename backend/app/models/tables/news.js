import { sql } from 'drizzle-orm';
import { index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId, version } from '../columns.js';

export const news = pgTable(
  'news',
  {
    id: primaryId(),
    title: text().notNull(),
    body: text().notNull(),
    picture: jsonb(),
    // Null while it is a draft.
    publishedAt: instant(),
    version: version(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('news_by_creation').on(table.createdAt, table.id),
    index('news_published')
      .on(table.publishedAt, table.id)
      .where(sql`published_at is not null`),
  ],
);
