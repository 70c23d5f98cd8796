import { seatsLeft, shownState } from '#rules/event.js';
import { found } from '../../errors.js';
import { findEventFor, pageUpcomingEvents } from '../../models/events/events.js';
import { eventsRegisteredBy, pageEventsRegisteredBy } from '../../models/events/registrations.js';

export const presentEvent = (event) => ({
  ...event,
  state: shownState(event),
  seatsLeft: seatsLeft(event, 'male') + seatsLeft(event, 'female'),
});

const presentRegistration = ({ registration, ...event }) => ({
  ...registration,
  event: presentEvent(event),
});

export const requirePublished = (event) => found(event?.state !== 'draft' && event);

export const listUpcomingEvents = (ctx, userId, page) =>
  pageUpcomingEvents(ctx, userId, presentEvent, page);

export const readEventFor = async (ctx, userId, id) =>
  presentEvent(requirePublished(await findEventFor(ctx, userId, id)));

export const listRegistrations = (ctx, userId, query) =>
  pageEventsRegisteredBy(ctx, userId, presentRegistration, query);

export async function exportRegistrations(ctx, userId) {
  const registered = await eventsRegisteredBy(ctx, userId);
  return {
    registrations: registered.map(({ title, venue, startAt, registration }) => ({
      event: { title, venue, startAt },
      state: registration.state,
      createdAt: registration.createdAt,
    })),
  };
}
