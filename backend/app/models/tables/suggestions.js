import {
  bigint,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  real,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant } from '../columns.js';
import { userId } from './accounts.js';

const day = () => date({ mode: 'string' }).notNull();

/** Every listed member's profile and criteria as a few numbers. See ranking/encoding.js. */
export const candidates = pgTable(
  'candidates',
  {
    userId: uuid().primaryKey(),
    traits: bigint({ mode: 'bigint' }).notNull(),
    wants: bigint({ mode: 'bigint' }).notNull(),
    shuffle: integer().notNull(),
    // No later than their last activity, and renewed monthly. It spares most rows a look at `users`.
    knownActiveAt: instant().notNull(),
    birthDate: day(),
    segment: smallint().notNull(),
    heightCm: smallint().notNull(),
    ageMin: smallint().notNull(),
    ageMax: smallint().notNull(),
    heightMin: smallint().notNull(),
    heightMax: smallint().notNull(),
    mustHaves: smallint().notNull(),
  },
  // Holds every column, so ranking reads nothing else. The ranges that refuse most come first.
  (table) => [
    index('candidates_by_segment').on(
      table.segment,
      table.shuffle,
      table.birthDate,
      table.ageMin,
      table.ageMax,
      table.heightCm,
      table.heightMin,
      table.heightMax,
      table.mustHaves,
      table.traits,
      table.wants,
      table.userId,
      table.knownActiveAt,
    ),
  ],
);

/** How often a member was suggested lately. Apart from `candidates`, whose pages should stay still. */
export const exposures = pgTable('exposures', {
  userId: uuid().primaryKey(),
  weight: real().notNull(),
  weighedOn: day(),
});

export const suggestionLists = pgTable(
  'suggestion_lists',
  {
    userId: userId(),
    day: day(),
    memberIds: uuid().array().notNull(),
    seenIds: uuid().array().notNull(),
    // A digest of the criteria that chose the cards not yet seen.
    chosenBy: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.day] })],
);

export const passes = pgTable(
  'passes',
  { ownerId: userId(), targetId: userId(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.ownerId, table.targetId] }),
    index('passes_by_owner').on(table.ownerId, table.createdAt, table.targetId),
    index('passes_by_target').on(table.targetId),
  ],
);
