import { z } from 'zod';
import { instant, text, wholeNumber } from './fields.js';
import { earlier, HOUR, taiwanDate } from './time.js';
import { GENDERS } from './vocabulary.js';

export const EVENT_STATES = ['draft', 'open', 'full', 'closed', 'cancelled'];
export const REGISTRATION_STATES = ['registered', 'cancelled', 'attended'];
export const EVENT_LENGTHS = {
  title: { min: 1, max: 80 },
  theme: { max: 20 },
  venue: { min: 1, max: 120 },
  description: { min: 1, max: 5000 },
};

const capacity = wholeNumber({ min: 0, max: 1000 });

export const eventSchema = z
  .object({
    title: text(EVENT_LENGTHS.title),
    description: text(EVENT_LENGTHS.description),
    theme: text(EVENT_LENGTHS.theme).default(''),
    indoor: z.boolean(),
    venue: text(EVENT_LENGTHS.venue),
    startAt: instant,
    endAt: instant,
    feeTwd: wholeNumber({ min: 0, max: 1_000_000 }),
    capacityMale: capacity,
    capacityFemale: capacity,
    verifiedOnly: z.boolean().default(false),
    // Full is worked out from the seats, so an event that was read as full is saved as open.
    state: z
      .enum(EVENT_STATES)
      .default('draft')
      .transform((state) => (state === 'full' ? 'open' : state)),
  })
  .refine(({ startAt, endAt }) => !(endAt <= startAt), {
    path: ['endAt'],
    error: 'endsBeforeStart',
  })
  .refine(({ capacityMale, capacityFemale }) => capacityMale !== 0 || capacityFemale !== 0, {
    path: ['capacityFemale'],
    error: 'noSeats',
  });

export const CAPACITY_OF = { male: 'capacityMale', female: 'capacityFemale' };

/** `event.taken` is { male, female }. */
export const seatsLeft = (event, gender) => event[CAPACITY_OF[gender]] - event.taken[gender];

export const shownState = (event) =>
  event.state === 'open' && GENDERS.every((gender) => seatsLeft(event, gender) <= 0)
    ? 'full'
    : event.state;

export const hasStarted = (event, now) => now >= new Date(event.startAt);

/** The code of what stops this member from registering, or null. */
export function registrationObstacle(event, { gender, verified }, now) {
  if (event.state === 'cancelled') return 'eventCancelled';
  if (hasStarted(event, now)) return 'eventStarted';
  if (event.state === 'closed') return 'eventClosed';
  if (seatsLeft(event, gender) <= 0) return 'quotaFull';
  if (event.verifiedOnly && !verified) return 'eventVerifiedOnly';
  return null;
}

export const cancelDeadline = (event) => earlier(event.startAt, 24 * HOUR);
export const mayCancel = (event, now) => now <= cancelDeadline(event);

/** From the day itself, since people check in before the start. */
export const takesAttendance = (event, now) => taiwanDate(now) >= taiwanDate(event.startAt);
