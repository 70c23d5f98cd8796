import { invalid } from '../../errors.js';
import { findChanges, findRange } from '../../models/chat/messages.js';
import { readCursor, writeCursor } from '../../models/paging.js';
import { lookUpConversation, requireConversation } from './conversations.js';
import { conversationsById, presentMessage } from './views.js';

const OPENING_PAGE = 50;
const MOST_CHANGES = 100;

function seqIn(cursor) {
  const [seq] = readCursor(cursor, 1);
  if (!Number.isInteger(seq) || seq < 1) throw invalid({ cursor: 'invalid' });
  return seq;
}

function highestWanted({ cursor, before, after, around, limit }) {
  if (cursor) return seqIn(cursor) - 1;
  if (before !== undefined) return before - 1;
  if (after !== undefined) return after + limit;
  return around === undefined ? Infinity : Math.max(limit, around + Math.floor(limit / 2));
}

export async function pageHistory(ctx, userId, id, query) {
  const conversation = await requireConversation(ctx, userId, id);
  const highest = Math.min(conversation.lastSeq, highestWanted(query));
  const lowest = Math.max(highest - query.limit, query.after ?? 0) + 1;
  const rows = await findRange(ctx, id, lowest, highest);
  return {
    items: rows.map((row) => presentMessage(ctx, row, userId, conversation)),
    nextCursor: lowest > 1 && query.after === undefined ? writeCursor([lowest]) : null,
  };
}

function spanSince(revision, { id, lastSeq, revision: current, peerDeleted }) {
  const behind = current - (revision ?? -Infinity);
  // A deletion rewrites many messages in one revision.
  const replace = behind < 0 || behind > MOST_CHANGES || (peerDeleted && behind > 0);
  // Each new message took one revision, so none of them lies further back than `behind`.
  const afterSeq = lastSeq - (replace ? OPENING_PAGE : behind);
  return { id, lastSeq, afterSeq, afterRevision: replace ? 0 : revision, replace };
}

/** The cursors are read before the messages, so a commit in between is repeated later, never missed. */
export async function catchUp(ctx, userId, known) {
  const revisions = new Map(known.map(({ id, revision }) => [id, revision]));
  const ids = [...revisions.keys()];
  const byId = await conversationsById(ctx, userId, ids);
  const spans = ids
    .filter((id) => byId.has(id))
    .map((id) => spanSince(revisions.get(id), byId.get(id)));
  const rows = await findChanges(
    ctx,
    spans.filter(({ lastSeq, afterSeq }) => afterSeq < lastSeq),
  );
  return {
    items: spans.map(({ id, replace }) => ({
      conversation: byId.get(id),
      messages: rows
        .filter((row) => row.conversationId === id)
        .map((row) => presentMessage(ctx, row, userId, byId.get(id))),
      replace,
    })),
    gone: ids.filter((id) => !byId.has(id)),
  };
}

/** The conversation with a member, if any, with its opening page, so that a screen needs one request. */
export async function lookUpChat(ctx, user, memberId) {
  const found = await lookUpConversation(ctx, user, memberId);
  const opened =
    found.conversationId && (await catchUp(ctx, user.id, [{ id: found.conversationId }]));
  return { ...found, opening: opened?.items[0] ?? null };
}
