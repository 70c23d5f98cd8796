import { sql } from 'drizzle-orm';
import { index, integer, pgSequence, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';

export const memberNumbers = pgSequence('member_numbers', { startWith: 10000001 });

/** A deleted account keeps its row, emptied, so that what others wrote still has a sender. */
export const users = pgTable(
  'users',
  {
    id: primaryId(),
    login: text().unique('users_login'),
    passwordHash: text(),
    role: text().notNull(),
    status: text().notNull().default('active'),
    memberNo: text()
      .unique('users_member_no')
      .default(sql`'VS' || nextval('member_numbers')`),
    staffName: text(),
    vendorName: text(),
    createdAt: instant().notNull(),
    lastActiveAt: instant().notNull(),
  },
  (table) => [
    index('users_employees')
      .on(table.role)
      .where(sql`role <> 'member'`),
  ],
);

export const userId = () =>
  uuid()
    .notNull()
    .references(() => users.id);

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: userId(),
    tokenHash: text().notNull(),
    previousTokenHash: text(),
    refreshedAt: instant().notNull(),
  },
  (table) => [index('sessions_user').on(table.userId)],
);

/** Keyed hashes of the logins of members who deleted a suspended account. */
export const barredLogins = pgTable('barred_logins', { loginHash: text().primaryKey() });

export const allowances = pgTable('allowances', {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
