import { z } from 'zod';
import { id } from '#rules/fields.js';
import { PAGE_ROWS } from '#rules/limits.js';
import { countUnread, pageNotifications } from '../models/notifications.js';
import { readNotifications } from '../services/notifications.js';
import { pageOf, pageQuery } from './schemas/common.js';

const notification = z.object({
  id: z.string(),
  kind: z.string(),
  params: z.record(z.string(), z.unknown()),
  memberId: z.string().nullable(),
  nickname: z.string().nullable(),
  read: z.boolean(),
  createdAt: z.date(),
});

export default [
  {
    method: 'GET',
    url: '/notifications',
    access: 'account',
    summary: 'My notifications, newest first',
    query: pageQuery,
    response: pageOf(notification),
    handle: (ctx, { user, query }) => pageNotifications(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/notifications/unread',
    access: 'account',
    summary: 'How many of my notifications are unread',
    response: z.object({ unread: z.int() }),
    handle: (ctx, { user }) => countUnread(ctx, user.id),
  },
  {
    method: 'POST',
    url: '/notifications/read',
    access: 'account',
    summary: 'Mark these notifications read, or all of them',
    body: z.object({ ids: z.array(id).max(PAGE_ROWS).optional() }),
    handle: (ctx, { user, body }) => readNotifications(ctx, user.id, body.ids),
  },
];
