import { z } from 'zod';
import { setOf, text } from './fields.js';
import { taiwanDate, taiwanTime, WEEK, weekdayOf } from './time.js';
import { CENTRE_IDS } from './vocabulary.js';

export const REQUEST_STATES = ['open', 'arranging', 'closed'];
export const REQUEST_STAGES = ['received', 'searching', 'invited', 'meeting', 'closed'];
export const STAFF_CLOSING_REASONS = ['matched', 'memberAsked', 'noCandidates', 'unreachable'];
export const CLOSING_REASONS = [...STAFF_CLOSING_REASONS, 'withdrawn', 'ineligible'];

export const REQUEST_NOTES_LENGTH = { max: 1000 };
export const FILE_NOTE_LENGTH = { min: 1, max: 2000 };
export const CANDIDATES_A_REQUEST = 30;

/** Most pressing first. The last two need nothing from the matchmaker yet. */
export const QUEUE_TASKS = [
  'displaced',
  'anotherTime',
  'aboutToLapse',
  'outcomeDue',
  'new',
  'needsPartner',
  'awaitingAnswers',
  'booked',
];
export const QUEUE_COUNT_CAP = 200;

export const PERIODS = ['morning', 'afternoon', 'evening'];

/** A cell of the weekly grid, such as `6-afternoon` for Saturday from 12:00 to 18:00. */
export const cellOf = (weekday, period) => `${weekday}-${period}`;
export const CELLS = WEEK.flatMap((weekday) => PERIODS.map((period) => cellOf(weekday, period)));

export function cellAt(instant) {
  const time = taiwanTime(instant);
  const period = time < '12:00' ? 'morning' : time < '18:00' ? 'afternoon' : 'evening';
  return cellOf(weekdayOf(taiwanDate(instant)), period);
}

/** An empty grid means any time. */
export const isFreeAt = (availability, instant) =>
  availability.length === 0 || availability.includes(cellAt(instant));

export const matchRequestSchema = z.object({
  centreId: z.enum(CENTRE_IDS),
  notes: text(REQUEST_NOTES_LENGTH).default(''),
  availability: setOf(CELLS).default([]),
});

export const closingSchema = z.object({ reason: z.enum(STAFF_CLOSING_REASONS) });
export const fileNoteSchema = z.object({ text: text(FILE_NOTE_LENGTH) });

/** Where the member's timeline stands, given the states of the request's live introductions. */
export function stageOf(request, liveStates) {
  if (request.state === 'closed') return 'closed';
  if (liveStates.includes('accepted')) return 'meeting';
  if (liveStates.includes('proposed')) return 'invited';
  return request.ownerId ? 'searching' : 'received';
}
