// What staff do to bookings and centres.
import { isActive, isSlot, walkInSlot } from '#rules/booking.js';
import { taiwanDate } from '#rules/time.js';
import { audit, auditReading } from '../../models/audit.js';
import { pageDeskBookings, upcomingBookingsAt, updateBooking } from '../../models/bookings.js';
import { findCentre, updateCentre } from '../../models/centres.js';
import { publishChange } from '../../realtime/publish.js';
import { announce } from '../announce.js';
import { presentRecordRow, recordChanged } from '../moderation/records.js';
import { inTransaction } from '../transaction.js';
import {
  dropBooking,
  isSameVisit,
  lockBooking,
  lockVisitor,
  openBooking,
  tellOfVisit,
} from './bookings.js';
import { refusal } from './refusals.js';

export const CANCELLED_BY_CENTRE = { state: 'cancelled', cancelledBy: 'centre' };

const MOVES = {
  confirm: { values: { state: 'confirmed' }, kind: 'visitConfirmed' },
  'no-show': { values: { state: 'noShow' }, kind: 'visitMissed' },
  cancel: { values: CANCELLED_BY_CENTRE, kind: 'visitCancelled' },
};
export const DESK_MOVES = Object.keys(MOVES);

export async function listDeskBookings(ctx, staff, query) {
  await auditReading(ctx, staff, 'visitsListed');
  const { items, nextCursor } = await pageDeskBookings(ctx, query);
  return {
    items: items.map(({ booking, ...row }) => ({ ...booking, member: presentRecordRow(ctx, row) })),
    nextCursor,
  };
}

export function moveBooking(outer, staff, id, { move, staffNote }) {
  const { values, kind } = MOVES[move];
  return inTransaction(outer, async (ctx) => {
    const booking = await lockBooking(ctx, id);
    if (booking.state === values.state) return booking;
    if (!isActive(booking)) throw refusal('bookingEnded');
    if (move === 'no-show' && booking.slotStart > ctx.clock.now()) throw refusal('visitNotStarted');
    await audit(ctx, staff, kind, { memberId: booking.userId, bookingId: id });
    await tellOfVisit(ctx, booking, kind);
    const changes = { ...values, staffNote: staffNote || booking.staffNote };
    if (!isActive(values)) return dropBooking(ctx, booking, changes);
    await recordChanged(ctx, booking.userId);
    return updateBooking(ctx, id, changes);
  });
}

/** The member is at the desk, so capacity is staff's to judge. It replaces any other booking. */
export function bookWalkIn(outer, staff, userId, centreId) {
  return inTransaction(outer, async (ctx) => {
    const current = await lockVisitor(ctx, userId);
    const slotStart = walkInSlot(await findCentre(ctx, centreId), ctx.clock.now());
    if (!slotStart) throw refusal('slotOnClosedDay');
    if (isSameVisit(current, { centreId, slotStart })) return current;
    if (current) await updateBooking(ctx, current.id, CANCELLED_BY_CENTRE);
    await audit(ctx, staff, 'walkInBooked', { memberId: userId, centreId });
    return openBooking(ctx, { userId, centreId, slotStart, state: 'confirmed', walkIn: true });
  });
}

export function editCentre(outer, staff, centreId, { cancelVisits, ...fields }) {
  return inTransaction(outer, async (ctx) => {
    const today = taiwanDate(ctx.clock.now());
    const closedDates = fields.closedDates.filter((date) => date >= today);
    const centre = await updateCentre(ctx, centreId, { ...fields, closedDates });
    const upcoming = await upcomingBookingsAt(ctx, centreId);
    const affected = upcoming.filter(({ slotStart }) => !isSlot(centre, slotStart));
    if (affected.length > 0 && !cancelVisits)
      throw refusal('visitsAffected', { count: affected.length });

    for (const { id } of affected) {
      const booking = await lockBooking(ctx, id);
      if (!isActive(booking)) continue;
      await dropBooking(ctx, booking, CANCELLED_BY_CENTRE);
      await tellOfVisit(ctx, booking, 'visitDisplaced');
      await audit(ctx, staff, 'visitCancelled', { memberId: booking.userId, bookingId: id });
    }
    await announce(ctx, 'centreChanged', { centreId });
    await audit(ctx, staff, 'centreEdited', { centreId });
    await publishChange(ctx, ['staff'], ['Centres']);
    return centre;
  });
}
