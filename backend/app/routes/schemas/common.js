import { z } from 'zod';
import { id, wholeNumber } from '#rules/fields.js';
import { PAGE_ROWS } from '#rules/limits.js';

export const idParams = z.object({ id });

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: wholeNumber({ min: 1, max: PAGE_ROWS }).default(20),
});

export const pageOf = (item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() });
