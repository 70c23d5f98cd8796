import { sql } from 'drizzle-orm';
import { boolean, date, index, integer, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';
import { SETTING_DEFAULTS } from '#rules/profile.js';
import { instant } from '../columns.js';
import { userId } from './accounts.js';

const settings = Object.fromEntries(
  Object.entries(SETTING_DEFAULTS).map(([name, initial]) => [
    name,
    boolean().notNull().default(initial),
  ]),
);

export const profiles = pgTable(
  'profiles',
  {
    userId: userId().primaryKey(),
    nickname: text().notNull(),
    searchName: text().notNull(),
    gender: text().notNull(),
    birthDate: date({ mode: 'string' }).notNull(),
    zodiac: text().notNull(),
    heightCm: smallint().notNull(),
    education: text().notNull(),
    city: text().notNull(),
    bio: text().notNull(),
    photos: jsonb().notNull(),
    verification: text().notNull().default('unverified'),
    // Why the badge was refused or revoked. The member sees it.
    verificationReason: text(),
    verifiedAt: instant(),
    verifiedCentreId: text(),
    popularity: integer().notNull().default(0),
    // Active and past the wizard, kept here so that lists need no join.
    listed: boolean().notNull().default(false),
    createdAt: instant().notNull(),
    ...settings,
  },
  (table) => [
    // A broad search reads the newest first, refuses most in the index, and stops early. A narrow
    // one sorts its few matches.
    index('profiles_newest')
      .on(table.createdAt, table.userId, table.gender, table.heightCm, table.birthDate, table.city)
      .where(sql`listed`),
    index('profiles_by_traits')
      .on(table.gender, table.city, table.education, table.zodiac, table.heightCm, table.birthDate)
      .where(sql`listed`),
    index('profiles_by_age')
      .on(table.birthDate, table.gender, table.heightCm)
      .where(sql`listed`),
    index('profiles_by_height')
      .on(table.gender, table.heightCm, table.birthDate)
      .where(sql`listed`),
    index('profiles_newly_verified')
      .on(table.verifiedAt, table.userId)
      .where(sql`listed`),
    index('profiles_ranking')
      .on(table.gender, table.popularity.desc().nullsFirst(), table.verifiedAt, table.userId)
      .where(sql`listed and show_in_ranking`),
    // Finds a nickname among someone's chats without reading each profile.
    index('profiles_names').on(table.userId, table.searchName),
    index('profiles_hidden')
      .on(table.userId)
      .where(sql`not listed`),
  ],
);

export const criteria = pgTable('criteria', {
  userId: userId().primaryKey(),
  ageMin: smallint().notNull(),
  ageMax: smallint().notNull(),
  heightMin: smallint().notNull(),
  heightMax: smallint().notNull(),
  educations: text().array().notNull(),
  cities: text().array().notNull(),
  zodiacs: text().array().notNull(),
  mustHaves: text().array().notNull(),
});
