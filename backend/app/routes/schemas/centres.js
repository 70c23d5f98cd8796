import { z } from 'zod';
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
