// rules/score.js as conditions on `candidates`. A property test holds the two equal.
import { and, between, sql } from 'drizzle-orm';
import { birthDatesAged } from '#rules/age.js';
import { CRITERIA } from '#rules/criteria.js';
import { DORMANT_DAYS } from '#rules/suggestions.js';
import { DAY, earlier } from '#rules/time.js';
import { candidates } from '../tables/suggestions.js';
import { unblockedBetween } from '../visibility.js';
import { mustHaveBit, traitBits } from './encoding.js';

const hasAny = (column, codes) =>
  codes.length === 0 ? sql`true` : sql`(${column} & ${traitBits(codes)}) <> 0`;

export const isVerified = hasAny(candidates.traits, ['verified']);

/** For each criterion, whether the candidate meets it. */
export function candidateMeets(criteria, now) {
  const { earliest, latest } = birthDatesAged(criteria.ageMin, criteria.ageMax, now);
  return {
    age: between(candidates.birthDate, earliest, latest),
    height: between(candidates.heightCm, criteria.heightMin, criteria.heightMax),
    education: hasAny(candidates.traits, criteria.educations),
    city: hasAny(candidates.traits, criteria.cities),
    zodiac: hasAny(candidates.traits, criteria.zodiacs),
  };
}

/** For each of the candidate's criteria, whether the person meets it. */
export const candidateAccepts = ({ age, heightCm, education, city, zodiac }) => ({
  age: sql`${candidates.ageMin} <= ${age} and ${candidates.ageMax} >= ${age}`,
  height: sql`${candidates.heightMin} <= ${heightCm} and ${candidates.heightMax} >= ${heightCm}`,
  education: hasAny(candidates.wants, [education]),
  city: hasAny(candidates.wants, [city]),
  zodiac: hasAny(candidates.wants, [zodiac]),
});

export const howMany = (conditions) =>
  sql`(${sql.join(
    conditions.map((condition) => sql`(${condition})::int`),
    sql` + `,
  )})`;

export function meetsTheirMustHaves(person) {
  const accepts = candidateAccepts(person);
  const isOptional = (name) => sql`(${candidates.mustHaves} & ${mustHaveBit(name)}) = 0`;
  return and(
    ...CRITERIA.map((name) => sql`(${isOptional(name)} or ${accepts[name]})`),
    person.verified ? undefined : isOptional('verified'),
  );
}

/** `visibleTo` for this table, which holds only listed members. */
export const isVisibleCandidate = (viewerId) =>
  sql`(${candidates.userId} <> ${viewerId} and ${unblockedBetween(viewerId, candidates.userId)})`;

export function isRecentlyActive(now) {
  const since = earlier(now, DORMANT_DAYS * DAY).toISOString();
  return sql`(${candidates.knownActiveAt} > ${since}
    or (select last_active_at from users where users.id = ${candidates.userId}) > ${since})`;
}

export const isAmong = (ids) => sql`${candidates.userId} = any(${sql.param(ids)}::uuid[])`;

/**
 * The candidates in each { segment, from, to } stretch of the index, read one stretch after another and
 * only as far as the query around it asks. `offset 0` keeps the planner from merging them into one scan.
 */
export function readStretches(stretches, condition = sql`true`) {
  const each = (name) => sql`${sql.param(stretches.map((stretch) => stretch[name]))}::int[]`;
  return sql`select found.*
    from unnest(${each('segment')}, ${each('from')}, ${each('to')}) as stretch(segment, low, high),
    lateral (select * from ${candidates}
      where ${candidates.segment} = stretch.segment
        and ${candidates.shuffle} >= stretch.low and ${candidates.shuffle} < stretch.high
        and ${condition}
      offset 0) found`;
}
