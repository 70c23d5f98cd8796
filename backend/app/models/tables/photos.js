import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

export const photos = pgTable(
  'photos',
  {
    id: primaryId(),
    ownerId: userId(),
    width: integer().notNull(),
    height: integer().notNull(),
    thumbhash: text().notNull(),
    // What shows the photo, such as 'profile' or 'report:<id>'. With no holder it is purged.
    holders: text()
      .array()
      .notNull()
      .default(sql`'{}'`),
    purgeAt: instant(),
  },
  (table) => [
    index('photos_by_owner').on(table.ownerId),
    index('photos_to_purge')
      .on(table.purgeAt)
      .where(sql`purge_at is not null`),
  ],
);
