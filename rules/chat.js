import { z } from 'zod';
import { id, text, wholeNumber } from './fields.js';
import { PAGE_ROWS } from './limits.js';
import { reportSchema } from './report.js';
import { DAY } from './time.js';

export const MESSAGE_LENGTH = { min: 1, max: 1000 };
export const QUOTE_LENGTH = 80;
export const REQUEST_MESSAGES = 5;
export const NEW_CHATS_A_DAY = { unverified: 20, verified: 50 };
const UNSEND_WINDOW = DAY;
export const CONTACT_MEMORY = 90 * DAY;
export const REPORT_MESSAGES = 30;
export const CATCH_UP_CONVERSATIONS = 30;
export const UNREAD_CEILING = 999;

export const BOXES = ['chats', 'requests', 'archived', 'unread', 'all'];
export const MESSAGE_KINDS = ['text', 'photo', 'unsent'];
export const REACTIONS = ['❤️', '👍', '😂', '😮', '😢', '🙏'];
export const CAUTIONS = [
  'investment',
  'transfer',
  'deposit',
  'parcel',
  'loan',
  'credentials',
  'offPlatform',
];

export const canUnsend = (message, userId, now) =>
  message.senderId === userId &&
  message.kind !== 'unsent' &&
  now - new Date(message.sentAt) <= UNSEND_WINDOW;

const LARGEST_COUNT = 2 ** 31 - 1;
const count = z.int().min(0).max(LARGEST_COUNT);
const seq = count.min(1);
export const seqInAddress = wholeNumber({ min: 0, max: LARGEST_COUNT - PAGE_ROWS });

export const messageText = text(MESSAGE_LENGTH);

export const sendFrame = z
  .object({
    conversationId: id,
    clientId: id,
    text: messageText.nullish(),
    photoUrl: z.string().min(1).max(500).nullish(),
    replyToSeq: seq.nullish(),
  })
  .refine((frame) => !frame.text !== !frame.photoUrl, { path: ['text'], error: 'textOrPhoto' });

export const readFrame = z.object({ conversationId: id, seq: count });
export const typingFrame = z.object({ conversationId: id });

export const catchUpSchema = z.object({
  conversations: z.array(z.object({ id, revision: count.nullish() })).max(CATCH_UP_CONVERSATIONS),
});

export const conversationSettingsSchema = z.object({
  muted: z.boolean().optional(),
  archived: z.boolean().optional(),
  dismissed: z.literal(false).optional(),
});

export const reactionSchema = z.object({ emoji: z.enum(REACTIONS) });

export const searchText = text({ min: 1, max: 100 });

export const contactReportSchema = reportSchema.extend({ block: z.boolean().default(false) });
export const chatReportSchema = contactReportSchema.extend({
  seqs: z.array(seq).max(REPORT_MESSAGES, `tooLong:${REPORT_MESSAGES}`).default([]),
});
