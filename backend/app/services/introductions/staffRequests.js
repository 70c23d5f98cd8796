// What a matchmaker does to a request: opening, claiming, handing over, editing and closing it.
import { invalid } from '../../errors.js';
import { audit } from '../../models/audit.js';
import { listMatchmakers } from '../../models/introductions/files.js';
import { findRequest, updateRequest } from '../../models/introductions/requests.js';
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
import { withOwner } from './staffView.js';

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
