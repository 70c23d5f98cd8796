// The matchmakers' shared desk: the queue, who owns what, the day board and the outcomes.
import { openingOn } from '#rules/hours.js';
import { DAY, later, shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { invalid } from '../../errors.js';
import { audit } from '../../models/audit.js';
import { findCentre } from '../../models/centres.js';
import { listMatchmakers } from '../../models/introductions/files.js';
import { findIntroductions, onBoard } from '../../models/introductions/introductions.js';
import { countOutcomes } from '../../models/introductions/outcomes.js';
import { countTasks, pageTasks } from '../../models/introductions/queue.js';
import { findRequest, findRequests, updateRequest } from '../../models/introductions/requests.js';
import { findUser } from '../../models/users.js';
import { notify } from '../notifications.js';
import { inDiary } from './changes.js';
import { refusal } from './refusals.js';
import {
  closeRequest,
  editRequest,
  openRequest,
  requestChanged,
  requireLiveRequest,
} from './requests.js';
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

export const showMatchmakers = async (ctx) => ({
  items: await listMatchmakers(ctx),
  nextCursor: null,
});

export async function assign(ctx, staff, request, ownerId) {
  const { id: requestId, userId: memberId, claimedAt } = request;
  await updateRequest(ctx, requestId, { ownerId, claimedAt: claimedAt ?? ctx.clock.now() });
  await audit(ctx, staff, 'assignRequest', { memberId, requestId, ownerId });
  const { staffName } = await findUser(ctx, ownerId);
  await notify(ctx, { userId: memberId, kind: 'matchRequestClaimed', params: { staffName } });
  if (ownerId !== staff.id)
    await notify(ctx, { userId: ownerId, kind: 'matchmakerHandedOver', params: { requestId } });
  await requestChanged(ctx, request);
}

const showRequest = async (ctx, id) => withOwner(await findRequest(ctx, id));

function changeRequest(outer, id, change) {
  return inDiary(outer, async (ctx) => {
    await change(ctx, await requireLiveRequest(ctx, id));
    return showRequest(ctx, id);
  });
}

export function claimRequest(outer, staff, id) {
  return changeRequest(outer, id, async (ctx, request) => {
    if (request.ownerId === staff.id) return;
    if (request.ownerId) throw refusal('requestClaimed', { name: request.ownerName });
    await assign(ctx, staff, request, staff.id);
  });
}

export function handOver(outer, staff, id, ownerId) {
  return changeRequest(outer, id, async (ctx, request) => {
    const owner = await findUser(ctx, ownerId);
    if (owner?.role !== 'staff' || owner.status !== 'active') throw invalid({ ownerId: 'invalid' });
    if (request.ownerId !== ownerId) await assign(ctx, staff, request, ownerId);
  });
}

export function closeForMember(outer, staff, id, reason) {
  return changeRequest(outer, id, async (ctx, request) => {
    await closeRequest(ctx, request, reason, { staffId: staff.id });
    await audit(ctx, staff, 'closeRequest', { memberId: request.userId, requestId: id, reason });
    await notify(ctx, { userId: request.userId, kind: 'matchRequestClosed' });
  });
}

export function editForMember(outer, staff, id, fields) {
  return changeRequest(outer, id, async (ctx, request) => {
    await editRequest(ctx, id, fields);
    await audit(ctx, staff, 'editRequest', { memberId: request.userId, requestId: id });
    await notify(ctx, { userId: request.userId, kind: 'matchRequestEdited' });
  });
}

export function openForMember(outer, staff, { memberId, ...fields }) {
  return inDiary(outer, async (ctx) => {
    const request = await openRequest(ctx, memberId, fields);
    await assign(ctx, staff, request, staff.id);
    return showRequest(ctx, request.id);
  });
}

export async function showDayBoard(ctx, { centreId, date = taiwanDate(ctx.clock.now()) }) {
  const centre = await findCentre(ctx, centreId);
  const midnight = taiwanInstant(date);
  const meetings = await onBoard(ctx, centreId, midnight, later(midnight, DAY));
  meetings.sort((one, other) => one.at - other.at || one.room.localeCompare(other.room));
  return {
    centreId,
    date,
    opening: openingOn(centre, date),
    rooms: [...new Set([...centre.rooms, ...meetings.map(({ room }) => room)])],
    items: await presentToStaff(ctx, meetings),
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
