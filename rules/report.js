import { z } from 'zod';
import { text } from './fields.js';

export const REPORT_REASONS = [
  'scam',
  'harassment',
  'fakeProfile',
  'notSingle',
  'inappropriate',
  'safety',
  'other',
];
export const REPORT_DETAILS_LENGTH = { max: 1000 };

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  details: text(REPORT_DETAILS_LENGTH).default(''),
});
