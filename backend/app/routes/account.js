import { z } from 'zod';
import { passwordChangeSchema } from '#rules/account.js';
import { listCentres } from '../models/centres.js';
import { changePassword } from '../services/accounts.js';
import { exportData } from '../services/dataExport.js';
import { endSessions } from '../services/sessions.js';
import { self } from './schemas/members.js';

export default [
  {
    method: 'PUT',
    url: '/me/password',
    access: 'account',
    summary: 'Change my password, signing out every other device',
    body: passwordChangeSchema,
    handle: (ctx, { user, body }) => changePassword(ctx, user, body),
  },
  {
    method: 'DELETE',
    url: '/me/other-sessions',
    access: 'account',
    summary: 'Sign out of every other device',
    handle: (ctx, { user }) => endSessions(ctx, user.id, user.sessionId),
  },
  {
    method: 'GET',
    url: '/me/export',
    access: 'member',
    summary: 'Download my data',
    response: self.extend({ exportedAt: z.date(), activity: z.record(z.string(), z.unknown()) }),
    handle: (ctx, { user }) => exportData(ctx, user.id),
  },
  {
    method: 'GET',
    url: '/operator',
    access: 'anyone',
    summary: 'Who runs this service, and how to reach them without signing in',
    response: z.object({
      name: z.string().nullable(),
      contact: z.string().nullable(),
      centres: z.array(z.object({ id: z.string(), phone: z.string() })),
    }),
    handle: async (ctx) => ({ ...ctx.config.operator, centres: await listCentres(ctx) }),
  },
];
