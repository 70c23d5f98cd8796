import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { REPORT_STATES } from '#rules/moderation.js';
import { fetchPage } from './paging.js';
import { first } from './sql.js';
import { reports } from './tables/moderation.js';

const { id, source, reason, state, at, targetId } = reports;

export const insertReport = ({ db, clock }, values) =>
  first(
    db
      .insert(reports)
      .values({ ...values, at: clock.now() })
      .returning(),
  );

export const findReport = ({ db }, reportId) =>
  first(db.select().from(reports).where(eq(id, reportId)));

export const updateReport = ({ db }, reportId, values) =>
  db.update(reports).set(values).where(eq(id, reportId));

export const countReportsAbout = ({ db }, memberId) => db.$count(reports, eq(targetId, memberId));

/** Open ones have the longest wait first; closed ones, the newest. */
export const pageReports = ({ db }, { state: wanted, memberId, ...page }) =>
  fetchPage(
    db
      .select({ id, source, reason, state, at, nickname: sql`${reports.evidence} ->> 'nickname'` })
      .from(reports),
    {
      where: and(eq(state, wanted), memberId && eq(targetId, memberId)),
      by: [at, id],
      keyOf: (row) => [row.at, row.id],
      ascending: wanted === 'open',
    },
    page,
  );

export function deleteReportsUpTo({ db }, instant, limit) {
  const batch = db
    .select({ id })
    .from(reports)
    .where(and(inArray(state, REPORT_STATES), lte(at, instant)))
    .limit(limit);
  return db.delete(reports).where(inArray(id, batch)).returning();
}
