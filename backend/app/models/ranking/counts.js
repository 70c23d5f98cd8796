import { and, not, or, sql } from 'drizzle-orm';
import { CITIES } from '#rules/vocabulary.js';
import { candidates } from '../tables/suggestions.js';
import { segmentOf, SHUFFLE_SIZE } from './encoding.js';
import {
  candidateAccepts,
  candidateMeets,
  howMany,
  isRecentlyActive,
  isVerified,
  isVisibleCandidate,
  meetsTheirMustHaves,
  readStretches,
} from './fit.js';

const SAMPLED_MEMBERS = 16_000;

async function sampledStretch({ db }) {
  const { rows } = await db.execute(
    sql`select reltuples from pg_class where oid = 'candidates'::regclass`,
  );
  return Math.ceil(SHUFFLE_SIZE * (SAMPLED_MEMBERS / Math.max(SAMPLED_MEMBERS, rows[0].reltuples)));
}

function wishes(criteria, now) {
  const verified = criteria.mustHaves.includes('verified') ? isVerified : sql`true`;
  return { ...candidateMeets(criteria, now), verified };
}

/**
 * Counts, in a sample of fixed size, the members of `gender` who meet all the criteria, those of them
 * whose own criteria `person` meets, and those whom each of `changes` would add. One counted stands
 * for `scale` members.
 */
export async function countInSample(ctx, viewerId, { gender, criteria, person, changes }) {
  const now = ctx.clock.now();
  const to = await sampledStretch(ctx);
  const stretches = [true, false].flatMap((verified) =>
    CITIES.map((city) => ({ segment: segmentOf({ gender, verified, city }), from: 0, to })),
  );
  const wished = wishes(criteria, now);
  const all = Object.values(wished);
  const missesAtMostOne = sql`${howMany(all)} >= ${all.length - 1}`;
  const gains = changes.map(({ criterion, criteria: changed }) =>
    and(not(sql`(${wished[criterion]})`), wishes({ ...criteria, ...changed }, now)[criterion]),
  );
  const counted = [
    and(...all),
    person
      ? and(...all, ...Object.values(candidateAccepts(person)), meetsTheirMustHaves(person))
      : sql`false`,
    ...gains,
  ].map((condition) => sql`(count(*) filter (where ${condition}))::int`);

  const { rows } = await ctx.db.execute(sql`
    select array[${sql.join(counted, sql`, `)}] as counts
    from (${readStretches(stretches, and(missesAtMostOne, or(and(...all), ...gains)))}) as ${candidates}
    where ${isVisibleCandidate(viewerId)} and ${isRecentlyActive(now)}`);
  const [fitMe, fitBothWays, ...added] = rows[0].counts;
  return { fitMe, fitBothWays, added, scale: SHUFFLE_SIZE / to };
}
