import { z } from 'zod';
import { text } from './fields.js';

export const TICKET_STATES = ['open', 'answered', 'closed'];
export const SUBJECT_LENGTH = { min: 1, max: 80 };
export const POST_LENGTH = { min: 1, max: 2000 };
export const POSTS_A_DAY = 50;

export const ticketSchema = z.object({
  subject: text(SUBJECT_LENGTH),
  body: text(POST_LENGTH),
  screenshotUrl: z.string().nullable().default(null),
});

/** One entry in a ticket's or a perk's thread, from either side. */
export const postSchema = z.object({ text: text(POST_LENGTH) });
