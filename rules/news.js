import { z } from 'zod';
import { text } from './fields.js';

export const NEWS_LENGTHS = { title: { min: 1, max: 80 }, body: { min: 1, max: 5000 } };
export const CAROUSEL_SIZE = 5;

export const newsSchema = z.object({
  title: text(NEWS_LENGTHS.title),
  body: text(NEWS_LENGTHS.body),
  pictureUrl: z.string().nullable().default(null),
  published: z.boolean().default(true),
});
