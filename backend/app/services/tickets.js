// Every change to a ticket holds its member's lock, so its state follows its last message.
import { randomUUID } from 'node:crypto';
import { found } from '../errors.js';
import { audit, auditReading } from '../models/audit.js';
import {
  deleteTicketsOf,
  findTicket,
  insertTicket,
  insertTicketMessage,
  messagesIn,
  moveTicket,
  ticketsOf,
} from '../models/tickets.js';
import { lockUser } from '../models/users.js';
import { publishChange } from '../realtime/publish.js';
import { notify } from './notifications.js';
import { photoUrl } from './photoAddresses.js';
import { attachPhotos } from './photos.js';
import { admitPost } from './posting.js';
import { inTransaction } from './transaction.js';

const ticketsChanged = (ctx, userId) => publishChange(ctx, ['staff', 'agent', userId], ['Tickets']);

async function withThreads(ctx, tickets) {
  const messages = await messagesIn(
    ctx,
    tickets.map(({ id }) => id),
  );
  return tickets.map(({ screenshot, ...ticket }) => ({
    ...ticket,
    screenshotUrl: screenshot && photoUrl(ctx, screenshot),
    messages: messages
      .filter(({ ticketId }) => ticketId === ticket.id)
      .map(({ from, text, at }) => ({ from, text, at })),
  }));
}

async function readTicket(ctx, id) {
  const [ticket] = await withThreads(ctx, [found(await findTicket(ctx, id))]);
  return ticket;
}

export async function readOwnTicket(ctx, userId, id) {
  const ticket = await readTicket(ctx, id);
  return found(ticket.userId === userId && ticket);
}

export function openTicket(outer, userId, { screenshotUrl, ...words }) {
  return inTransaction(outer, async (ctx) => {
    await admitPost(ctx, userId);
    const id = randomUUID();
    const [screenshot] = await attachPhotos(ctx, {
      ownerId: userId,
      urls: screenshotUrl ? [screenshotUrl] : [],
      holder: `ticket:${id}`,
      field: 'screenshotUrl',
    });
    await insertTicket(ctx, { ...words, id, userId, screenshot });
    await ticketsChanged(ctx, userId);
    return readTicket(ctx, id);
  });
}

export function replyAsMember(outer, userId, id, text) {
  return inTransaction(outer, async (ctx) => {
    await admitPost(ctx, userId);
    found((await findTicket(ctx, id))?.userId === userId);
    await insertTicketMessage(ctx, { ticketId: id, from: 'member', text });
    await moveTicket(ctx, id, 'open');
    await ticketsChanged(ctx, userId);
    return readTicket(ctx, id);
  });
}

export async function readTicketAsAgent(ctx, agent, id) {
  const ticket = await readTicket(ctx, id);
  await auditReading(ctx, agent, 'ticketRead', { memberId: ticket.userId, ticketId: id });
  return ticket;
}

async function moveAsAgent(ctx, agent, id, { state, action }) {
  const { userId } = found(await findTicket(ctx, id));
  found((await lockUser(ctx, userId)).status !== 'deleted');
  await moveTicket(ctx, id, state);
  await audit(ctx, agent, action, { memberId: userId, ticketId: id });
  await ticketsChanged(ctx, userId);
  return userId;
}

export function replyAsAgent(outer, agent, id, text) {
  return inTransaction(outer, async (ctx) => {
    const userId = await moveAsAgent(ctx, agent, id, {
      state: 'answered',
      action: 'ticketAnswered',
    });
    await insertTicketMessage(ctx, { ticketId: id, from: 'agent', text });
    await notify(ctx, { userId, kind: 'ticketAnswered', params: { ticketId: id } });
    return readTicket(ctx, id);
  });
}

export function closeTicket(outer, agent, id) {
  return inTransaction(outer, async (ctx) => {
    await moveAsAgent(ctx, agent, id, { state: 'closed', action: 'ticketClosed' });
    return readTicket(ctx, id);
  });
}

/** Their screenshots go with the member's other photos. */
export async function forgetTickets(ctx, userId) {
  await deleteTicketsOf(ctx, userId);
  await ticketsChanged(ctx, userId);
}

export async function exportTickets(ctx, userId) {
  const tickets = await withThreads(ctx, await ticketsOf(ctx, userId));
  return { tickets: tickets.map(({ member, ...ticket }) => ticket) };
}
