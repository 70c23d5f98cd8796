import { and, eq, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { prepared, preparedRow } from '../prepared.js';
import { first } from '../sql.js';
import { conversations, seats } from '../tables/chat.js';
import { profiles } from '../tables/profiles.js';
import { visibleTo } from '../visibility.js';

const seatOf = (conversationId, memberId) =>
  and(eq(seats.conversationId, conversationId), eq(seats.memberId, memberId));

const peerNickname = (peerId) => sql`(select nickname from profiles where user_id = ${peerId})`;

/** Seats with their conversation and the peer's profile, which is missing once they have left. */
export const selectSeats = ({ db }, columns) =>
  db
    .select(columns)
    .from(seats)
    .innerJoin(conversations, eq(conversations.id, seats.conversationId))
    .leftJoin(profiles, eq(profiles.userId, seats.peerId));

export const openingColumns = {
  peerId: seats.peerId,
  peerDeleted: seats.peerDeleted,
  hidden: seats.hidden,
};

/**
 * Whether the member may see the conversation of one of their seats, or of a row of its `openingColumns`.
 * As a scalar subquery, the profile is read only for rows that get this far.
 */
export const isOpen = (memberId, seat = seats) =>
  sql`case when ${seat.peerDeleted} then not ${seat.hidden}
    else (select ${visibleTo(memberId)} from ${profiles} where ${profiles.userId} = ${seat.peerId}) end`;

/** The seats whose conversation that member may see. */
export const openTo = (memberId) => and(eq(seats.memberId, memberId), isOpen(memberId));

const seatColumns = {
  id: conversations.id,
  lastSeq: conversations.lastSeq,
  revision: conversations.revision,
  accepted: conversations.accepted,
  requesterId: conversations.requesterId,
  peerId: seats.peerId,
  peerNickname: seats.peerNickname,
  peerDeleted: seats.peerDeleted,
  opened: seats.opened,
  readSeq: seats.readSeq,
};

export const findOpenSeat = preparedRow((ctx, memberId, id) =>
  selectSeats(ctx, seatColumns).where(and(eq(seats.conversationId, id), openTo(memberId))),
);

/** These two find a hidden conversation too. */
export const findSeat = preparedRow((ctx, memberId, id) =>
  selectSeats(ctx, seatColumns).where(seatOf(id, memberId)),
);

export const findSeatWith = preparedRow((ctx, memberId, peerId) =>
  selectSeats(ctx, seatColumns).where(and(eq(seats.memberId, memberId), eq(seats.peerId, peerId))),
);

export async function insertConversation({ db, clock }, oneId, otherId) {
  const { id } = await first(
    db.insert(conversations).values({ activeAt: clock.now() }).returning(),
  );
  const seat = (memberId, peerId) => ({
    conversationId: id,
    memberId,
    peerId,
    peerNickname: peerNickname(peerId),
  });
  await db.insert(seats).values([seat(oneId, otherId), seat(otherId, oneId)]);
  return { id };
}

export const updateConversation = ({ db }, id, values) =>
  db.update(conversations).set(values).where(eq(conversations.id, id));

export const updateSeat = ({ db }, memberId, id, values) =>
  db.update(seats).set(values).where(seatOf(id, memberId));

export const markOpened = (ctx, memberId, id) =>
  updateSeat(ctx, memberId, id, { opened: true, peerNickname: peerNickname(seats.peerId) });

/** Gives nothing unless the mark moved. */
export const advanceReadMark = ({ db }, memberId, id, seq) =>
  first(
    db
      .update(seats)
      .set({
        readSeq: seq,
        peerNickname: sql`coalesce(${peerNickname(seats.peerId)}, ${seats.peerNickname})`,
      })
      .where(and(seatOf(id, memberId), lt(seats.readSeq, seq)))
      .returning({ readSeq: seats.readSeq }),
  );

// In id order, as `store_messages` takes them, so that neither waits on the other for ever.
const lockWhere = ({ db }, which) =>
  db
    .select({ id: conversations.id })
    .from(conversations)
    .where(which)
    .orderBy(conversations.id)
    .for('no key update');

export const conversationIdsOf = ({ db }, memberId) =>
  db.select({ id: seats.conversationId }).from(seats).where(eq(seats.memberId, memberId));

export const lockConversation = prepared((ctx, id) => lockWhere(ctx, eq(conversations.id, id)));

export const lockConversationsOf = (ctx, memberId) =>
  lockWhere(ctx, inArray(conversations.id, conversationIdsOf(ctx, memberId)));

/** Turns the member into "Former member" for each peer. Gives those who can see the conversation. */
export async function vacateSeats(ctx, memberId) {
  const theirs = inArray(conversations.id, conversationIdsOf(ctx, memberId));
  await ctx.db
    .update(conversations)
    .set({ revision: sql`${conversations.revision} + 1` })
    .where(theirs);
  await ctx.db.update(seats).set({ peerNickname: null }).where(eq(seats.memberId, memberId));
  const peers = await ctx.db
    .update(seats)
    .set({
      peerDeleted: true,
      hidden: sql`not exists (select 1 from ${profiles}
        where ${profiles.userId} = ${memberId} and ${visibleTo(seats.memberId)})`,
      dismissed: true,
      readSeq: conversations.lastSeq,
    })
    .from(conversations)
    .where(and(theirs, eq(seats.conversationId, conversations.id), eq(seats.peerId, memberId)))
    .returning({ id: seats.conversationId, memberId: seats.memberId, hidden: seats.hidden });
  return peers.filter(({ hidden }) => !hidden);
}

export const forgetDeletedNicknames = ({ db }, quietSince) =>
  db
    .update(seats)
    .set({ peerNickname: null })
    .from(conversations)
    .where(
      and(
        seats.peerDeleted,
        isNotNull(seats.peerNickname),
        eq(conversations.id, seats.conversationId),
        lt(conversations.activeAt, quietSince),
      ),
    );
