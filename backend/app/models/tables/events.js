import { boolean, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId, version } from '../columns.js';
import { userId } from './accounts.js';

export const events = pgTable(
  'events',
  {
    id: primaryId(),
    title: text().notNull(),
    description: text().notNull(),
    theme: text().notNull(),
    indoor: boolean().notNull(),
    venue: text().notNull(),
    startAt: instant().notNull(),
    endAt: instant().notNull(),
    feeTwd: integer().notNull(),
    capacityMale: integer().notNull(),
    capacityFemale: integer().notNull(),
    verifiedOnly: boolean().notNull(),
    // Never full: that is worked out from the registrations.
    state: text().notNull(),
    version: version(),
  },
  (table) => [index('events_by_start').on(table.startAt, table.id)],
);

/** One row a member and event. Registering again after cancelling revives it. */
export const registrations = pgTable(
  'registrations',
  {
    id: primaryId(),
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    userId: userId(),
    gender: text().notNull(),
    state: text().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('registrations_once').on(table.userId, table.eventId),
    index('registrations_seats').on(table.eventId, table.gender, table.state),
  ],
);
