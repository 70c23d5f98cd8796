import { z } from 'zod';
import { clockTime, plainDate, text, wholeNumber } from './fields.js';
import { SLOT_MINUTES } from './hours.js';

export const ADDRESS_LENGTH = { max: 200 };

const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
const holdsASlot = ({ open, close }) => minutesOf(close) - minutesOf(open) >= SLOT_MINUTES;
const isDistinct = (values) => new Set(values).size === values.length;

// Tap-to-call would dial an extension's digits as part of the number.
const phone = text({ max: 30 })
  .transform((typed) => typed.normalize('NFKC'))
  .pipe(z.string().regex(/^(\(?\+?([ ()-]*\d){7,15})?$/, 'centrePhone'));

const hours = z
  .array(z.object({ weekday: z.int().min(0).max(6), open: clockTime, close: clockTime }))
  .refine((days) => isDistinct(days.map(({ weekday }) => weekday)))
  .refine((days) => days.every(holdsASlot), `hoursTooShort:${SLOT_MINUTES}`);

const splitNames = (typed) =>
  typeof typed === 'string' ? typed.split(/[,，、]/).filter((name) => name.trim()) : typed;

const rooms = z.preprocess(
  splitNames,
  z
    .array(text({ min: 1, max: 40 }))
    .min(1, 'required')
    .max(20)
    .refine(isDistinct, 'repeatedRoom'),
);

export const centreSchema = z.object({
  phone,
  address: text(ADDRESS_LENGTH),
  hours,
  closedDates: z
    .array(plainDate)
    .max(366)
    .transform((dates) => [...new Set(dates)].sort()),
  rooms,
  slotCapacity: wholeNumber({ min: 1, max: 50 }),
});
