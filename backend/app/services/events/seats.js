// Locks are taken member first, then event, as deletion and revoking a badge take them.
import { mayCancel, registrationObstacle, seatsLeft } from '#rules/event.js';
import { forbidden, found } from '../../errors.js';
import { findEventFor, lockEvent } from '../../models/events/events.js';
import {
  deleteRegistrationsOf,
  findRegistration,
  futureSeatsOf,
  takeSeat,
  updateRegistration,
} from '../../models/events/registrations.js';
import { findProfile } from '../../models/profiles.js';
import { lockUser } from '../../models/users.js';
import { publishChange } from '../../realtime/publish.js';
import { notify } from '../notifications.js';
import { inTransaction } from '../transaction.js';
import { refusal } from './refusals.js';
import { requirePublished } from './views.js';

export const eventsChanged = (ctx, ...userIds) =>
  publishChange(ctx, ['staff', 'editor', ...userIds], ['Events']);

export const noticeAbout = ({ id, title, startAt }, kind, userId) => ({
  userId,
  kind,
  params: { eventId: id, title, at: startAt },
});

/** A member who already has a seat gets the same registration, so a retry is safe. */
export function register(outer, userId, eventId) {
  return inTransaction(outer, async (ctx) => {
    if ((await lockUser(ctx, userId)).status !== 'active') throw forbidden();
    const event = requirePublished(await lockEvent(ctx, eventId));
    const { registration } = await findEventFor(ctx, userId, eventId);
    if (registration && registration.state !== 'cancelled') return registration;

    const { gender, verification } = await findProfile(ctx, userId);
    const member = { gender, verified: verification === 'verified' };
    const obstacle = registrationObstacle(event, member, ctx.clock.now());
    if (obstacle) throw refusal(obstacle);
    await eventsChanged(ctx, userId);
    return takeSeat(ctx, { eventId, userId, gender });
  });
}

export function cancelRegistration(outer, userId, id) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, userId);
    const registration = await findRegistration(ctx, id);
    found(registration?.userId === userId);
    if (registration.state === 'cancelled') return registration;
    const event = await lockEvent(ctx, registration.eventId);
    if (!mayCancel(event, ctx.clock.now())) throw refusal('tooLateToCancel');
    await eventsChanged(ctx, userId);
    return updateRegistration(ctx, id, { state: 'cancelled' });
  });
}

async function release(ctx, { id, userId, event }) {
  await updateRegistration(ctx, id, { state: 'cancelled' });
  await notify(ctx, noticeAbout(event, 'registrationEnded', userId));
  await eventsChanged(ctx);
}

/** Frees a member's future seats, even inside 24 hours, and tells them. */
export async function releaseSeats(ctx, userId, appliesTo = () => true) {
  for (const seat of await futureSeatsOf(ctx, userId)) {
    if (appliesTo(await lockEvent(ctx, seat.eventId))) await release(ctx, seat);
  }
}

/** After a change of gender, a seat moves to the other quota if that has room, and is freed if not. */
export async function reseat(ctx, userId) {
  const seats = await futureSeatsOf(ctx, userId);
  if (seats.length === 0) return;
  const { gender } = await findProfile(ctx, userId);
  for (const seat of seats.filter((held) => held.gender !== gender)) {
    const hasRoom = seatsLeft(await lockEvent(ctx, seat.eventId), gender) > 0;
    await (hasRoom ? updateRegistration(ctx, seat.id, { gender }) : release(ctx, seat));
    await eventsChanged(ctx, userId);
  }
}

export async function forgetRegistrations(ctx, userId) {
  await deleteRegistrationsOf(ctx, userId);
  await eventsChanged(ctx);
}
