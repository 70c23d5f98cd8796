// Each of these reads one member's seats, so its cost follows their own chats, not the membership.
import { and, eq, getTableColumns, gt, gte, like, not, or, sql } from 'drizzle-orm';
import { UNREAD_CEILING } from '#rules/chat.js';
import { memberColumns } from '../members.js';
import { fetchPage, sortedFirst } from '../paging.js';
import { prepared, preparedRow } from '../prepared.js';
import { hasFavourite, isFollowing } from '../relations.js';
import { among, containing } from '../sql.js';
import { conversations, messages, seats } from '../tables/chat.js';
import { profiles } from '../tables/profiles.js';
import { follows } from '../tables/relations.js';
import { visibleTo } from '../visibility.js';
import { isOpen, openingColumns, openTo, selectSeats } from './conversations.js';

const isIncoming = sql`(not ${conversations.accepted} and ${conversations.requesterId} is not distinct from ${seats.peerId})`;
const isArchived = sql`(${seats.archivedSeq} is not null and (${seats.muted} or ${seats.archivedSeq} >= ${conversations.lastSeq}))`;
const isChat = and(not(isIncoming), or(gt(conversations.lastSeq, 0), conversations.introduced));
const isFavouriteOf = (memberId) => hasFavourite(memberId, seats.peerId);

const unreadAt = (seat) => sql`select 1 from messages waiting
  where waiting.conversation_id = ${seat.conversationId} and waiting.seq > ${seat.readSeq}
    and waiting.sender_id = ${seat.peerId} and waiting.kind <> 'unsent'`;

const countOf = (rows) =>
  sql`(select count(*)::int from (${rows} limit ${sql.raw(String(UNREAD_CEILING))}) counted)`;

const isInChats = and(isChat, not(isArchived));
const isInRequests = and(isIncoming, not(seats.dismissed));
const hasNews = and(not(seats.muted), sql`(${unreadAt(seats)} limit 1) = 1`);

const BOXES = {
  chats: { holds: isInChats, pinned: isFavouriteOf },
  archived: { holds: and(isChat, isArchived), pinned: isFavouriteOf },
  requests: { holds: isInRequests, pinned: () => eq(profiles.verification, 'verified') },
  unread: { holds: and(hasNews, or(isInChats, isInRequests)), pinned: () => sql`false` },
  all: { holds: or(isChat, isInRequests), pinned: isFavouriteOf },
};

const summaryColumns = {
  ...getTableColumns(conversations),
  peerId: seats.peerId,
  peerDeleted: seats.peerDeleted,
  muted: seats.muted,
  readSeq: seats.readSeq,
  peerReadSeq: sql`case when ${conversations.accepted} then (select theirs.read_seq from chat_seats theirs
    where theirs.conversation_id = ${seats.conversationId} and theirs.member_id = ${seats.peerId}) else 0 end`,
  unread: countOf(unreadAt(seats)),
  archived: isArchived,
  favourite: isFavouriteOf(seats.memberId),
  following: isFollowing(seats.memberId, seats.peerId),
  followsMe: isFollowing(seats.peerId, seats.memberId),
  // A request holds only a few messages, all of them the stranger's.
  caution: sql`case when ${isIncoming} then (select cautioned.caution from messages cautioned
    where cautioned.conversation_id = ${seats.conversationId} and cautioned.caution is not null
    order by cautioned.seq limit 1) end`,
  member: memberColumns(),
  lastMessage: getTableColumns(messages),
};

/** Those of `ids` that the member may see. */
export const findSummaries = prepared((ctx, memberId, ids) =>
  selectSeats(ctx, summaryColumns)
    .leftJoin(
      messages,
      and(eq(messages.conversationId, conversations.id), eq(messages.seq, conversations.lastSeq)),
    )
    .where(and(among(seats.conversationId, ids), openTo(memberId))),
);

/** `named` is part of a nickname, in search form. */
export function pageConversationIds(ctx, memberId, { box, named }, page) {
  const pinned = sql`(${BOXES[box].pinned(memberId)})::int`.as('pinned');
  const { id, activeAt } = conversations;
  const held = sortedFirst(
    selectSeats(ctx, { pinned, activeAt, id, ...openingColumns }).where(
      and(
        eq(seats.memberId, memberId),
        BOXES[box].holds,
        named ? like(profiles.searchName, containing(named)) : undefined,
      ),
    ),
    [pinned, activeAt, id],
  );
  return fetchPage(
    ctx.db.select().from(held),
    {
      where: isOpen(memberId, held),
      by: [held.pinned, held.activeAt, held.id],
      keyOf: (row) => [row.pinned, row.activeAt, row.id],
      present: (row) => row.id,
    },
    page,
  );
}

export const countUnreadChats = preparedRow((ctx, memberId) => {
  const { conversationId, readSeq } = seats;
  const [inChats, inRequests] = ['chats', 'requests'].map((box) =>
    sql`${BOXES[box].holds}`.as(box),
  );
  const behind = ctx.db
    .$with('behind')
    .as(
      selectSeats(ctx, { conversationId, readSeq, inChats, inRequests, ...openingColumns }).where(
        and(eq(seats.memberId, memberId), hasNews),
      ),
    );
  const openIn = (box) => sql`where ${box} and ${isOpen(memberId, behind)}`;
  return ctx.db
    .with(behind)
    .select({
      chats: countOf(
        sql`select from ${behind}, lateral (${unreadAt(behind)} offset 0) unread ${openIn(behind.inChats)}`,
      ),
      requests: countOf(sql`select from ${behind} ${openIn(behind.inRequests)}`),
    })
    .from(sql`(select) once`);
});

export function pageFriends({ db }, memberId, present, page) {
  const ordinary = sql`(not ${hasFavourite(memberId, profiles.userId)})::int`;
  const { searchName } = profiles;
  return fetchPage(
    db
      .select({ ...memberColumns(), ordinary, searchName, conversationId: seats.conversationId })
      .from(follows)
      .innerJoin(profiles, eq(profiles.userId, follows.targetId))
      .leftJoin(seats, and(eq(seats.memberId, memberId), eq(seats.peerId, follows.targetId))),
    {
      where: and(
        eq(follows.followerId, memberId),
        isFollowing(follows.targetId, memberId),
        visibleTo(memberId),
      ),
      by: [ordinary, searchName, profiles.userId],
      ascending: true,
      keyOf: (row) => [row.ordinary, row.searchName, row.id],
      present: (row) => present({ ...row, favourite: !row.ordinary }),
    },
    page,
  );
}

/** Hidden or not, so it reads nothing from their profiles. */
export const peopleChattedWith = (ctx, memberId, since) =>
  selectSeats(ctx, {
    memberId: seats.peerId,
    nickname: seats.peerNickname,
    at: conversations.activeAt,
  }).where(
    and(
      eq(seats.memberId, memberId),
      or(gt(conversations.lastSeq, 0), conversations.introduced),
      gte(conversations.activeAt, since),
    ),
  );

export const inSomeBox = (memberId) => and(openTo(memberId), BOXES.all.holds);

export const listedConversationIds = async (ctx, memberId) =>
  (await selectSeats(ctx, { id: conversations.id }).where(inSomeBox(memberId))).map(({ id }) => id);
