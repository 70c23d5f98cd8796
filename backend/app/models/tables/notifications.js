import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    userId: userId(),
    kind: text().notNull(),
    params: jsonb().notNull(),
    // Shown by today's nickname, and only while the reader may see them.
    aboutMemberId: uuid(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('notifications_by_user').on(table.userId, table.createdAt, table.position),
    index('notifications_about')
      .on(table.aboutMemberId)
      .where(sql`about_member_id is not null`),
    uniqueIndex('notifications_once')
      .on(table.userId, table.onceKey)
      .where(sql`once_key is not null`),
  ],
);
