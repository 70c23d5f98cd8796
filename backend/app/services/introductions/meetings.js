// What a matchmaker does to an introduction.
import { randomUUID } from 'node:crypto';
import { sideOf } from '#rules/introduction.js';
import { propose } from '#rules/introductionMachine.js';
import { placeRefusal } from '#rules/introductionSlots.js';
import { found, invalid } from '../../errors.js';
import { auditEach, auditReading } from '../../models/audit.js';
import { findCentre } from '../../models/centres.js';
import {
  findIntroduction,
  historyOf,
  insertIntroductions,
  liveBetween,
} from '../../models/introductions/introductions.js';
import { deleteCandidate } from '../../models/introductions/requests.js';
import { findVisibleMember } from '../../models/members.js';
import { namingClashes } from './clashes.js';
import { apply, changeIntroduction, inDiary, recordChange } from './changes.js';
import { refusal } from './refusals.js';
import { refuseUnsuited, requireLiveRequest } from './requests.js';
import { assign } from './staffRequests.js';
import { clientsById, presentToStaff } from './staffView.js';

async function describe(ctx, id) {
  const [shown] = await presentToStaff(ctx, [found(await findIntroduction(ctx, id))]);
  const events = await historyOf(ctx, id);
  return { ...shown, history: events.map(({ event, staffName }) => ({ ...event, staffName })) };
}

const auditBoth = (ctx, staff, action, { id, sides }, details) =>
  auditEach(
    ctx,
    staff,
    action,
    sides.map(({ userId }) => ({ memberId: userId, introductionId: id, ...details })),
  );

export async function showToStaff(ctx, staff, id) {
  const shown = await describe(ctx, id);
  for (const { userId: memberId } of shown.sides)
    await auditReading(ctx, staff, 'readIntroduction', { memberId, introductionId: id });
  return shown;
}

async function refuseUnfitPlace(ctx, meeting) {
  const code = placeRefusal(await findCentre(ctx, meeting.centreId), meeting, ctx.clock.now());
  if (code) throw refusal(code);
}

async function requirePair(ctx, memberId, partnerId) {
  const clients = await clientsById(ctx, [memberId, partnerId]);
  const [member, partner] = [memberId, partnerId].map((id) => found(clients.get(id)));
  refuseUnsuited(member, partner);
  if (!(await findVisibleMember(ctx, memberId, partnerId))) throw refusal('partnerUnavailable');
  if (!partner.openToIntroductions) throw refusal('partnerOptedOut');
  const [live] = await liveBetween(ctx, memberId, partnerId);
  if (live) throw refusal('alreadyIntroduced', { introductionId: live.id });
  return clients;
}

/** Proposing for a request that nobody has claimed claims it. */
export async function proposeIntroduction(outer, staff, proposal) {
  const { requestId, partnerId } = proposal;
  const { userId: memberId } = await requireLiveRequest(outer, requestId);
  const work = async (ctx) => {
    const request = await requireLiveRequest(ctx, requestId);
    const clients = await requirePair(ctx, memberId, partnerId);
    await refuseUnfitPlace(ctx, proposal);
    const now = ctx.clock.now();
    const matchmakerId = request.ownerId ?? staff.id;
    const made = propose(
      { ...proposal, id: randomUUID(), memberId, matchmakerId, createdAt: now },
      now,
    );
    if (made.refused) throw refusal(made.refused);

    const sides = made.sides.map((side) => ({
      ...side,
      nickname: clients.get(side.userId).nickname,
    }));
    await namingClashes(ctx, made, (inner) => insertIntroductions(inner, [{ ...made, sides }]));
    if (!request.ownerId) await assign(ctx, staff, request, staff.id);
    await deleteCandidate(ctx, { requestId, memberId: partnerId });
    const action = { type: 'propose', staffId: staff.id };
    await recordChange(ctx, null, { ...made, ownerId: matchmakerId }, action);
    await auditBoth(ctx, staff, 'proposeIntroduction', made);
    return describe(ctx, made.id);
  };
  return inDiary(outer, work, [memberId, partnerId]);
}

/** `action` is the state machine's move, keepTime, arrive, hold, noShow or cancel. */
export async function actAsStaff(outer, staff, id, action) {
  await changeIntroduction(outer, id, async (ctx, before) => {
    const named = action.memberIds ?? [action.memberId].filter(Boolean);
    if (!named.every((memberId) => sideOf(before, memberId)))
      throw invalid({ [action.memberIds ? 'memberIds' : 'memberId']: 'invalid' });
    if (action.place) await refuseUnfitPlace(ctx, { ...before, ...action.place });
    const after = await apply(ctx, before, { ...action, staffId: staff.id });
    if (after !== before)
      await auditBoth(ctx, staff, 'changeIntroduction', after, { change: action.type });
    return after;
  });
  return describe(outer, id);
}
