import { doublePrecision, index, pgTable, primaryKey } from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userId } from './accounts.js';

/** One row a viewer and target, with the latest time, so that no view can count twice. */
export const profileViews = pgTable(
  'profile_views',
  { viewerId: userId(), targetId: userId(), at: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.viewerId, table.targetId] }),
    index('profile_views_by_target').on(table.targetId, table.at, table.viewerId),
  ],
);

/** Points of the 500 m grid. The index that finds the nearest is in 0005_members.sql. */
export const positions = pgTable(
  'positions',
  {
    userId: userId().primaryKey(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('positions_by_age').on(table.at)],
);
