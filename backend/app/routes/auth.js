import { z } from 'zod';
import { signInSchema, signUpSchema } from '#rules/account.js';
import { signIn, signUp } from '../services/accounts.js';
import { endSession, refreshSession } from '../services/sessions.js';
import { session } from './schemas/session.js';

export default [
  {
    method: 'POST',
    url: '/auth/register',
    access: 'anyone',
    summary: 'Sign up with a phone number or e-mail',
    body: signUpSchema,
    response: session,
    status: 201,
    handle: (ctx, { body, ip }) => signUp(ctx, body, ip),
  },
  {
    method: 'POST',
    url: '/auth/login',
    access: 'anyone',
    summary: 'Sign in',
    body: signInSchema,
    response: session,
    handle: (ctx, { body }) => signIn(ctx, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    access: 'anyone',
    summary: 'Trade a refresh token for a new pair',
    body: z.object({ refreshToken: z.string().max(200) }),
    response: session,
    handle: (ctx, { body }) => refreshSession(ctx, body.refreshToken),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    access: 'account',
    summary: 'Sign this device out',
    handle: (ctx, { user }) => endSession(ctx, user),
  },
];
