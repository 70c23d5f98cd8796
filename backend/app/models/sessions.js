import { and, eq, gt, isNotNull, lt, ne, or, sql } from 'drizzle-orm';
import { DAY, earlier } from '#rules/time.js';
import { preparedRow } from './prepared.js';
import { first } from './sql.js';
import { sessions, users } from './tables/accounts.js';
import { criteria, profiles } from './tables/profiles.js';

const idleSince = (clock) => earlier(clock.now(), 90 * DAY);

export const insertSession = ({ db, clock }, values) =>
  db.insert(sessions).values({ ...values, refreshedAt: clock.now() });

/** Accepts the current token, or the one before it, whose answer may never have arrived. */
export function rotateSession({ db, clock }, id, { presentedHash, successorHash }) {
  return first(
    db
      .update(sessions)
      .set({ previousTokenHash: presentedHash, tokenHash: successorHash, refreshedAt: clock.now() })
      .where(
        and(
          eq(sessions.id, id),
          gt(sessions.refreshedAt, idleSince(clock)),
          or(eq(sessions.tokenHash, presentedHash), eq(sessions.previousTokenHash, presentedHash)),
        ),
      )
      .returning(),
  );
}

export const selectSessionUser = preparedRow(({ db }, sessionId) =>
  db
    .select({
      id: users.id,
      sessionId: sessions.id,
      role: users.role,
      status: users.status,
      vendorName: users.vendorName,
      lastActiveAt: users.lastActiveAt,
      gender: profiles.gender,
      verified: sql`${profiles.verification} is not distinct from 'verified'`,
      finished: and(isNotNull(profiles.userId), isNotNull(criteria.userId)),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(criteria, eq(criteria.userId, users.id))
    .where(eq(sessions.id, sessionId)),
);

export const deleteSession = ({ db }, id) => db.delete(sessions).where(eq(sessions.id, id));

export const deleteSessions = ({ db }, userId, keptId) =>
  db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), keptId ? ne(sessions.id, keptId) : undefined));

export const forgetIdleSessions = ({ db, clock }) =>
  db.delete(sessions).where(lt(sessions.refreshedAt, idleSince(clock)));
