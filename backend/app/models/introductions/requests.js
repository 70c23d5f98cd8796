import { and, asc, desc, eq, getTableColumns, inArray, ne } from 'drizzle-orm';
import { fetchPage } from '../paging.js';
import { prepared, preparedRow } from '../prepared.js';
import { among, first } from '../sql.js';
import { users } from '../tables/accounts.js';
import { matchRequests, requestCandidates as candidates } from '../tables/introductions.js';

const select = ({ db }) =>
  db
    .select({ ...getTableColumns(matchRequests), ownerName: users.staffName })
    .from(matchRequests)
    .leftJoin(users, eq(users.id, matchRequests.ownerId));

export const findRequests = prepared((ctx, ids) => select(ctx).where(among(matchRequests.id, ids)));
export const findRequest = preparedRow((ctx, id) => select(ctx).where(eq(matchRequests.id, id)));

export const liveRequestsOf = prepared((ctx, userIds) =>
  select(ctx).where(
    and(among(matchRequests.userId, userIds), ne(matchRequests.state, 'closed').inlineParams()),
  ),
);
export const liveRequestOf = (ctx, userId) => first(liveRequestsOf(ctx, [userId]));

export const requestsOf = (ctx, userId) =>
  select(ctx).where(eq(matchRequests.userId, userId)).orderBy(desc(matchRequests.createdAt));

export const pageRequests = (ctx, userId, page) =>
  fetchPage(
    select(ctx),
    {
      where: eq(matchRequests.userId, userId),
      by: [matchRequests.createdAt, matchRequests.id],
      keyOf: (row) => [row.createdAt, row.id],
    },
    page,
  );

export function insertRequest({ db, clock }, values) {
  const now = clock.now();
  return first(
    db
      .insert(matchRequests)
      .values({ ...values, createdAt: now, waitingSince: now })
      .returning(),
  );
}

export const updateRequest = ({ db }, id, values) =>
  db.update(matchRequests).set(values).where(eq(matchRequests.id, id));

export const candidatesOf = prepared(({ db }, requestId) =>
  db
    .select()
    .from(candidates)
    .where(eq(candidates.requestId, requestId))
    .orderBy(asc(candidates.createdAt)),
);

export const insertCandidate = ({ db, clock }, candidate) =>
  db
    .insert(candidates)
    .values({ ...candidate, createdAt: clock.now() })
    .onConflictDoNothing();

/** Without a `kind`, both as asked about and as saved. */
export const deleteCandidate = ({ db }, { requestId, memberId, kind }) =>
  db
    .delete(candidates)
    .where(
      and(
        eq(candidates.requestId, requestId),
        eq(candidates.memberId, memberId),
        kind && eq(candidates.kind, kind),
      ),
    );

export async function eraseRequestsOf({ db }, userId) {
  const isTheirs = eq(matchRequests.userId, userId);
  const theirs = db.select({ id: matchRequests.id }).from(matchRequests).where(isTheirs);
  await db.delete(candidates).where(inArray(candidates.requestId, theirs));
  await db.delete(candidates).where(eq(candidates.memberId, userId));
  await db.update(matchRequests).set({ notes: '', availability: [] }).where(isTheirs);
}
