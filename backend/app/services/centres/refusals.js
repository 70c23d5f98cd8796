import { BOOKING_DAYS } from '#rules/booking.js';
import { conflict } from '../../errors.js';

const MESSAGES = {
  slotPassed: 'That time has passed.',
  slotTooFar: `Visits can be booked up to ${BOOKING_DAYS} days ahead.`,
  slotOnClosedDay: 'The centre is closed that day.',
  notASlot: "That is not one of the centre's half-hour slots.",
  slotFull: 'That slot is full.',
  alreadyBooked: 'There is already an active booking. Cancel it first.',
  alreadyVerified: 'The member is already verified.',
  bookingEnded: 'That booking has already ended.',
  visitNotStarted: 'A visit cannot be a no-show before it starts.',
  memberNotPending: 'The member has no visit booked. Book a walk-in first.',
  memberNotVerified: 'The member has no badge to revoke.',
  memberCannotBook: 'Only an active member with a profile can have a visit.',
  detailsChanged: 'The gender or birth date has changed since it was checked.',
  visitsAffected: 'Booked visits fall outside these hours. Send cancelVisits to cancel them.',
};

export const refusal = (code, details) => conflict(code, MESSAGES[code], details);
