import { and, desc, eq, gt, isNull, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { earlier, MINUTE } from '#rules/time.js';
import { fetchPage } from './paging.js';
import { prepared } from './prepared.js';
import { users } from './tables/accounts.js';
import { auditLog } from './tables/moderation.js';
import { profiles } from './tables/profiles.js';

const ONE_READING = 10 * MINUTE;

/** Records that an employee read or changed things. The console names `action` as `audit.<action>`. */
export const auditEach = ({ db, clock }, actor, action, entries) =>
  db.insert(auditLog).values(
    entries.map(({ memberId, ...details }) => ({
      actorId: actor.id,
      action,
      memberId,
      details,
      at: clock.now(),
    })),
  );

export const audit = (ctx, actor, action, entry = {}) => auditEach(ctx, actor, action, [entry]);

/** An open screen fetches again on every change, so the same reading is logged once in ten minutes. */
export async function auditReading(ctx, actor, action, { memberId, ...details } = {}) {
  const repeats = await ctx.db.$count(
    auditLog,
    and(
      memberId ? eq(auditLog.memberId, memberId) : isNull(auditLog.memberId),
      gt(auditLog.at, earlier(ctx.clock.now(), ONE_READING)),
      eq(auditLog.actorId, actor.id),
      eq(auditLog.action, action),
      eq(auditLog.details, details),
    ),
  );
  if (repeats === 0) await audit(ctx, actor, action, { memberId, ...details });
}

const actors = alias(users, 'actors');
const { id, action, details, at, memberId } = auditLog;

const selectEntries = ({ db }) =>
  db
    .select({
      ...{ id, action, details, at, memberId },
      memberNo: users.memberNo,
      nickname: profiles.nickname,
      staffName: actors.staffName,
      staffLogin: actors.login,
    })
    .from(auditLog)
    .innerJoin(actors, eq(actors.id, auditLog.actorId))
    .leftJoin(users, eq(users.id, memberId))
    .leftJoin(profiles, eq(profiles.userId, memberId));

export const pageAudit = (ctx, { memberId: about, ...page }) =>
  fetchPage(
    selectEntries(ctx),
    { where: about && eq(memberId, about), by: [at, id], keyOf: (row) => [row.at, row.id] },
    page,
  );

const findLatest = prepared((ctx, about, actions, limit) =>
  selectEntries(ctx)
    .where(and(eq(memberId, about), sql`${action} = any(${actions}::text[])`))
    .orderBy(desc(at), desc(id))
    .limit(limit),
);

export const latestEntries = (ctx, { about, actions, limit }) =>
  findLatest(ctx, about, actions, limit);
