import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

// No default: the time always comes from the injected clock. Milliseconds, as a Date and a cursor hold.
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

// Raised by each save, so that an edit made from an older copy can be refused.
export const version = () => integer().notNull().default(1);
