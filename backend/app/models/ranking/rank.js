// The exact best candidates for one member, without scoring everyone: look for twelves, then elevens,
// then tens, and stop at the first score that fills the list. Only then is the rest scored and sorted.
import { createHash } from 'node:crypto';
import { and, not, sql } from 'drizzle-orm';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { TOP_SCORE, VERIFIED_BONUS } from '#rules/score.js';
import { ROTATION } from '#rules/suggestions.js';
import { taiwanDate } from '#rules/time.js';
import { CITIES, oppositeGender } from '#rules/vocabulary.js';
import { candidates } from '../tables/suggestions.js';
import { segmentOf, SHUFFLE_SIZE } from './encoding.js';
import { exposureOf } from './exposures.js';
import {
  candidateAccepts,
  candidateMeets,
  howMany,
  isAmong,
  isVerified,
  isVisibleCandidate,
  meetsTheirMustHaves,
  readStretches,
} from './fit.js';

// Nobody demoted can reach these scores.
const HIGH_SCORES = Array.from({ length: ROTATION.penalty }, (_, misses) => TOP_SCORE - misses);
const EQUALS_WEIGHED = 160;
const DOUBLINGS = 10;

/** All shuffle values, once round from `start`, in stretches that double in length. */
function widening(start) {
  const ends = Array.from({ length: DOUBLINGS + 1 }, (_, i) => SHUFFLE_SIZE >> (DOUBLINGS - i));
  return ends.flatMap((end, i) => {
    const [from, to] = [start + (ends[i - 1] ?? 0), start + end];
    return [
      { from, to: Math.min(to, SHUFFLE_SIZE) },
      { from: Math.max(from - SHUFFLE_SIZE, 0), to: to - SHUFFLE_SIZE },
    ].filter((stretch) => stretch.from < stretch.to);
  });
}

/** The segments worth reading, grouped by the points that their badge and city have already lost. */
function segmentGroups(member, { verifiedOnly, filters, start }) {
  const { cities: wanted, mustHaves } = member.criteria;
  const first = start % CITIES.length;
  const cities = [...CITIES.slice(first), ...CITIES.slice(0, first)].filter(
    (city) => filters.cities.length === 0 || filters.cities.includes(city),
  );
  const isWanted = (city) => wanted.length === 0 || wanted.includes(city);
  const badges = verifiedOnly || mustHaves.includes('verified') ? [true] : [true, false];
  const gender = oppositeGender(member.gender);
  return (mustHaves.includes('city') ? [true] : [true, false])
    .flatMap((inCity) =>
      badges.map((verified) => ({
        lost: (verified ? 0 : VERIFIED_BONUS) + (inCity ? 0 : 1),
        segments: cities
          .filter((city) => isWanted(city) === inCity)
          .map((city) => segmentOf({ gender, verified, city })),
      })),
    )
    .filter((group) => group.segments.length > 0);
}

function planSearch(ctx, member, { verifiedOnly, filters: given, where, demoted = [] }) {
  const now = ctx.clock.now();
  const seed = `${member.id} ${taiwanDate(now)}`;
  const start = createHash('sha256').update(seed).digest().readUInt32BE() % SHUFFLE_SIZE;
  const chosen = Object.entries(given ?? {}).filter(([, value]) => value !== undefined);
  const filters = { ...OPEN_CRITERIA, ...Object.fromEntries(chosen) };

  const meets = candidateMeets(member.criteria, now);
  const { city, ...meetsBeyondCity } = meets;
  const accepts = Object.values(candidateAccepts(member));
  const [theyMeet, iMeet] = [howMany(Object.values(meets)), howMany(accepts)];
  return {
    seed,
    start,
    groups: segmentGroups(member, { verifiedOnly, filters, start }),
    undecided: [...Object.values(meetsBeyondCity), ...accepts],
    required: and(
      ...member.criteria.mustHaves.map((name) => meetsBeyondCity[name]),
      ...(chosen.length > 0 ? Object.values(candidateMeets(filters, now)) : []),
    ),
    // Checked last, and only for those who score well enough: most of it looks in other tables.
    eligible: and(meetsTheirMustHaves(member), isVisibleCandidate(member.id), where),
    isDemoted: isAmong(demoted),
    score: sql`(${theyMeet} + ${iMeet} + (${isVerified})::int * ${VERIFIED_BONUS})`,
    unevenness: sql`abs(${theyMeet} - ${iMeet})`,
  };
}

const standing = ({ score, isDemoted }) =>
  sql`(${score} - (${isDemoted})::int * ${ROTATION.penalty})`;

function scoringExactly(search, score) {
  const { groups, undecided, required, start, isDemoted } = search;
  const reads = groups
    .map(({ segments, lost }) => ({ segments, misses: TOP_SCORE - score - lost }))
    .filter(({ misses }) => misses >= 0)
    .map(({ segments, misses }) => {
      // With no miss to spare, the index itself refuses rows, several times faster than a sum can.
      const fits =
        misses === 0
          ? and(...undecided)
          : sql`${howMany(undecided)} = ${undecided.length - misses}`;
      const stretches = widening(start).flatMap((stretch) =>
        segments.map((segment) => ({ segment, ...stretch })),
      );
      return readStretches(stretches, and(required, fits, not(sql`(${isDemoted})`)));
    });
  return reads.length > 0 ? sql.join(reads, sql` union all `) : null;
}

function scoringLess(search) {
  const stretches = search.groups
    .flatMap((group) => group.segments)
    .map((segment) => ({ segment, from: 0, to: SHUFFLE_SIZE }));
  return sql`select * from (${readStretches(stretches, search.required)}) as ${candidates}
    where ${standing(search)} < ${HIGH_SCORES.at(-1)}
    order by ${standing(search)} desc, ${search.unevenness}, ${candidates.shuffle} # ${search.start}`;
}

// Eligibility is a subquery, not a join, so that rows keep their order and reading stops at the limit.
const bestOf = (ctx, search, source, places) => sql`(
    select ${candidates.userId} as id, ${search.score} as score
    from (
      select * from (${source} offset 0) as ${candidates}
      where (select ${search.eligible})
      limit ${places + EQUALS_WEIGHED}
    ) as ${candidates}
    order by ${standing(search)} desc, ${exposureOf(ctx, candidates.userId)}, ${search.unevenness},
      hashtext(${search.seed} || ${candidates.userId}::text)
    limit ${places})`;

/** A source is read only if those before it leave places. */
async function takeBest(ctx, search, sources, places) {
  const tiers = sources.map((source) => bestOf(ctx, search, source, places));
  const { rows } = await ctx.db.execute(
    sql`select * from (${sql.join(tiers, sql` union all `)}) best limit ${places}`,
  );
  return rows;
}

/**
 * The best `limit` members of the opposite gender whom `member` (from `findPerson`) may see, with
 * must-haves applied both ways, as [{ id, score }], best first. Options:
 *   verifiedOnly
 *   filters   any of the criteria's fields, which candidates must meet and which change no score
 *   where     a further condition on `candidates.userId`
 *   demoted   ids that compete with the rotation's penalty
 *   inOneQuery  whatever the limit, at the cost of planning every score, needed or not
 */
export async function rankCandidates(ctx, member, { limit, inOneQuery, ...options }) {
  const search = planSearch(ctx, member, options);
  const sources = [
    ...HIGH_SCORES.map((score) => () => scoringExactly(search, score)),
    () => scoringLess(search),
  ];
  const best = [];
  while (sources.length > 0 && best.length < limit) {
    const tiers = sources
      .splice(0, inOneQuery ? sources.length : 1)
      .flatMap((next) => next() ?? []);
    if (tiers.length > 0) best.push(...(await takeBest(ctx, search, tiers, limit - best.length)));
  }
  return best;
}
