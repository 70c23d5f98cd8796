// A request for introductions, from the member's side and wherever staff do the same for them.
import { CANDIDATES_A_REQUEST, stageOf } from '#rules/matchRequest.js';
import { forbidden, found, notFound } from '../../errors.js';
import { liveOfRequest } from '../../models/introductions/introductions.js';
import {
  candidatesOf,
  deleteCandidate,
  findRequest,
  insertCandidate,
  insertRequest,
  liveRequestOf,
  pageRequests,
  updateRequest,
} from '../../models/introductions/requests.js';
import { findProfile } from '../../models/profiles.js';
import { requireVisibleMember, visibleMembersById } from '../members.js';
import { cancelAll, inDiary, refreshDesk, refreshMembers } from './changes.js';
import { refusal } from './refusals.js';

export async function requestChanged(ctx, { userId }) {
  await refreshMembers(ctx, [userId]);
  await refreshDesk(ctx);
}

const candidateIds = async (ctx, requestId, kind) =>
  (await candidatesOf(ctx, requestId))
    .filter((row) => row.kind === kind)
    .map((row) => row.memberId);

export async function presentRequest(ctx, request) {
  const shown = { ...request, matchmakerName: request.ownerName };
  if (request.state === 'closed') return { ...shown, stage: 'closed', asked: [] };
  const askedIds = await candidateIds(ctx, request.id, 'asked');
  const visible = await visibleMembersById(ctx, request.userId, askedIds);
  const liveStates = (await liveOfRequest(ctx, request.id)).map(({ state }) => state);
  return {
    ...shown,
    stage: stageOf(request, liveStates),
    asked: askedIds.flatMap((id) => visible.get(id) ?? []),
  };
}

const presentAgain = async (ctx, { id }) => presentRequest(ctx, await findRequest(ctx, id));

export async function listMyRequests(ctx, userId, query) {
  const page = await pageRequests(ctx, userId, query);
  return { ...page, items: await Promise.all(page.items.map((row) => presentRequest(ctx, row))) };
}

async function requireVerified(ctx, userId) {
  const profile = found(await findProfile(ctx, userId));
  if (profile.verification !== 'verified' || !profile.listed)
    throw forbidden('verificationNeeded', 'Introductions are for verified members.');
  return profile;
}

export async function requireLiveRequest(ctx, id) {
  const request = found(await findRequest(ctx, id));
  if (request.state === 'closed') throw refusal('requestClosed');
  return request;
}

async function requireOwnRequest(ctx, userId, id) {
  const request = await findRequest(ctx, id);
  if (request?.userId !== userId) throw notFound();
  return request;
}

export function openRequest(outer, userId, fields) {
  return inDiary(outer, async (ctx) => {
    await requireVerified(ctx, userId);
    const live = await liveRequestOf(ctx, userId);
    if (live) throw refusal('requestExists', { requestId: live.id });
    const request = await insertRequest(ctx, { ...fields, userId });
    await requestChanged(ctx, request);
    return presentAgain(ctx, request);
  });
}

export function editRequest(outer, id, fields) {
  return inDiary(outer, async (ctx) => {
    const request = await requireLiveRequest(ctx, id);
    await updateRequest(ctx, id, fields);
    await requestChanged(ctx, request);
    return presentAgain(ctx, request);
  });
}

/** Also cancels its meetings, except one already begun, whose outcome staff must still record. */
export async function closeRequest(ctx, request, closedReason, actor) {
  const closedAt = ctx.clock.now();
  await updateRequest(ctx, request.id, { state: 'closed', closedAt, closedReason });
  const upcoming = (await liveOfRequest(ctx, request.id)).filter(({ at }) => at > closedAt);
  await cancelAll(ctx, upcoming, { cause: 'requestClosed', ...actor });
  await requestChanged(ctx, request);
}

export async function editMyRequest(ctx, userId, id, fields) {
  await requireOwnRequest(ctx, userId, id);
  return editRequest(ctx, id, fields);
}

export function withdrawRequest(outer, userId, id) {
  return inDiary(outer, async (ctx) => {
    const request = await requireOwnRequest(ctx, userId, id);
    if (request.state !== 'closed') await closeRequest(ctx, request, 'withdrawn', { by: userId });
    return presentAgain(ctx, request);
  });
}

export function refuseUnsuited(member, partner) {
  if (partner.gender === member.gender) throw refusal('partnerSameGender');
  if (!partner.verified) throw refusal('partnerUnverified');
}

/** People who have since been hidden are let go first, so that they never use up a place. */
export async function attachCandidate(ctx, request, kind, memberId) {
  const ids = await candidateIds(ctx, request.id, kind);
  const visible = await visibleMembersById(ctx, request.userId, ids);
  if (visible.has(memberId)) return;
  if (visible.size >= CANDIDATES_A_REQUEST)
    throw refusal('tooManyCandidates', { limit: CANDIDATES_A_REQUEST });
  for (const hiddenId of ids.filter((id) => !visible.has(id)))
    await deleteCandidate(ctx, { requestId: request.id, kind, memberId: hiddenId });
  await insertCandidate(ctx, { requestId: request.id, kind, memberId });
}

/** Accepts someone who opted out too, since refusing would tell the member their setting. */
export function askAbout(outer, userId, memberId) {
  return inDiary(outer, async (ctx) => {
    const profile = await requireVerified(ctx, userId);
    refuseUnsuited(profile, await requireVisibleMember(ctx, userId, memberId));
    const blank = {
      userId,
      centreId: profile.verifiedCentreId ?? 'taipei',
      notes: '',
      availability: [],
    };
    const request = (await liveRequestOf(ctx, userId)) ?? (await insertRequest(ctx, blank));
    await attachCandidate(ctx, request, 'asked', memberId);
    await requestChanged(ctx, request);
    return presentAgain(ctx, request);
  });
}

export async function stopAskingAbout(ctx, userId, memberId) {
  const request = await liveRequestOf(ctx, userId);
  if (!request) return;
  await deleteCandidate(ctx, { requestId: request.id, kind: 'asked', memberId });
  await requestChanged(ctx, request);
}
