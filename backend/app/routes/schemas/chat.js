import { z } from 'zod';
import { CAUTIONS, MESSAGE_KINDS, REACTIONS } from '#rules/chat.js';
import { publicMember } from './members.js';

const quote = z.object({
  seq: z.int(),
  senderId: z.string(),
  kind: z.enum(MESSAGE_KINDS),
  text: z.string().nullable(),
});

export const message = z.object({
  id: z.string(),
  conversationId: z.string(),
  ...quote.shape,
  revision: z.int(),
  clientId: z.string().nullable(),
  photoUrl: z.string().nullable(),
  photoSize: z.object({ width: z.int(), height: z.int() }).nullable(),
  blurred: z.boolean(),
  replyTo: quote.nullable(),
  reactions: z.array(z.object({ memberId: z.string(), emoji: z.enum(REACTIONS) })),
  sentAt: z.date(),
  state: z.enum(['sent', 'read']),
  caution: z.enum(CAUTIONS).nullable(),
});

export const conversation = z.object({
  id: z.string(),
  memberId: z.string(),
  member: publicMember.nullable(),
  lastMessage: message.nullable(),
  lastSeq: z.int(),
  revision: z.int(),
  activeAt: z.date(),
  readSeq: z.int(),
  peerReadSeq: z.int(),
  unread: z.int(),
  request: z.enum(['incoming', 'outgoing']).nullable(),
  messagesLeft: z.int().nullable(),
  caution: z.enum(CAUTIONS).nullable().describe('The first in an incoming request'),
  following: z.boolean(),
  followsMe: z.boolean(),
  friend: z.boolean(),
  favourite: z.boolean(),
  muted: z.boolean(),
  archived: z.boolean(),
});

export const caughtUp = z.object({
  conversation,
  messages: z.array(message),
  replace: z.boolean(),
});
