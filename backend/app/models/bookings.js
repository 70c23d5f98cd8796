import { and, count, desc, eq, gt, gte, lt } from 'drizzle-orm';
import { DAY, later, taiwanDate, taiwanInstant } from '#rules/time.js';
import { recordColumns } from './memberRecords.js';
import { fetchPage } from './paging.js';
import { preparedRow } from './prepared.js';
import { first } from './sql.js';
import { users } from './tables/accounts.js';
import { bookingIsActive, bookings } from './tables/centres.js';
import { profiles } from './tables/profiles.js';

const { id, userId, centreId, slotStart, state, createdAt } = bookings;

const selectBookings = ({ db }) => db.select().from(bookings);

const onDate = (date) =>
  and(gte(slotStart, taiwanInstant(date)), lt(slotStart, later(taiwanInstant(date), DAY)));

export const insertBooking = ({ db, clock }, values) =>
  first(
    db
      .insert(bookings)
      .values({ ...values, createdAt: clock.now() })
      .returning(),
  );

export const updateBooking = ({ db }, bookingId, values) =>
  first(db.update(bookings).set(values).where(eq(id, bookingId)).returning());

export const findBooking = preparedRow((ctx, bookingId) =>
  selectBookings(ctx).where(eq(id, bookingId)),
);

export const findActiveBooking = preparedRow((ctx, memberId) =>
  selectBookings(ctx).where(and(eq(userId, memberId), bookingIsActive)),
);

export const bookingsOf = (ctx, memberId) =>
  selectBookings(ctx).where(eq(userId, memberId)).orderBy(desc(createdAt), desc(id));

export const pageBookingsOf = (ctx, memberId, page) =>
  fetchPage(
    selectBookings(ctx),
    { where: eq(userId, memberId), by: [createdAt, id], keyOf: (row) => [row.createdAt, row.id] },
    page,
  );

export const upcomingBookingsAt = (ctx, centre) =>
  selectBookings(ctx).where(
    and(eq(centreId, centre), gt(slotStart, ctx.clock.now()), bookingIsActive),
  );

/** Places taken that day, by the slot's time in milliseconds. */
export async function countTaken({ db }, centre, date) {
  const rows = await db
    .select({ slotStart, taken: count() })
    .from(bookings)
    .where(and(eq(centreId, centre), onDate(date), bookingIsActive))
    .groupBy(slotStart);
  return new Map(rows.map((row) => [+row.slotStart, row.taken]));
}

export function pageDeskBookings({ db, clock }, { view, centreId: centre, date, ...page }) {
  const today = taiwanDate(clock.now());
  const inView = {
    day: onDate(date ?? today),
    unconfirmed: and(bookingIsActive, eq(state, 'requested'), gte(slotStart, taiwanInstant(today))),
    overdue: and(bookingIsActive, lt(slotStart, taiwanInstant(today))),
  }[view];
  return fetchPage(
    db
      .select({ booking: bookings, ...recordColumns })
      .from(bookings)
      .innerJoin(users, eq(users.id, userId))
      .leftJoin(profiles, eq(profiles.userId, userId)),
    {
      where: and(inView, centre && eq(centreId, centre)),
      by: [slotStart, id],
      keyOf: ({ booking }) => [booking.slotStart, booking.id],
      ascending: true,
    },
    page,
  );
}

export const eraseStaffNotes = ({ db }, memberId) =>
  db.update(bookings).set({ staffNote: '' }).where(eq(userId, memberId));
