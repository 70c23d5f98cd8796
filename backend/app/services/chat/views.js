import { REQUEST_MESSAGES } from '#rules/chat.js';
import { findSummaries } from '../../models/chat/lists.js';
import { presentMember } from '../members.js';
import { photoUrl } from '../photoAddresses.js';

export const messageId = ({ conversationId, seq }) => `${conversationId}.${seq}`;

/** A message as one member sees it. `standing` is their { accepted, readSeq?, peerReadSeq? }. */
export function presentMessage(ctx, row, viewerId, standing) {
  const { photo, reactions } = row;
  const mine = row.senderId === viewerId;
  return {
    id: messageId(row),
    conversationId: row.conversationId,
    seq: row.seq,
    revision: row.revision,
    senderId: row.senderId,
    clientId: mine ? row.clientId : null,
    kind: row.kind,
    text: row.text,
    photoUrl: photo ? photoUrl(ctx, photo) : null,
    photoSize: photo ? { width: photo.width, height: photo.height } : null,
    blurred: Boolean(photo) && !mine && !standing.accepted,
    replyTo: row.replyTo,
    reactions: reactions
      ? Object.entries(reactions).map(([memberId, emoji]) => ({ memberId, emoji }))
      : [],
    sentAt: row.sentAt,
    state: row.seq <= (mine ? standing.peerReadSeq : standing.readSeq) ? 'read' : 'sent',
    caution: mine ? null : row.caution,
  };
}

function requestOf({ accepted, requesterId }, viewerId) {
  if (accepted || !requesterId) return null;
  return requesterId === viewerId ? 'outgoing' : 'incoming';
}

function presentConversation(ctx, row, viewerId) {
  const request = requestOf(row, viewerId);
  return {
    ...row,
    request,
    friend: row.following && row.followsMe,
    memberId: row.peerId,
    member: row.member && presentMember(ctx, row.member),
    lastMessage: row.lastMessage && presentMessage(ctx, row.lastMessage, viewerId, row),
    messagesLeft: row.accepted || request === 'incoming' ? null : REQUEST_MESSAGES - row.lastSeq,
  };
}

/** Those that the viewer may see, by id. Each also serves as their `standing`. */
export async function conversationsById(ctx, viewerId, ids) {
  const rows = ids.length > 0 ? await findSummaries(ctx, viewerId, ids) : [];
  return new Map(rows.map((row) => [row.id, presentConversation(ctx, row, viewerId)]));
}

export const conversationChanged = (conversationId) => ({
  type: 'conversation.changed',
  conversationId,
});
