import { and, between, desc, eq, gt, inArray, like, lte, or, sql } from 'drizzle-orm';
import { QUOTE_LENGTH, REQUEST_MESSAGES } from '#rules/chat.js';
import { fetchPage, pastCursor, sortedFirst } from '../paging.js';
import { containing, first } from '../sql.js';
import { conversations, messages, seats } from '../tables/chat.js';
import { conversationIdsOf, selectSeats } from './conversations.js';
import { inSomeBox } from './lists.js';

/**
 * One commit for drafts of different conversations; see migrations/0002_chat.sql. Gives, in any order,
 * each stored message with its recipient but not its text, or { conversationId, verdict }. Every process
 * but `origin` hears of the stored ones.
 */
export async function storeMessages({ db, clock }, drafts, origin = '') {
  const ids = `{${drafts.map((draft) => draft.conversationId)}}`;
  const { rows } = await db.execute(sql`select store_messages(
    ${ids}::text::uuid[], ${JSON.stringify(drafts)}::text::json, ${clock.now().toISOString()},
    ${origin}, ${REQUEST_MESSAGES}, ${QUOTE_LENGTH}) as outcomes`);
  return JSON.parse(rows[0].outcomes);
}

const within = (id, ...conditions) => and(eq(messages.conversationId, id), ...conditions);

const newestFirst = ({ db }, which) =>
  db.select().from(messages).where(which).orderBy(desc(messages.seq));

export const findMessages = (ctx, id, seqs) =>
  newestFirst(ctx, within(id, inArray(messages.seq, seqs)));

export const findMessageByClientId = (ctx, { senderId, clientId }) =>
  first(newestFirst(ctx, and(eq(messages.senderId, senderId), eq(messages.clientId, clientId))));

/** Numbering has no gaps, so any page of history is a range. */
export const findRange = (ctx, id, lowest, highest) =>
  newestFirst(ctx, within(id, between(messages.seq, lowest, highest)));

export const findAllMessages = (ctx, ids) =>
  newestFirst(ctx, inArray(messages.conversationId, ids));

/** For each { id, lastSeq, afterSeq, afterRevision }: later messages, and edits, since that revision. */
export async function findChanges(ctx, spans) {
  if (spans.length === 0) return [];
  const parts = spans.flatMap(({ id, lastSeq, afterSeq, afterRevision }) => {
    const changed = and(gt(messages.revision, afterRevision), lte(messages.seq, lastSeq));
    return [
      within(id, changed, gt(messages.seq, afterSeq)),
      ...(afterRevision > 0 ? [within(id, changed, messages.edited)] : []),
    ];
  });
  return newestFirst(ctx, or(...parts));
}

export const findQuoting = (ctx, id, seq) =>
  newestFirst(
    ctx,
    within(id, gt(messages.seq, seq), sql`(${messages.replyTo} -> 'seq')::int = ${seq}`),
  );

/** Gives the message with the conversation's next revision. */
export async function editMessage({ db }, { conversationId, seq }, values) {
  const { revision } = await first(
    db
      .update(conversations)
      .set({ revision: sql`${conversations.revision} + 1` })
      .where(eq(conversations.id, conversationId))
      .returning(),
  );
  return first(
    db
      .update(messages)
      .set({ ...values, revision, edited: true })
      .where(within(conversationId, eq(messages.seq, seq)))
      .returning(),
  );
}

export const removePhotosOf = (ctx, senderId) =>
  ctx.db
    .update(messages)
    .set({
      photo: null,
      revision: sql`(select revision from conversations where id = ${messages.conversationId})`,
    })
    .where(
      and(
        inArray(messages.conversationId, conversationIdsOf(ctx, senderId)),
        eq(messages.senderId, senderId),
        eq(messages.kind, 'photo'),
      ),
    );

const placeOf = (message) => [message.sentAt, message.conversationId, message.seq];

/**
 * A page can draw on no more conversations than it has rows: those with the latest matches. Only they
 * are read in full, so a common word costs one lookup a conversation.
 */
export function pageMatches(ctx, memberId, { text, conversationId }, page) {
  const { db } = ctx;
  const matches = like(sql`coalesce(${messages.searchText}, ${messages.text})`, containing(text));
  const latest = db
    .select({ at: messages.sentAt })
    .from(messages)
    .where(within(seats.conversationId, matches, pastCursor(placeOf(messages), page.cursor)))
    .orderBy(desc(messages.seq))
    .limit(1)
    .as('latest');
  const matching = sortedFirst(
    db
      .select({ id: seats.conversationId })
      .from(seats)
      .crossJoinLateral(latest)
      .where(
        and(
          eq(seats.memberId, memberId),
          conversationId && eq(seats.conversationId, conversationId),
        ),
      ),
    [latest.at, seats.conversationId],
  );
  const isListed = selectSeats(ctx, { listed: sql`true` }).where(
    and(eq(seats.conversationId, matching.id), inSomeBox(memberId)),
  );
  const drawnOn = db
    .select()
    .from(matching)
    .where(sql`${isListed}`)
    .limit(page.limit + 1);
  return fetchPage(
    db.select().from(messages),
    {
      // As an array, the planner cannot choose to scan everyone's messages.
      where: and(sql`${messages.conversationId} = any(array${drawnOn})`, matches),
      by: placeOf(messages),
      keyOf: placeOf,
    },
    page,
  );
}
