import { and, eq, gt, lte, or, sql } from 'drizzle-orm';
import { PASS_DAYS } from '#rules/suggestions.js';
import { DAY, earlier } from '#rules/time.js';
import { memberColumns } from '../members.js';
import { fetchPage } from '../paging.js';
import { profiles } from '../tables/profiles.js';
import { passes } from '../tables/suggestions.js';
import { visibleTo } from '../visibility.js';

const lapsedBy = (clock) => earlier(clock.now(), PASS_DAYS * DAY);

const isLivePassOf = (clock, ownerId) =>
  and(eq(passes.ownerId, ownerId), gt(passes.createdAt, lapsedBy(clock)));

/** `target` is an id or a column. */
export const hasPassed = ({ clock }, ownerId, target) =>
  sql`exists (select 1 from ${passes}
    where ${isLivePassOf(clock, ownerId)} and ${passes.targetId} = ${target})`;

export function savePass({ db, clock }, ownerId, targetId) {
  const createdAt = clock.now();
  return db
    .insert(passes)
    .values({ ownerId, targetId, createdAt })
    .onConflictDoUpdate({ target: [passes.ownerId, passes.targetId], set: { createdAt } });
}

export const deletePass = ({ db }, ownerId, targetId) =>
  db.delete(passes).where(and(eq(passes.ownerId, ownerId), eq(passes.targetId, targetId)));

export const pagePasses = ({ db, clock }, ownerId, page, present) =>
  fetchPage(
    db
      .select({ ...memberColumns(), passedAt: passes.createdAt })
      .from(passes)
      .innerJoin(profiles, eq(profiles.userId, passes.targetId)),
    {
      where: and(isLivePassOf(clock, ownerId), visibleTo(ownerId)),
      by: [passes.createdAt, passes.targetId],
      keyOf: (row) => [row.passedAt, row.id],
      present,
    },
    page,
  );

export const deletePassesOf = ({ db }, userId) =>
  db.delete(passes).where(or(eq(passes.ownerId, userId), eq(passes.targetId, userId)));

export const forgetLapsedPasses = ({ db, clock }) =>
  db.delete(passes).where(lte(passes.createdAt, lapsedBy(clock)));
