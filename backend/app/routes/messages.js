import { z } from 'zod';
import { catchUpSchema, reactionSchema, searchText, seqInAddress } from '#rules/chat.js';
import { id } from '#rules/fields.js';
import { react, unsend } from '../services/chat/edits.js';
import { catchUp, pageHistory } from '../services/chat/history.js';
import { searchMessages } from '../services/chat/lists.js';
import { caughtUp, message } from './schemas/chat.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publicMember } from './schemas/members.js';

const place = seqInAddress.optional();
const oneMessage = {
  access: 'member',
  params: idParams.extend({ seq: seqInAddress }),
  response: message,
};

export default [
  {
    method: 'POST',
    url: '/chat/catch-up',
    access: 'member',
    summary: 'Open conversations, or get what changed in them since the revisions I hold',
    body: catchUpSchema,
    response: z.object({
      items: z.array(caughtUp),
      gone: z.array(z.string()),
    }),
    handle: (ctx, { user, body }) => catchUp(ctx, user.id, body.conversations),
  },
  {
    method: 'GET',
    url: '/conversations/:id/messages',
    access: 'member',
    summary: 'A page of history, newest first: the latest, or before, after or around a seq',
    params: idParams,
    query: pageQuery.extend({ before: place, after: place, around: place }),
    response: pageOf(message),
    handle: (ctx, { user, params, query }) => pageHistory(ctx, user.id, params.id, query),
  },
  {
    ...oneMessage,
    method: 'DELETE',
    url: '/conversations/:id/messages/:seq',
    summary: 'Unsend my message, within 24 hours',
    handle: (ctx, { user, params }) => unsend(ctx, user.id, params),
  },
  {
    ...oneMessage,
    method: 'PUT',
    url: '/conversations/:id/messages/:seq/reaction',
    summary: 'React to a message, replacing my earlier reaction',
    body: reactionSchema,
    handle: (ctx, { user, params, body }) => react(ctx, user.id, params, body.emoji),
  },
  {
    ...oneMessage,
    method: 'DELETE',
    url: '/conversations/:id/messages/:seq/reaction',
    summary: 'Take my reaction away',
    handle: (ctx, { user, params }) => react(ctx, user.id, params),
  },
  {
    method: 'GET',
    url: '/chat/search',
    access: 'member',
    summary: 'Find text in one of my conversations, or in all of them',
    query: pageQuery.extend({ q: searchText, conversationId: id.optional() }),
    response: pageOf(z.object({ message, member: publicMember.nullable() })),
    handle: (ctx, { user, query }) => searchMessages(ctx, user.id, query),
  },
];
