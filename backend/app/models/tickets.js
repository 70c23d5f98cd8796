import { and, eq, getTableColumns, inArray, ne } from 'drizzle-orm';
import { fetchPage } from './paging.js';
import { first } from './sql.js';
import { users } from './tables/accounts.js';
import { profiles } from './tables/profiles.js';
import { ticketMessages, tickets } from './tables/tickets.js';

const bySince = { by: [tickets.since, tickets.id], keyOf: (row) => [row.since, row.id] };

// Someone who has not finished the wizard has no profile, and may still need help.
const select = ({ db }) =>
  db
    .select({
      ...getTableColumns(tickets),
      member: { memberNo: users.memberNo, status: users.status, nickname: profiles.nickname },
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.userId))
    .leftJoin(profiles, eq(profiles.userId, tickets.userId));

export const findTicket = (ctx, id) => first(select(ctx).where(eq(tickets.id, id)));

export const ticketsOf = (ctx, userId) =>
  select(ctx).where(eq(tickets.userId, userId)).orderBy(tickets.createdAt);

export const pageTicketsOf = (ctx, userId, page) =>
  fetchPage(select(ctx), { ...bySince, where: eq(tickets.userId, userId) }, page);

export const pageTicketQueue = (ctx, { state, ...page }) =>
  fetchPage(
    select(ctx),
    { ...bySince, where: eq(tickets.state, state), ascending: state === 'open' },
    page,
  );

export const insertTicket = ({ db, clock }, values) =>
  db
    .insert(tickets)
    .values({ ...values, state: 'open', since: clock.now(), createdAt: clock.now() });

/** A ticket already in that state keeps its place in the queue. */
export const moveTicket = ({ db, clock }, id, state) =>
  db
    .update(tickets)
    .set({ state, since: clock.now() })
    .where(and(eq(tickets.id, id), ne(tickets.state, state)));

export const insertTicketMessage = ({ db, clock }, values) =>
  db.insert(ticketMessages).values({ ...values, at: clock.now() });

export const messagesIn = ({ db }, ticketIds) =>
  db
    .select()
    .from(ticketMessages)
    .where(inArray(ticketMessages.ticketId, ticketIds))
    .orderBy(ticketMessages.position);

export const deleteTicketsOf = ({ db }, userId) =>
  db.delete(tickets).where(eq(tickets.userId, userId));
