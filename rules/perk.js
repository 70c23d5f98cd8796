import { z } from 'zod';
import { plainDate, text } from './fields.js';
import { taiwanDate } from './time.js';

export const PERK_LENGTHS = {
  vendorName: { min: 1, max: 60 },
  title: { min: 1, max: 80 },
  body: { min: 1, max: 5000 },
};

export const perkSchema = z.object({
  vendorName: text(PERK_LENGTHS.vendorName),
  title: text(PERK_LENGTHS.title),
  body: text(PERK_LENGTHS.body),
  validUntil: plainDate,
  published: z.boolean().default(true),
});

/** A perk is good through the whole of its last day. */
export const hasExpired = (perk, now) => perk.validUntil < taiwanDate(now);
