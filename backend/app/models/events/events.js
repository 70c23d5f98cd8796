import { and, eq, getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import { fetchPage } from '../paging.js';
import { first } from '../sql.js';
import { events, registrations } from '../tables/events.js';

// Counted, not stored, so it cannot drift. The capacity bounds the cost.
const taken = sql`(
  select json_build_object(
    'male', count(*) filter (where seat.gender = 'male'),
    'female', count(*) filter (where seat.gender = 'female'))
  from registrations seat where seat.event_id = events.id and seat.state <> 'cancelled')`;

const eventColumns = { ...getTableColumns(events), taken };
export const byStart = { by: [events.startAt, events.id], keyOf: (row) => [row.startAt, row.id] };

/** Events, each with this member's registration or null. */
export const selectForMember = ({ db }, userId) =>
  db
    .select({ ...eventColumns, registration: registrations })
    .from(events)
    .leftJoin(
      registrations,
      and(eq(registrations.eventId, events.id), eq(registrations.userId, userId)),
    );

export const findEventFor = (ctx, userId, id) =>
  first(selectForMember(ctx, userId).where(eq(events.id, id)));

export const findEvent = ({ db }, id) =>
  first(db.select(eventColumns).from(events).where(eq(events.id, id)));

/**
 * Whatever takes a seat or changes the event holds this lock. The seats are counted by a second
 * statement, because the one that waited for the lock cannot see the seats taken meanwhile.
 */
export async function lockEvent(ctx, id) {
  await ctx.db.select({ id: events.id }).from(events).where(eq(events.id, id)).for('no key update');
  return findEvent(ctx, id);
}

export function pageUpcomingEvents(ctx, userId, present, page) {
  const where = and(gt(events.startAt, ctx.clock.now()), inArray(events.state, ['open', 'closed']));
  return fetchPage(
    selectForMember(ctx, userId),
    { ...byStart, where, ascending: true, present },
    page,
  );
}

export const pageAllEvents = ({ db }, present, page) =>
  fetchPage(db.select(eventColumns).from(events), { ...byStart, present }, page);

export const insertEvent = ({ db }, values) => first(db.insert(events).values(values).returning());

export const updateEvent = ({ db }, id, values) =>
  first(db.update(events).set(values).where(eq(events.id, id)).returning());
