import { z } from 'zod';
import { postSchema, TICKET_STATES, ticketSchema } from '#rules/support.js';
import { STATUSES } from '#rules/vocabulary.js';
import { pageTicketQueue, pageTicketsOf } from '../models/tickets.js';
import {
  closeTicket,
  openTicket,
  readOwnTicket,
  readTicketAsAgent,
  replyAsAgent,
  replyAsMember,
} from '../services/tickets.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';

const summary = z.object({
  id: z.string(),
  userId: z.string(),
  subject: z.string(),
  state: z.enum(TICKET_STATES),
  since: z.date(),
  createdAt: z.date(),
});

const ticket = summary.extend({
  body: z.string(),
  screenshotUrl: z.string().nullable(),
  messages: z.array(
    z.object({ from: z.enum(['member', 'agent']), text: z.string(), at: z.date() }),
  ),
});

const member = z.object({
  nickname: z.string().nullable(),
  memberNo: z.string(),
  status: z.enum(STATUSES),
});

const ticketForAgent = ticket.extend({ member });

export default [
  {
    method: 'GET',
    url: '/tickets',
    access: 'customer',
    summary: 'My tickets, the latest to change first',
    query: pageQuery,
    response: pageOf(summary),
    handle: (ctx, { user, query }) => pageTicketsOf(ctx, user.id, query),
  },
  {
    method: 'POST',
    url: '/tickets',
    access: 'customer',
    summary: 'Write to customer service',
    body: ticketSchema,
    response: ticket,
    status: 201,
    handle: (ctx, { user, body }) => openTicket(ctx, user.id, body),
  },
  {
    method: 'GET',
    url: '/tickets/:id',
    access: 'customer',
    summary: 'One of my tickets, with its thread',
    params: idParams,
    response: ticket,
    handle: (ctx, { user, params }) => readOwnTicket(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    url: '/tickets/:id/messages',
    access: 'customer',
    summary: 'Reply, which reopens the ticket',
    params: idParams,
    body: postSchema,
    response: ticket,
    status: 201,
    handle: (ctx, { user, params, body }) => replyAsMember(ctx, user.id, params.id, body.text),
  },
  {
    method: 'GET',
    url: '/staff/tickets',
    access: 'support',
    summary: 'Open tickets, longest waiting first, or those in another state',
    query: pageQuery.extend({ state: z.enum(TICKET_STATES).default('open') }),
    response: pageOf(summary.extend({ member })),
    handle: (ctx, { query }) => pageTicketQueue(ctx, query),
  },
  {
    method: 'GET',
    url: '/staff/tickets/:id',
    access: 'support',
    summary: 'One ticket, with its thread',
    params: idParams,
    response: ticketForAgent,
    handle: (ctx, { user, params }) => readTicketAsAgent(ctx, user, params.id),
  },
  {
    method: 'POST',
    url: '/staff/tickets/:id/messages',
    access: 'support',
    summary: 'Reply, which marks the ticket answered and notifies the member',
    params: idParams,
    body: postSchema,
    response: ticketForAgent,
    status: 201,
    handle: (ctx, { user, params, body }) => replyAsAgent(ctx, user, params.id, body.text),
  },
  {
    method: 'POST',
    url: '/staff/tickets/:id/close',
    access: 'support',
    summary: 'Close a ticket',
    params: idParams,
    response: ticketForAgent,
    handle: (ctx, { user, params }) => closeTicket(ctx, user, params.id),
  },
];
