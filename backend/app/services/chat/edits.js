import { canUnsend } from '#rules/chat.js';
import { conflict, forbidden, found, notFound } from '../../errors.js';
import { editMessage, findMessages, findQuoting } from '../../models/chat/messages.js';
import { publishEach } from '../../realtime/publish.js';
import { releasePhotos } from '../photos.js';
import { changeConversation, requireConversation } from './conversations.js';
import { presentMessage } from './views.js';

/** `edit(ctx, message, seat)` gives the rows that it changed, the message's own first. */
function changeMessage(outer, userId, { id, seq }, edit) {
  return changeConversation(outer, userId, id, async (ctx, seat) => {
    const message = found((await findMessages(ctx, id, [seq]))[0]);
    const changed = await edit(ctx, message, seat);
    const own = await requireConversation(ctx, userId, id);
    const { accepted, readSeq, peerReadSeq } = own;
    const peers = { accepted, readSeq: peerReadSeq, peerReadSeq: accepted ? readSeq : 0 };
    const envelope = (row, viewerId, standing) => ({
      to: [viewerId],
      frame: { type: 'message.changed', message: presentMessage(ctx, row, viewerId, standing) },
    });
    await publishEach(
      ctx,
      changed.flatMap((row) => [envelope(row, userId, own), envelope(row, seat.peerId, peers)]),
    );
    return presentMessage(ctx, changed[0] ?? message, userId, own);
  });
}

/** With no `emoji`, takes the member's reaction away. */
export const react = (outer, userId, address, emoji) =>
  changeMessage(outer, userId, address, async (ctx, message, seat) => {
    if (seat.peerDeleted) throw notFound();
    if (!seat.accepted) throw conflict('notAccepted', 'Reactions open once a request is accepted.');
    if (message.kind === 'unsent') throw conflict('unsent', 'That message was unsent.');
    if (message.reactions?.[userId] === emoji) return [];
    const reactions = { ...message.reactions, [userId]: emoji };
    return [await editMessage(ctx, message, { reactions })];
  });

const ERASED = {
  kind: 'unsent',
  text: null,
  searchText: null,
  photo: null,
  replyTo: null,
  reactions: null,
  caution: null,
};

export const unsend = (outer, userId, address) =>
  changeMessage(outer, userId, address, async (ctx, message) => {
    if (message.senderId !== userId) throw forbidden('notYours', 'Only its sender can unsend it.');
    if (message.kind === 'unsent') return [];
    if (!canUnsend(message, userId, ctx.clock.now()))
      throw conflict('unsendTooLate', 'A message can be unsent for 24 hours.');
    if (message.photo) await releasePhotos(ctx, [message.photo], `message:${message.clientId}`);

    const changed = [await editMessage(ctx, message, ERASED)];
    for (const reply of await findQuoting(ctx, message.conversationId, message.seq)) {
      const replyTo = { ...reply.replyTo, kind: 'unsent', text: null };
      changed.push(await editMessage(ctx, reply, { replyTo }));
    }
    return changed;
  });
