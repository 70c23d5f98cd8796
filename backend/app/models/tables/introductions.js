// The constraints against double booking are in migrations/0003_introductions.sql.
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.js';
import { userId, users } from './accounts.js';

export const matchRequests = pgTable(
  'match_requests',
  {
    id: primaryId(),
    userId: userId(),
    centreId: text().notNull(),
    notes: text().notNull(),
    availability: text().array().notNull(),
    state: text().notNull().default('open'),
    ownerId: uuid().references(() => users.id),
    createdAt: instant().notNull(),
    claimedAt: instant(),
    // When it was made, or its last live introduction ended.
    waitingSince: instant().notNull(),
    closedAt: instant(),
    closedReason: text(),
  },
  (table) => [
    uniqueIndex('match_requests_one_live')
      .on(table.userId)
      .where(sql`state <> 'closed'`),
    index('match_requests_by_user').on(table.userId, table.createdAt, table.id),
    index('match_requests_new')
      .on(table.waitingSince, table.id)
      .where(sql`state = 'open' and owner_id is null`),
    index('match_requests_claimed')
      .on(table.waitingSince, table.id)
      .where(sql`state = 'open' and owner_id is not null`),
    index('match_requests_by_owner')
      .on(table.ownerId, table.waitingSince, table.id)
      .where(sql`state = 'open'`),
  ],
);

const requestId = () =>
  uuid()
    .notNull()
    .references(() => matchRequests.id);

/** `kind` is asked, by the member, or saved, by a matchmaker. */
export const requestCandidates = pgTable(
  'request_candidates',
  {
    requestId: requestId(),
    kind: text().notNull(),
    memberId: userId(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.requestId, table.kind, table.memberId] }),
    index('request_candidates_by_member').on(table.memberId),
  ],
);

export const matchmakerNotes = pgTable(
  'matchmaker_notes',
  {
    id: primaryId(),
    memberId: userId(),
    authorId: userId(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index('matchmaker_notes_by_member').on(table.memberId, table.at)],
);

export const introductions = pgTable(
  'introductions',
  {
    id: primaryId(),
    requestId: requestId(),
    memberId: userId(),
    partnerId: userId(),
    // Whose request it was when proposed. Outcomes are counted for them.
    matchmakerId: userId(),
    centreId: text().notNull(),
    room: text().notNull(),
    at: instant().notNull(),
    minutes: smallint().notNull(),
    endsAt: instant().notNull(),
    roomFreeAt: instant().notNull(),
    note: text().notNull(),
    state: text().notNull(),
    version: integer().notNull(),
    createdAt: instant().notNull(),
    respondBy: instant().notNull(),
    lapsesAt: instant().notNull(),
    acceptedAt: instant(),
    moveAskedAt: instant(),
    // Since when the centre's hours or rooms no longer allow it.
    displacedAt: instant(),
    endedAt: instant(),
    endReason: text(),
    endedBy: uuid(),
    mutualAt: instant(),
    // Since the request was made, on its earliest held meeting alone. Kept, so that outcomes need no join.
    secondsWaited: integer(),
  },
  (table) => [
    unique('introductions_schedule').on(table.id, table.state, table.at, table.endsAt),
    index('introductions_by_request').on(table.requestId),
    index('introductions_by_centre').on(table.centreId, table.at),
    index('introductions_by_proposal').on(table.createdAt),
    index('introductions_live')
      .on(table.at)
      .where(sql`state in ('proposed', 'accepted')`),
  ],
);

/** One row a member. The foreign key keeps its state and times equal to the introduction's. */
export const introductionSides = pgTable(
  'introduction_sides',
  {
    introductionId: uuid().notNull(),
    userId: userId(),
    state: text().notNull(),
    at: instant().notNull(),
    endsAt: instant().notNull(),
    // As the other member knew them, so that they can be reported once hidden.
    nickname: text(),
    answer: text(),
    reason: text().notNull(),
    wantsMove: boolean().notNull(),
    arrivedAt: instant(),
    noShow: boolean().notNull(),
    // { tookPlace, meetAgain, comments, safetyConcern }
    feedback: jsonb(),
  },
  (table) => [
    primaryKey({ columns: [table.introductionId, table.userId] }),
    index('introduction_sides_by_user').on(table.userId, table.at, table.introductionId),
    index('introduction_sides_named')
      .on(table.at)
      .where(sql`nickname is not null`),
    foreignKey({
      name: 'introduction_sides_schedule',
      columns: [table.introductionId, table.state, table.at, table.endsAt],
      foreignColumns: [
        introductions.id,
        introductions.state,
        introductions.at,
        introductions.endsAt,
      ],
    }).onUpdate('cascade'),
  ],
);

/** The history: each action, with the version, time and place that it left. */
export const introductionEvents = pgTable(
  'introduction_events',
  {
    position: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    introductionId: uuid()
      .notNull()
      .references(() => introductions.id),
    kind: text().notNull(),
    actorId: uuid(),
    reason: text().notNull(),
    version: integer().notNull(),
    centreId: text().notNull(),
    room: text().notNull(),
    meetingAt: instant().notNull(),
    at: instant().notNull(),
  },
  (table) => [
    index('introduction_events_by_introduction').on(table.introductionId, table.position),
  ],
);
