import { REQUEST_MESSAGES } from '#rules/chat.js';
import { cautionFor } from '#rules/scams/index.js';
import { searchForm } from '#rules/text.js';
import { conflict, invalid, notFound } from '../../errors.js';
import { findMessageByClientId } from '../../models/chat/messages.js';
import { photoIdIn } from '../photoAddresses.js';
import { createBatcher } from './batcher.js';
import { conversationChanged, presentMessage } from './views.js';

const REFUSALS = {
  hidden: notFound,
  requestFull: () =>
    conflict('requestLimit', `At most ${REQUEST_MESSAGES} messages until they accept.`, {
      limit: REQUEST_MESSAGES,
    }),
  unknownPhoto: () => invalid({ photoUrl: 'unknownPhoto' }),
  unknownQuote: () => invalid({ replyToSeq: 'invalid' }),
};

/** What `storeMessages` takes, from a valid `message.send` frame. */
export function draftOf(senderId, { conversationId, clientId, text, photoUrl, replyToSeq }) {
  const draft = { conversationId, senderId, clientId, replyToSeq };
  if (photoUrl) {
    draft.photoId = photoIdIn(photoUrl);
    if (!draft.photoId) throw REFUSALS.unknownPhoto();
  } else {
    const searchText = searchForm(text);
    draft.text = text;
    draft.caution = cautionFor(searchText);
    if (searchText !== text) draft.searchText = searchText;
  }
  return draft;
}

/** Shows a stored message on this process's sockets, except the one that gets its ack. */
export function deliverMessage(ctx, news, sendingConnection) {
  const { senderId, recipientId, accepted, dismissed } = news;
  const show = (viewerId, muted) => {
    for (const connection of ctx.hub.connectionsAt(viewerId)) {
      if (connection !== sendingConnection) {
        const message = presentMessage(ctx, news, viewerId, news);
        connection.send({ type: 'message.new', message, muted });
      }
      if (!news.wasAccepted) connection.send(conversationChanged(news.conversationId));
    }
  };
  if (accepted || !dismissed) show(recipientId, news.muted);
  show(senderId, true);
}

const batchers = new WeakMap();

function store(ctx, draft) {
  if (!batchers.has(ctx)) batchers.set(ctx, createBatcher(ctx));
  return batchers.get(ctx)(draft);
}

export async function sendMessage(ctx, connection, frame) {
  const draft = draftOf(connection.user.id, frame);
  const outcome = await store(ctx, draft);
  const { verdict } = outcome;
  if (verdict && verdict !== 'repeated') throw REFUSALS[verdict]();

  outcome.text = draft.text ?? null;
  const row = verdict ? await findMessageByClientId(ctx, draft) : outcome;
  const message = presentMessage(ctx, row, draft.senderId, row);
  const { id, seq } = message;
  connection.send({
    type: 'message.ack',
    clientId: draft.clientId,
    id,
    seq,
    state: 'sent',
    message,
  });
  if (!verdict) deliverMessage(ctx, outcome, connection);
}
