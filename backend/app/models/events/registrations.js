import { and, eq, getTableColumns, gt, isNotNull, ne, not } from 'drizzle-orm';
import { fetchPage } from '../paging.js';
import { prepared } from '../prepared.js';
import { first } from '../sql.js';
import { users } from '../tables/accounts.js';
import { events, registrations } from '../tables/events.js';
import { profiles } from '../tables/profiles.js';
import { byStart, selectForMember } from './events.js';

const holdsSeat = ne(registrations.state, 'cancelled');

export const findRegistration = ({ db }, id) =>
  first(db.select().from(registrations).where(eq(registrations.id, id)));

export function takeSeat({ db, clock }, { eventId, userId, gender }) {
  const seat = { gender, state: 'registered', createdAt: clock.now() };
  return first(
    db
      .insert(registrations)
      .values({ ...seat, eventId, userId })
      .onConflictDoUpdate({ target: [registrations.userId, registrations.eventId], set: seat })
      .returning(),
  );
}

export const updateRegistration = ({ db }, id, values) =>
  first(db.update(registrations).set(values).where(eq(registrations.id, id)).returning());

export const cancelRegistrationsFor = ({ db }, eventId) =>
  db
    .update(registrations)
    .set({ state: 'cancelled' })
    .where(and(eq(registrations.eventId, eventId), eq(registrations.state, 'registered')));

export const deleteRegistrationsOf = ({ db }, userId) =>
  db.delete(registrations).where(eq(registrations.userId, userId));

const seatsAfter = prepared(({ db }, userId, now) =>
  db
    .select({ ...getTableColumns(registrations), event: events })
    .from(registrations)
    .innerJoin(events, eq(events.id, registrations.eventId))
    .where(and(eq(registrations.userId, userId), holdsSeat, gt(events.startAt, now)))
    .orderBy(events.id),
);

/** The member's seats at events that have not started, in the order in which events are locked. */
export const futureSeatsOf = (ctx, userId) => seatsAfter(ctx, userId, ctx.clock.now());

export const eventsRegisteredBy = (ctx, userId) =>
  selectForMember(ctx, userId).where(isNotNull(registrations.id)).orderBy(events.startAt);

export function pageEventsRegisteredBy(ctx, userId, present, { box, ...page }) {
  const isUpcoming = and(holdsSeat, gt(events.endAt, ctx.clock.now()));
  const ascending = box === 'upcoming';
  const where = and(eq(registrations.userId, userId), ascending ? isUpcoming : not(isUpcoming));
  return fetchPage(selectForMember(ctx, userId), { ...byStart, where, ascending, present }, page);
}

const selectRegistrants = ({ db }) =>
  db
    .select({
      ...getTableColumns(registrations),
      nickname: profiles.nickname,
      memberNo: users.memberNo,
      verified: eq(profiles.verification, 'verified'),
    })
    .from(registrations)
    .innerJoin(users, eq(users.id, registrations.userId))
    .innerJoin(profiles, eq(profiles.userId, registrations.userId));

const seatedAt = (eventId) => and(eq(registrations.eventId, eventId), holdsSeat);

export const registrantsOf = (ctx, eventId) => selectRegistrants(ctx).where(seatedAt(eventId));

export const pageRegistrants = (ctx, eventId, page) =>
  fetchPage(
    selectRegistrants(ctx),
    {
      where: seatedAt(eventId),
      by: [users.memberNo],
      keyOf: (row) => [row.memberNo],
      ascending: true,
    },
    page,
  );
