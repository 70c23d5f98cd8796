import { z } from 'zod';
import { BOXES, conversationSettingsSchema, searchText } from '#rules/chat.js';
import { id } from '#rules/fields.js';
import {
  acceptRequest,
  dismissRequest,
  saveConversationSettings,
  startConversation,
} from '../services/chat/conversations.js';
import { lookUpChat } from '../services/chat/history.js';
import { countUnread, listConversations, listFriends } from '../services/chat/lists.js';
import { caughtUp, conversation } from './schemas/chat.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publicMember } from './schemas/members.js';

export default [
  {
    method: 'GET',
    url: '/conversations',
    access: 'member',
    summary: 'My chats, requests, archived chats, those that count on the tab, or all',
    query: pageQuery.extend({
      box: z.enum(BOXES).default('chats'),
      nickname: searchText.optional(),
    }),
    response: pageOf(conversation),
    handle: (ctx, { user, query }) => listConversations(ctx, user.id, query),
  },
  {
    method: 'POST',
    url: '/conversations',
    access: 'member',
    summary: 'Start the conversation with a member, or get the one we have',
    body: z.object({ memberId: id }),
    response: conversation,
    status: 201,
    handle: (ctx, { user, body }) => startConversation(ctx, user, body.memberId),
  },
  {
    method: 'GET',
    url: '/members/:id/conversation',
    access: 'member',
    summary: 'Whether I have a conversation with a member, and how many new ones I may start',
    params: idParams,
    response: z.object({
      member: publicMember,
      conversationId: z.string().nullable(),
      opening: caughtUp.nullable(),
      newChatsLeft: z.int(),
      newChatsLimit: z.int(),
    }),
    handle: (ctx, { user, params }) => lookUpChat(ctx, user, params.id),
  },
  {
    method: 'PATCH',
    url: '/conversations/:id',
    access: 'member',
    summary: 'Mute or archive a conversation, undo either, or take back a dismissal',
    params: idParams,
    body: conversationSettingsSchema,
    handle: (ctx, { user, params, body }) =>
      saveConversationSettings(ctx, user.id, params.id, body),
  },
  {
    method: 'POST',
    url: '/conversations/:id/accept',
    access: 'member',
    summary: "Accept a stranger's request",
    params: idParams,
    handle: (ctx, { user, params }) => acceptRequest(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    url: '/conversations/:id/dismiss',
    access: 'member',
    summary: "Dismiss a stranger's request without telling them",
    params: idParams,
    handle: (ctx, { user, params }) => dismissRequest(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    url: '/chat/unread',
    access: 'member',
    summary: 'The count on the Chats tab',
    response: z.object({ chats: z.int(), requests: z.int(), total: z.int() }),
    handle: (ctx, { user }) => countUnread(ctx, user.id),
  },
  {
    method: 'GET',
    url: '/friends',
    access: 'member',
    summary: 'Members who follow me back, favourites first',
    query: pageQuery,
    response: pageOf(
      z.object({
        member: publicMember,
        favourite: z.boolean(),
        conversationId: z.string().nullable(),
      }),
    ),
    handle: (ctx, { user, query }) => listFriends(ctx, user.id, query),
  },
];
