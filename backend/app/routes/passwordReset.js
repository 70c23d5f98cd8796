import { z } from 'zod';
import { passwordResetSchema } from '#rules/account.js';
import { issueResetCode, resetPassword } from '../services/passwordReset.js';
import { idParams } from './schemas/common.js';
import { session } from './schemas/session.js';

export default [
  {
    method: 'POST',
    url: '/staff/members/:id/reset-code',
    access: 'staff',
    summary: 'Issue a one-use password reset code, with the registered login to pass it on to',
    params: idParams,
    response: z.object({ code: z.string(), login: z.string(), expiresAt: z.date() }),
    status: 201,
    handle: (ctx, { user, params }) => issueResetCode(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/auth/reset',
    access: 'anyone',
    summary: 'Set a new password with a reset code, and sign every other device out',
    body: passwordResetSchema,
    response: session,
    handle: (ctx, { body }) => resetPassword(ctx, body),
  },
];
