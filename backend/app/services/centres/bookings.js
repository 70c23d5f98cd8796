// Whoever changes a booking holds its member's lock.
import { firstBookableDate, isActive, slotRefusal } from '#rules/booking.js';
import { openingOn, startsOn } from '#rules/hours.js';
import { taiwanDate } from '#rules/time.js';
import { found, notFound } from '../../errors.js';
import {
  countTaken,
  findActiveBooking,
  findBooking,
  insertBooking,
  updateBooking,
} from '../../models/bookings.js';
import { findCentre, lockCentre } from '../../models/centres.js';
import { findProfile } from '../../models/profiles.js';
import { lockUser } from '../../models/users.js';
import { recordChanged } from '../moderation/records.js';
import { notify } from '../notifications.js';
import { setVerification } from '../standing.js';
import { inTransaction } from '../transaction.js';
import { refusal } from './refusals.js';

export async function listSlots(ctx, centreId, chosenDate) {
  const centre = await findCentre(ctx, centreId);
  const date = chosenDate ?? firstBookableDate(centre, ctx.clock.now());
  const taken = await countTaken(ctx, centreId, date);
  const items = startsOn(centre, date)
    .filter((slotStart) => !slotRefusal(centre, slotStart, ctx.clock.now()))
    .map((slotStart) => ({
      slotStart,
      placesLeft: centre.slotCapacity - (taken.get(+slotStart) ?? 0),
    }))
    .filter(({ placesLeft }) => placesLeft > 0);
  return { closed: !openingOn(centre, date), items };
}

/** Locks a member who may have a visit, and gives the one that they have. */
export async function lockVisitor(ctx, userId) {
  const user = await lockUser(ctx, userId);
  if (user?.role !== 'member') throw notFound();
  const profile = await findProfile(ctx, userId);
  if (user.status !== 'active' || !profile) throw refusal('memberCannotBook');
  if (profile.verification === 'verified') throw refusal('alreadyVerified');
  return findActiveBooking(ctx, userId);
}

export async function lockBooking(ctx, id) {
  await lockUser(ctx, found(await findBooking(ctx, id)).userId);
  return findBooking(ctx, id);
}

export const isSameVisit = (booking, { centreId, slotStart }) =>
  booking?.centreId === centreId && +booking.slotStart === +slotStart;

export async function openBooking(ctx, values) {
  const booking = await insertBooking(ctx, values);
  await setVerification(ctx, values.userId, 'pending');
  await recordChanged(ctx, values.userId);
  return booking;
}

/** Ends a visit that did not take place, which leaves the member unverified. */
export async function dropBooking(ctx, { id, userId }, values) {
  const booking = await updateBooking(ctx, id, values);
  await setVerification(ctx, userId, 'unverified');
  await recordChanged(ctx, userId);
  return booking;
}

export const tellOfVisit = (ctx, { userId, centreId, slotStart }, kind) =>
  notify(ctx, { userId, kind, params: { centreId, at: slotStart } });

export function bookVisit(outer, userId, { centreId, slotStart }) {
  return inTransaction(outer, async (ctx) => {
    const current = await lockVisitor(ctx, userId);
    if (isSameVisit(current, { centreId, slotStart })) return current;
    // Before the centre's lock, because a change of hours holds that and waits for booked members.
    if (current) throw refusal('alreadyBooked');
    const centre = await lockCentre(ctx, centreId);
    const code = slotRefusal(centre, slotStart, ctx.clock.now());
    if (code) throw refusal(code);
    const taken = await countTaken(ctx, centreId, taiwanDate(slotStart));
    if (taken.get(+slotStart) >= centre.slotCapacity) throw refusal('slotFull');
    return openBooking(ctx, { userId, centreId, slotStart, state: 'requested' });
  });
}

export function cancelOwnVisit(outer, userId, id) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, userId);
    const booking = await findBooking(ctx, id);
    if (booking?.userId !== userId) throw notFound();
    if (booking.state === 'cancelled') return booking;
    if (!isActive(booking)) throw refusal('bookingEnded');
    return dropBooking(ctx, booking, { state: 'cancelled', cancelledBy: 'member' });
  });
}
