// Members as staff find them: hidden, suspended and unfinished ones too.
import { and, eq, gte, isNotNull, lt, ne, or, sql } from 'drizzle-orm';
import { fetchPage } from './paging.js';
import { first } from './sql.js';
import { users } from './tables/accounts.js';
import { nameEndings } from './tables/moderation.js';
import { profiles } from './tables/profiles.js';

const LAST_CHARACTER = '\u{10FFFF}';

/** What `presentRecordRow` needs, from users left-joined to profiles. */
export const recordColumns = {
  id: users.id,
  memberNo: users.memberNo,
  login: users.login,
  status: users.status,
  nickname: profiles.nickname,
  gender: profiles.gender,
  birthDate: profiles.birthDate,
  photos: profiles.photos,
  verification: profiles.verification,
};

const isMember = eq(users.role, 'member');

const selectRecords = ({ db }) =>
  db.select(recordColumns).from(users).leftJoin(profiles, eq(profiles.userId, users.id));

export const findRecordRow = (ctx, id) =>
  first(selectRecords(ctx).where(and(isMember, eq(users.id, id))));

/** Either may be null, which matches nobody. */
export const findByNumberOrLogin = (ctx, { memberNo, login }) =>
  selectRecords(ctx).where(and(isMember, or(eq(users.memberNo, memberNo), eq(users.login, login))));

export const pageNewest = (ctx, page) =>
  fetchPage(
    selectRecords(ctx),
    {
      where: and(isNotNull(users.memberNo), isMember, ne(users.status, 'deleted')),
      by: [users.memberNo],
      keyOf: (row) => [row.memberNo],
    },
    page,
  );

/** Nicknames that contain `part`, which is in search form. Exact ones come first. */
export function pageByNickname({ db }, part, page) {
  const { ending, start, userId } = nameEndings;
  // As a subquery, it runs on the page's rows alone and leaves the index's order to the planner.
  const firstPlace = sql`(select strpos(named.search_name, ${part}) from profiles named
    where named.user_id = ${userId})`;
  return fetchPage(
    db
      .select({ ...recordColumns, ending, start })
      .from(nameEndings)
      .innerJoin(users, eq(users.id, userId))
      .innerJoin(profiles, eq(profiles.userId, userId)),
    {
      where: and(gte(ending, part), lt(ending, part + LAST_CHARACTER), eq(start, firstPlace)),
      by: [ending, start, userId],
      keyOf: (row) => [row.ending, row.start, row.id],
      ascending: true,
    },
    page,
  );
}
