import { index, jsonb, pgTable, primaryKey, smallint, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId } from './accounts.js';

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    reporterId: userId(),
    targetId: userId(),
    // profile, chat or meeting
    source: text().notNull(),
    reason: text().notNull(),
    details: text().notNull(),
    // { nickname, bio, photos, messages: [{ fromReported, text, photo, sentAt }] }, as they were then.
    evidence: jsonb().notNull(),
    state: text().notNull().default('open'),
    // [{ action, reason, staffName, at }]
    decisions: jsonb().notNull().default([]),
    at: instant().notNull(),
  },
  (table) => [
    index('reports_queue').on(table.state, table.at, table.id),
    index('reports_by_target').on(table.targetId),
    index('reports_by_reporter').on(table.reporterId),
  ],
);

export const auditLog = pgTable(
  'audit_log',
  {
    id: primaryId(),
    actorId: userId(),
    memberId: uuid(),
    action: text().notNull(),
    details: jsonb().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index('audit_log_by_time').on(table.at, table.id),
    index('audit_log_by_member').on(table.memberId, table.at, table.id),
  ],
);

export const resetCodes = pgTable('reset_codes', {
  userId: userId().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: instant().notNull(),
});

/**
 * Every ending of every nickname, kept by triggers. Any part of a name begins one of its endings, so
 * a search is one range of this key, even for two characters, which a trigram index cannot serve.
 */
export const nameEndings = pgTable(
  'name_endings',
  { ending: text().notNull(), start: smallint().notNull(), userId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.ending, table.start, table.userId] })],
);
