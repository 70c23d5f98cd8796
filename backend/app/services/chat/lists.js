import { searchForm } from '#rules/text.js';
import {
  countUnreadChats,
  listedConversationIds,
  pageConversationIds,
  pageFriends,
} from '../../models/chat/lists.js';
import { findAllMessages, pageMatches } from '../../models/chat/messages.js';
import { presentMember } from '../members.js';
import { conversationsById, presentMessage } from './views.js';

export async function listConversations(ctx, userId, { box, nickname, ...page }) {
  const sought = { box, named: nickname && searchForm(nickname) };
  const { items: ids, nextCursor } = await pageConversationIds(ctx, userId, sought, page);
  const byId = await conversationsById(ctx, userId, ids);
  return { items: ids.flatMap((id) => byId.get(id) ?? []), nextCursor };
}

export function listFriends(ctx, userId, page) {
  const present = ({ favourite, conversationId, ...row }) => ({
    member: presentMember(ctx, row),
    favourite,
    conversationId,
  });
  return pageFriends(ctx, userId, present, page);
}

export async function countUnread(ctx, userId) {
  const { chats, requests } = await countUnreadChats(ctx, userId);
  return { chats, requests, total: chats + requests };
}

export async function searchMessages(ctx, userId, { q, conversationId, ...page }) {
  const sought = { text: searchForm(q), conversationId };
  const { items: rows, nextCursor } = await pageMatches(ctx, userId, sought, page);
  const ids = rows.map((row) => row.conversationId);
  const byId = await conversationsById(ctx, userId, ids);
  const items = rows.flatMap((row) => {
    const conversation = byId.get(row.conversationId);
    if (!conversation) return [];
    return { message: presentMessage(ctx, row, userId, conversation), member: conversation.member };
  });
  return { items, nextCursor };
}

/** For "Download my data". */
export async function exportConversations(ctx, userId) {
  const byId = await conversationsById(ctx, userId, await listedConversationIds(ctx, userId));
  const histories = new Map([...byId.keys()].map((id) => [id, []]));
  for (const row of await findAllMessages(ctx, [...byId.keys()])) {
    const shown = presentMessage(ctx, row, userId, byId.get(row.conversationId));
    const { senderId, sentAt, kind, text, photoUrl, reactions } = shown;
    histories.get(row.conversationId).push({
      ...{ mine: senderId === userId, sentAt, kind, text, photoUrl },
      reactions: reactions.map(({ emoji }) => emoji),
    });
  }
  return [...byId.values()].map(({ id, member, muted, archived }) => ({
    ...{ with: member?.nickname ?? null, muted, archived },
    messages: histories.get(id).reverse(),
  }));
}
