import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, smallint, text, uniqueIndex } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

export const centres = pgTable('centres', {
  id: text().primaryKey(),
  city: text().notNull(),
  phone: text().notNull().default(''),
  address: text().notNull().default(''),
  hours: jsonb().notNull(),
  closedDates: jsonb().notNull().default([]),
  rooms: jsonb().notNull().default(['A', 'B', 'C']),
  slotCapacity: smallint().notNull().default(2),
});

// Written out, so that the planner can match a query to the partial indexes.
export const bookingIsActive = sql`state in ('requested', 'confirmed')`;

export const bookings = pgTable(
  'bookings',
  {
    id: primaryId(),
    userId: userId(),
    centreId: text().notNull(),
    slotStart: instant().notNull(),
    state: text().notNull(),
    walkIn: boolean().notNull().default(false),
    // Of a completed visit: verified or rejected.
    outcome: text(),
    // member or centre
    cancelledBy: text(),
    staffNote: text().notNull().default(''),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('bookings_one_active').on(table.userId).where(bookingIsActive),
    index('bookings_active').on(table.slotStart, table.id).where(bookingIsActive),
    index('bookings_by_time').on(table.slotStart, table.id),
    index('bookings_by_member').on(table.userId, table.createdAt, table.id),
  ],
);
