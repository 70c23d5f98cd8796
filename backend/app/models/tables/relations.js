import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userId } from './accounts.js';

export const follows = pgTable(
  'follows',
  { followerId: userId(), targetId: userId(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.targetId] }),
    index('follows_by_target').on(table.targetId, table.createdAt, table.followerId),
  ],
);

/** `kind` is favourite or block. */
export const listEntries = pgTable(
  'list_entries',
  { ownerId: userId(), kind: text().notNull(), targetId: userId(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.kind, table.targetId] }),
    index('list_entries_by_owner').on(table.ownerId, table.kind, table.createdAt, table.targetId),
    index('list_entries_by_target').on(table.targetId, table.kind, table.ownerId),
  ],
);
