import { and, asc, between, desc, eq, gt, inArray, ne } from 'drizzle-orm';
import { birthDatesAged } from '#rules/age.js';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { NEW_FOR, RANKING_SIZE } from '#rules/members.js';
import { earlier } from '#rules/time.js';
import { CITIES, EDUCATIONS, GENDERS, ZODIACS } from '#rules/vocabulary.js';
import { memberColumns } from '../members.js';
import { fetchPage } from '../paging.js';
import { profiles } from '../tables/profiles.js';
import { visibleTo } from '../visibility.js';

// "Any" is spelt out, so that the index can descend to the columns after it.
const oneOf = (column, chosen, all) => inArray(column, chosen.length > 0 ? chosen : all);

function matching({ gender, verified, ...given }, now) {
  const criteria = { ...OPEN_CRITERIA, ...given };
  const { earliest, latest } = birthDatesAged(criteria.ageMin, criteria.ageMax, now);
  return and(
    oneOf(profiles.gender, gender ? [gender] : [], GENDERS),
    oneOf(profiles.city, criteria.cities, CITIES),
    oneOf(profiles.education, criteria.educations, EDUCATIONS),
    oneOf(profiles.zodiac, criteria.zodiacs, ZODIACS),
    between(profiles.heightCm, criteria.heightMin, criteria.heightMax),
    between(profiles.birthDate, earliest, latest),
    verified === undefined ? undefined : (verified ? eq : ne)(profiles.verification, 'verified'),
  );
}

function latestFirst({ db }, time, where, paging) {
  return fetchPage(
    db.select({ ...memberColumns(), time }).from(profiles),
    { where, by: [time, profiles.userId], keyOf: (row) => [row.time, row.id] },
    paging,
  );
}

export function findMatchingMembers(ctx, viewerId, { cursor, limit, ...filters }) {
  const where = and(
    matching(filters, ctx.clock.now()),
    ne(profiles.userId, viewerId),
    visibleTo(viewerId),
  );
  return latestFirst(ctx, profiles.createdAt, where, { cursor, limit });
}

export function findNewlyVerified(ctx, viewerId, paging) {
  const isNew = gt(profiles.verifiedAt, earlier(ctx.clock.now(), NEW_FOR));
  return latestFirst(ctx, profiles.verifiedAt, and(isNew, visibleTo(viewerId)), paging);
}

export const findMostPopular = ({ db }, viewerId, gender) =>
  db
    .select(memberColumns())
    .from(profiles)
    .where(and(eq(profiles.gender, gender), profiles.showInRanking, visibleTo(viewerId)))
    .orderBy(desc(profiles.popularity), asc(profiles.verifiedAt), asc(profiles.userId))
    .limit(RANKING_SIZE);
