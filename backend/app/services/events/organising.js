import { CAPACITY_OF, hasStarted, takesAttendance } from '#rules/event.js';
import { found, invalid } from '../../errors.js';
import { audit, auditReading } from '../../models/audit.js';
import {
  findEvent,
  insertEvent,
  lockEvent,
  pageAllEvents,
  updateEvent,
} from '../../models/events/events.js';
import {
  cancelRegistrationsFor,
  findRegistration,
  pageRegistrants,
  registrantsOf,
  updateRegistration,
} from '../../models/events/registrations.js';
import { notifyEach } from '../notifications.js';
import { inTransaction } from '../transaction.js';
import { nextVersion } from '../versions.js';
import { refusal } from './refusals.js';
import { eventsChanged, noticeAbout } from './seats.js';
import { presentEvent } from './views.js';

const WORTH_TELLING = ['startAt', 'endAt', 'venue', 'feeTwd'];

const differs = (before, after, field) => before[field].valueOf() !== after[field].valueOf();

export const listEvents = (ctx, page) => pageAllEvents(ctx, presentEvent, page);

export const readEvent = async (ctx, id) => presentEvent(found(await findEvent(ctx, id)));

/** The text of an event that is over can still be corrected; only a new start must lie ahead. */
function checkStart(ctx, before, after) {
  const isNewStart = !before || before.state === 'draft' || differs(before, after, 'startAt');
  const isPublished = ['open', 'closed'].includes(after.state);
  if (isNewStart && isPublished && hasStarted(after, ctx.clock.now()))
    throw invalid({ startAt: 'startsInPast' });
}

function checkKeepsSeats(before, after, registrants) {
  const fields = {};
  for (const [gender, field] of Object.entries(CAPACITY_OF)) {
    const taken = before.taken[gender];
    if (after[field] < taken) fields[field] = `belowRegistrations:${taken}`;
  }
  if (after.state === 'draft' && registrants.length > 0) fields.state = 'hasRegistrations';
  if (after.verifiedOnly && !before.verifiedOnly && registrants.some(({ verified }) => !verified))
    fields.verifiedOnly = 'hasUnverifiedRegistrations';
  if (Object.keys(fields).length > 0) throw invalid(fields);
}

async function create(ctx, values) {
  checkStart(ctx, null, values);
  return insertEvent(ctx, values);
}

async function edit(ctx, id, values, seen) {
  const before = found(await lockEvent(ctx, id));
  if (before.state === 'cancelled') throw refusal('eventCancelled');
  const version = nextVersion(before, seen);
  const registrants = await registrantsOf(ctx, id);
  checkStart(ctx, before, values);
  checkKeepsSeats(before, values, registrants);
  const event = await updateEvent(ctx, id, { ...values, version });

  const tell = (kind) =>
    notifyEach(
      ctx,
      registrants.map(({ userId }) => noticeAbout(event, kind, userId)),
    );
  if (event.state === 'cancelled') {
    await cancelRegistrationsFor(ctx, id);
    await tell('eventCancelled');
  } else if (event.endAt > ctx.clock.now()) {
    if (WORTH_TELLING.some((field) => differs(before, event, field))) await tell('eventChanged');
  }
  return event;
}

/** Creates an event, or with `id` edits one. Cancelling is final. */
export function saveEvent(outer, editor, values, id, seen) {
  return inTransaction(outer, async (ctx) => {
    const event = await (id ? edit(ctx, id, values, seen) : create(ctx, values));
    const action = event.state === 'cancelled' ? 'eventCancelled' : 'eventSaved';
    await audit(ctx, editor, action, { eventId: event.id });
    await eventsChanged(ctx);
    return readEvent(ctx, event.id);
  });
}

export async function listRegistrants(ctx, editor, eventId, page) {
  found(await findEvent(ctx, eventId));
  await auditReading(ctx, editor, 'registrantsRead', { eventId });
  return pageRegistrants(ctx, eventId, page);
}

export function markAttendance(outer, editor, id, attended) {
  return inTransaction(outer, async (ctx) => {
    const { eventId, userId } = found(await findRegistration(ctx, id));
    const event = await lockEvent(ctx, eventId);
    // Read again under the lock, so that a seat which was just freed is not taken back.
    const { state } = found(await findRegistration(ctx, id));
    if (state === 'cancelled') throw refusal('registrationCancelled');
    if (!takesAttendance(event, ctx.clock.now())) throw refusal('tooEarlyForAttendance');
    await audit(ctx, editor, 'attendanceMarked', { memberId: userId, eventId, attended });
    await eventsChanged(ctx, userId);
    return found(
      await updateRegistration(ctx, id, { state: attended ? 'attended' : 'registered' }),
    );
  });
}
