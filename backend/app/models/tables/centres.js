import { jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';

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
