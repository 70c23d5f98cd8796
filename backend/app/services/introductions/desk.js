// The matchmakers' shared views: the queue, the day board and the outcomes.
import { openingOn } from '#rules/hours.js';
import { DAY, later, shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { invalid } from '../../errors.js';
import { findCentre } from '../../models/centres.js';
import { findIntroductions, onBoard } from '../../models/introductions/introductions.js';
import { countOutcomes } from '../../models/introductions/outcomes.js';
import { countTasks, pageTasks } from '../../models/introductions/queue.js';
import { findRequests } from '../../models/introductions/requests.js';
import { clientsById, presentToStaff, withOwner } from './staffView.js';

const USUAL_PERIOD_DAYS = 90;

const byId = (rows) => new Map(rows.map((row) => [row.id, row]));

export async function showQueue(ctx, staff, { owner, ...query }) {
  const filters = { ...query, ownerId: owner === 'me' ? staff.id : owner };
  const { items, nextCursor } = await pageTasks(ctx, filters);
  const requests = byId(
    await findRequests(
      ctx,
      items.map((item) => item.requestId),
    ),
  );
  const clients = await clientsById(
    ctx,
    [...requests.values()].map((request) => request.userId),
  );
  const introductions = await findIntroductions(
    ctx,
    items.map((item) => item.id),
  );
  const shown = byId(await presentToStaff(ctx, introductions));
  return {
    nextCursor,
    counts: await countTasks(ctx, filters),
    items: items.map((item) => {
      const request = requests.get(item.requestId);
      return {
        ...item,
        request: withOwner(request),
        member: clients.get(request.userId) ?? null,
        introduction: shown.get(item.id) ?? null,
      };
    }),
  };
}

const tookRoom = ({ state, endReason }) => state !== 'cancelled' || endReason === 'noShow';
const bothAccepted = ({ sides }) => sides.every(({ answer }) => answer === 'accept');

export async function showDayBoard(ctx, { centreId, date = taiwanDate(ctx.clock.now()) }) {
  const centre = await findCentre(ctx, centreId);
  const midnight = taiwanInstant(date);
  const meetings = await onBoard(ctx, centreId, midnight, later(midnight, DAY));
  meetings.sort((one, other) => one.at - other.at || one.room.localeCompare(other.room));
  const shown = await presentToStaff(
    ctx,
    meetings.filter((meeting) => tookRoom(meeting) || bothAccepted(meeting)),
  );
  const items = shown.filter(tookRoom);
  return {
    centreId,
    date,
    opening: openingOn(centre, date),
    rooms: [...new Set([...centre.rooms, ...items.map(({ room }) => room)])],
    items,
    calledOff: shown.filter((meeting) => !tookRoom(meeting)),
  };
}

export async function showOutcomes(ctx, query) {
  const { to = taiwanDate(ctx.clock.now()), from = shiftDate(to, 1 - USUAL_PERIOD_DAYS) } = query;
  if (from > to) throw invalid({ to: 'belowMinimum' });
  const period = { from: taiwanInstant(from), until: taiwanInstant(shiftDate(to, 1)) };
  const rows = await countOutcomes(ctx, { ...query, ...period });
  return {
    from,
    to,
    total: rows.find((row) => !row.centreId && !row.matchmakerId),
    byCentre: rows.filter((row) => row.centreId),
    byMatchmaker: rows.filter((row) => row.matchmakerId),
  };
}
