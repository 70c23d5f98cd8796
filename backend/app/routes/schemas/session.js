import { z } from 'zod';
import { ROLES } from '#rules/vocabulary.js';

export const session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), role: z.enum(ROLES) }),
});
