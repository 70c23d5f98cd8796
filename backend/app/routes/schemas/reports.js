import { z } from 'zod';
import { REPORT_STATES } from '#rules/moderation.js';

/** All that a reporter learns. */
export const filedReport = z.object({ id: z.string(), state: z.enum(REPORT_STATES) });
