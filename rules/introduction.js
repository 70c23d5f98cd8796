// What an introduction is made of. How it changes is in introductionMachine.js.
import { z } from 'zod';
import { id, instant, text, wholeNumber } from './fields.js';
import { HOUR } from './time.js';
import { CENTRE_IDS } from './vocabulary.js';

export const INTRODUCTION_STATES = ['proposed', 'accepted', 'declined', 'held', 'cancelled'];
export const LIVE_STATES = ['proposed', 'accepted'];
/** These keep their room and their members' time. */
export const BOOKED_STATES = [...LIVE_STATES, 'held'];
export const ANSWERS = ['accept', 'decline', 'anotherTime'];
export const END_REASONS = [
  'declined',
  'lapsed',
  'memberCancelled',
  'staffCancelled',
  'noShow',
  'requestClosed',
  'blocked',
  'suspended',
  'badgeRevoked',
  'deleted',
];

export const MEETING_MINUTES = { min: 30, usual: 60, max: 180 };
export const TIDYING_MINUTES = 15;
export const TIME_TO_ANSWER = 72 * HOUR;
export const LAST_ANSWER_BEFORE = 2 * HOUR;
export const LAPSE_WARNING = 24 * HOUR;
export const DAYS_AHEAD = 180;

export const NOTE_LENGTH = { max: 500 };
export const REASON_LENGTH = { max: 500 };
export const COMMENTS_LENGTH = { max: 1000 };

export const isLive = ({ state }) => LIVE_STATES.includes(state);
export const sideOf = ({ sides }, userId) => sides.find((side) => side.userId === userId);
export const otherSideOf = ({ sides }, userId) => sides.find((side) => side.userId !== userId);

const version = wholeNumber({ min: 1, max: 1_000_000 });
const reason = text(REASON_LENGTH).default('');
const note = text(NOTE_LENGTH);
export const meetingMinutes = wholeNumber(MEETING_MINUTES);
const place = { centreId: z.enum(CENTRE_IDS), at: instant, room: text({ min: 1, max: 40 }) };

export const proposalSchema = z.object({
  requestId: id,
  partnerId: id,
  ...place,
  minutes: meetingMinutes.default(MEETING_MINUTES.usual),
  note: note.default(''),
});

export const moveSchema = z.object({ ...place, minutes: meetingMinutes, note, version }).partial();

export const reasonSchema = z.object({ reason });
export const answerSchema = z.object({ answer: z.enum(ANSWERS), version, reason });
export const askToMoveSchema = z.object({ version, reason });

export const feedbackSchema = z
  .object({
    tookPlace: z.boolean(),
    meetAgain: z.boolean().nullable().default(null),
    comments: text(COMMENTS_LENGTH).default(''),
    safetyConcern: z.boolean().default(false),
  })
  .refine(({ tookPlace, meetAgain }) => !tookPlace || meetAgain !== null, {
    path: ['meetAgain'],
    error: 'required',
  });
