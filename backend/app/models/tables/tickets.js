import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

export const tickets = pgTable(
  'tickets',
  {
    id: primaryId(),
    userId: userId(),
    subject: text().notNull(),
    body: text().notNull(),
    screenshot: jsonb(),
    state: text().notNull(),
    // When it entered its state. For an open ticket, that is how long the member has waited.
    since: instant().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('tickets_queue').on(table.state, table.since, table.id),
    index('tickets_by_member').on(table.userId, table.since, table.id),
  ],
);

export const ticketMessages = pgTable(
  'ticket_messages',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    ticketId: uuid()
      .notNull()
      .references(() => tickets.id, { onDelete: 'cascade' }),
    // member or agent
    from: text().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('ticket_messages_threads').on(table.ticketId, table.position)],
);
