import { z } from 'zod';
import { instant, plainDate, text } from './fields.js';
import { openingOn, SLOT_MINUTES, startsOn } from './hours.js';
import { MINUTE, shiftDate, taiwanDate } from './time.js';
import { CENTRE_IDS, GENDERS } from './vocabulary.js';

export const BOOKING_STATES = ['requested', 'confirmed', 'completed', 'noShow', 'cancelled'];
const ACTIVE_STATES = ['requested', 'confirmed'];
export const BOOKING_VIEWS = ['day', 'unconfirmed', 'overdue'];
export const DOCUMENTS = ['idCard', 'householdTranscript'];
export const BOOKING_DAYS = 60;
export const STAFF_NOTE_LENGTH = { max: 500 };

export const isActive = (booking) => ACTIVE_STATES.includes(booking.state);

/** Its day has passed, and nobody recorded what happened. */
export const isOverdue = (booking, now) =>
  isActive(booking) && taiwanDate(booking.slotStart) < taiwanDate(now);

export const lastBookableDate = (now) => shiftDate(taiwanDate(now), BOOKING_DAYS);

/** The first day with a time still ahead; today, if the centre has none to offer. */
export function firstBookableDate(centre, now) {
  const dates = Array.from({ length: BOOKING_DAYS + 1 }, (_, days) =>
    shiftDate(taiwanDate(now), days),
  );
  return dates.find((date) => startsOn(centre, date).at(-1) > now) ?? dates[0];
}

export const isSlot = (centre, slotStart) =>
  startsOn(centre, taiwanDate(slotStart)).some((start) => +start === +slotStart);

/** Why that time cannot be booked however many places are left, or null. */
export function slotRefusal(centre, slotStart, now) {
  if (slotStart <= now) return 'slotPassed';
  if (taiwanDate(slotStart) > lastBookableDate(now)) return 'slotTooFar';
  if (!openingOn(centre, taiwanDate(slotStart))) return 'slotOnClosedDay';
  return isSlot(centre, slotStart) ? null : 'notASlot';
}

/** The slot under way, or today's nearest for someone early or late. A closed day has none. */
export function walkInSlot(centre, now) {
  const starts = startsOn(centre, taiwanDate(now));
  return starts.find((start) => now - start < SLOT_MINUTES * MINUTE) ?? starts.at(-1);
}

export const walkInSchema = z.object({ centreId: z.enum(CENTRE_IDS) });
export const bookingSchema = walkInSchema.extend({ slotStart: instant });
export const staffNoteSchema = z.object({ staffNote: text(STAFF_NOTE_LENGTH).default('') });

/** `checked` is what the record said when staff compared it with the document. */
export const verifySchema = z.object({
  document: z.enum(DOCUMENTS),
  checked: z.object({ gender: z.enum(GENDERS), birthDate: plainDate }).optional(),
});
