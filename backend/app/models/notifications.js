import { and, count, eq, inArray, isNull, lt, or, sql } from 'drizzle-orm';
import { DAY, earlier } from '#rules/time.js';
import { fetchPage } from './paging.js';
import { prepared, preparedRow } from './prepared.js';
import { users } from './tables/accounts.js';
import { notifications } from './tables/notifications.js';
import { profiles } from './tables/profiles.js';
import { visibleTo } from './visibility.js';

const SHOWN_WHILE_SUSPENDED = ['ticketAnswered'];

const { id, position, userId, kind, params, aboutMemberId, read, createdAt } = notifications;
const columns = {
  id,
  position,
  userId,
  kind,
  params,
  read,
  createdAt,
  memberId: aboutMemberId,
  nickname: profiles.nickname,
};

const select = ({ db }, fields) =>
  db
    .select(fields)
    .from(notifications)
    .innerJoin(users, eq(users.id, userId))
    .leftJoin(profiles, eq(profiles.userId, aboutMemberId));

const isShown = and(
  or(isNull(aboutMemberId), visibleTo(userId)),
  or(eq(users.status, 'active'), inArray(kind, SHOWN_WHILE_SUSPENDED)),
);

// Named after the table, the new rows take its place in `isShown`.
const insertShown = prepared(({ db }, notices, at) => {
  const added = db.$with('notifications', {}).as(sql`
    insert into ${notifications} (user_id, kind, params, about_member_id, once_key, created_at)
    select "userId", kind, coalesce(params, '{}'), "aboutMemberId", "onceKey", ${at}::text::timestamptz
    from json_to_recordset(${notices}::text::json)
      as notice("userId" uuid, kind text, params jsonb, "aboutMemberId" uuid, "onceKey" text)
    on conflict do nothing returning *`);
  return select({ db: db.with(added) }, columns).where(isShown);
});

/** Gives the new ones that their readers may see. */
export const insertNotifications = (ctx, notices) =>
  insertShown(ctx, JSON.stringify(notices), ctx.clock.now().toISOString());

export const pageNotifications = (ctx, readerId, page) =>
  fetchPage(
    select(ctx, columns),
    {
      where: and(eq(userId, readerId), isShown),
      by: [createdAt, position],
      keyOf: (row) => [row.createdAt, row.position],
    },
    page,
  );

export const notificationsOf = (ctx, readerId) =>
  select(ctx, columns)
    .where(and(eq(userId, readerId), isShown))
    .orderBy(position);

export const countUnread = preparedRow((ctx, readerId) =>
  select(ctx, { unread: count() }).where(and(eq(userId, readerId), eq(read, false), isShown)),
);

export const markRead = ({ db }, readerId, ids) =>
  db
    .update(notifications)
    .set({ read: true })
    .where(and(eq(userId, readerId), eq(read, false), ids && inArray(id, ids)));

export const deleteNotificationsOf = ({ db }, memberId) =>
  db.delete(notifications).where(or(eq(userId, memberId), eq(aboutMemberId, memberId)));

export const forgetOldNotifications = ({ db, clock }) =>
  db.delete(notifications).where(lt(createdAt, earlier(clock.now(), 90 * DAY)));

/** For a recurring notice, of which an inbox should hold only the latest. */
export const forgetEarlierOfKind = ({ db }, readerIds, latest) =>
  db
    .delete(notifications)
    .where(
      and(
        inArray(userId, readerIds),
        eq(kind, latest.kind),
        lt(notifications.onceKey, latest.onceKey),
      ),
    );
