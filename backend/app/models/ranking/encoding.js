// How a member becomes a row of `candidates`.
//   traits   one bit each for their education, city and star sign, and one if verified
//   wants    the same bits, for all that their criteria allow
//   segment  gender, badge and city as one number, which leads the index
//   shuffle  a fixed random place within the segment, so that any stretch of it is a fair sample
import { and, eq, lt, sql } from 'drizzle-orm';
import { MUST_HAVES } from '#rules/criteria.js';
import { DAY, earlier } from '#rules/time.js';
import { CITIES, EDUCATIONS, GENDERS, ZODIACS } from '#rules/vocabulary.js';
import { prepared } from '../prepared.js';
import { criteria, profiles } from '../tables/profiles.js';
import { candidates } from '../tables/suggestions.js';

export const SHUFFLE_SIZE = 2 ** 20;
const ACTIVITY_RENEWED_AFTER = 30 * DAY;

const TRAITS = [...EDUCATIONS, ...CITIES, ...ZODIACS, 'verified'];

export const traitBits = (codes) =>
  codes.reduce((bits, code) => bits + 2 ** TRAITS.indexOf(code), 0);

export const mustHaveBit = (name) => 2 ** MUST_HAVES.indexOf(name);

export const segmentOf = ({ gender, verified, city }) =>
  (GENDERS.indexOf(gender) * 2 + Number(verified)) * CITIES.length + CITIES.indexOf(city);

const place = (codes, code) => sql`(array_position(${sql.param(codes)}::text[], ${code}) - 1)`;
const bit = (codes, code) => sql`(1::bigint << ${place(codes, code)})`;
const bitsOf = (codes, list, whenEmpty) =>
  sql`coalesce((select bit_or(${bit(codes, sql`code`)}) from unnest(${list}) code), ${whenEmpty})`;
const allowed = (list, all) => bitsOf(TRAITS, list, traitBits(all));

const verified = sql`(${profiles.verification} = 'verified')::int`;

const ENCODED = {
  userId: profiles.userId,
  traits: sql`${bit(TRAITS, profiles.education)} | ${bit(TRAITS, profiles.city)}
    | ${bit(TRAITS, profiles.zodiac)} | (${verified} * ${traitBits(['verified'])}::bigint)`,
  wants: sql`${allowed(criteria.educations, EDUCATIONS)} | ${allowed(criteria.cities, CITIES)}
    | ${allowed(criteria.zodiacs, ZODIACS)}`,
  shuffle: sql`hashtext(${profiles.userId}::text) & ${SHUFFLE_SIZE - 1}`,
  knownActiveAt: sql`(select last_active_at from users where users.id = ${profiles.userId})`,
  birthDate: profiles.birthDate,
  segment: sql`(${place(GENDERS, profiles.gender)} * 2 + ${verified}) * ${CITIES.length}
    + ${place(CITIES, profiles.city)}`,
  heightCm: profiles.heightCm,
  ageMin: criteria.ageMin,
  ageMax: criteria.ageMax,
  heightMin: criteria.heightMin,
  heightMax: criteria.heightMax,
  mustHaves: bitsOf(MUST_HAVES, criteria.mustHaves, 0),
};

/** Adds the listed members for whom `which`, a condition on `profiles`, holds. */
export const insertCandidates = ({ db }, which) =>
  db.insert(candidates).select(
    sql`select ${sql.join(Object.values(ENCODED), sql`, `)}
      from ${profiles} join ${criteria} on ${criteria.userId} = ${profiles.userId}
      where ${profiles.listed} and ${which}`,
  );

const insertCandidate = prepared((ctx, userId) =>
  insertCandidates(ctx, eq(profiles.userId, userId)),
);

export const deleteCandidate = prepared(({ db }, userId) =>
  db.delete(candidates).where(eq(candidates.userId, userId)),
);

export const renewActivity = ({ db }, userId, at) =>
  db
    .update(candidates)
    .set({ knownActiveAt: at })
    .where(
      and(
        eq(candidates.userId, userId),
        lt(candidates.knownActiveAt, earlier(at, ACTIVITY_RENEWED_AFTER)),
      ),
    );

export async function refreshCandidate(ctx, userId) {
  await deleteCandidate(ctx, userId);
  await insertCandidate(ctx, userId);
}
