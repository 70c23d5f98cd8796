import { z } from 'zod';
import { chatReportSchema, contactReportSchema } from '#rules/chat.js';
import { pageContacts } from '../models/chat/contacts.js';
import { reportContact, reportConversation } from '../services/chat/reports.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { filedReport } from './schemas/reports.js';

const filing = {
  method: 'POST',
  access: 'member',
  params: idParams,
  response: filedReport,
  status: 201,
};

export default [
  {
    ...filing,
    url: '/conversations/:id/reports',
    summary: 'Report the other member with the messages I choose, and perhaps block them',
    body: chatReportSchema,
    handle: (ctx, { user, params, body }) => reportConversation(ctx, user.id, params.id, body),
  },
  {
    method: 'GET',
    url: '/chat/contacts',
    access: 'member',
    summary: 'Everyone I have chatted with or met in the last 90 days, hidden or not',
    query: pageQuery,
    response: pageOf(
      z.object({ memberId: z.string(), nickname: z.string().nullable(), at: z.date() }),
    ),
    handle: (ctx, { user, query }) => pageContacts(ctx, user.id, query),
  },
  {
    ...filing,
    url: '/chat/contacts/:id/reports',
    summary: "Report one of those members, with our chat's recent messages",
    body: contactReportSchema,
    handle: (ctx, { user, params, body }) => reportContact(ctx, user.id, params.id, body),
  },
];
