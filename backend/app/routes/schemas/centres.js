import { z } from 'zod';
import { BOOKING_STATES } from '#rules/booking.js';
import { CENTRE_IDS, CITIES } from '#rules/vocabulary.js';

export const centre = z.object({
  id: z.enum(CENTRE_IDS),
  city: z.enum(CITIES),
  phone: z.string(),
  address: z.string(),
  hours: z.array(z.object({ weekday: z.int(), open: z.string(), close: z.string() })),
  closedDates: z.array(z.string()),
  rooms: z.array(z.string()),
  slotCapacity: z.int(),
});

export const centreParams = z.object({ id: z.enum(CENTRE_IDS) });

export const ownBooking = z.object({
  id: z.string(),
  userId: z.string(),
  centreId: z.enum(CENTRE_IDS),
  slotStart: z.date(),
  state: z.enum(BOOKING_STATES),
  outcome: z.enum(['verified', 'rejected']).nullable(),
  cancelledBy: z.enum(['member', 'centre']).nullable(),
});

export const deskBooking = ownBooking.extend({ walkIn: z.boolean(), staffNote: z.string() });
