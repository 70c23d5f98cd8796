import { BOOKED_STATES, otherSideOf } from '#rules/introduction.js';
import { criteriaMet, meetsMustHaves, scoreOf } from '#rules/score.js';
import { auditReading } from '../../models/audit.js';
import { countLiveInvitations } from '../../models/introductions/files.js';
import { introductionsOf } from '../../models/introductions/introductions.js';
import {
  candidatesOf,
  deleteCandidate,
  liveRequestsOf,
} from '../../models/introductions/requests.js';
import { rankInvitable } from '../../models/introductions/shortlist.js';
import { findVisibleMembers } from '../../models/members.js';
import { requireVisibleMember } from '../members.js';
import { inDiary, refreshDesk } from './changes.js';
import { requireClient } from './files.js';
import { attachCandidate, refuseUnsuited, requireLiveRequest } from './requests.js';
import { clientsById } from './staffView.js';

const settlesPair = ({ state, endReason }) =>
  BOOKED_STATES.includes(state) || ['declined', 'memberCancelled'].includes(endReason);

async function pairedWith(ctx, memberId) {
  const settled = (await introductionsOf(ctx, memberId)).filter(settlesPair);
  return settled.map((introduction) => otherSideOf(introduction, memberId).userId);
}

async function compareWith(ctx, member, ids, attached) {
  const [clients, requests, invitations] = await Promise.all([
    clientsById(ctx, ids),
    liveRequestsOf(ctx, ids),
    countLiveInvitations(ctx, ids),
  ]);
  const isAttached = (id, kind) => attached.some((row) => row.memberId === id && row.kind === kind);
  return ids
    .flatMap((id) => clients.get(id) ?? [])
    .filter((one) => one.verified && one.openToIntroductions && one.gender !== member.gender)
    .map((candidate) => ({
      member: candidate,
      criteria: candidate.criteria,
      score: scoreOf(member, candidate),
      meetsMember: criteriaMet(member.criteria, candidate),
      metByMember: criteriaMet(candidate.criteria, member),
      meetsMustHaves:
        meetsMustHaves(member.criteria, candidate) && meetsMustHaves(candidate.criteria, member),
      asked: isAttached(candidate.id, 'asked'),
      saved: isAttached(candidate.id, 'saved'),
      request: requests.find(({ userId }) => userId === candidate.id) ?? null,
      liveInvitations: invitations.find(({ userId }) => userId === candidate.id)?.live ?? 0,
    }));
}

/** Those asked about, then those saved, whatever the filters; then the best `limit` of the rest. */
export async function showShortlist(ctx, staff, requestId, { limit, withRequest, ...filters }) {
  const { userId } = await requireLiveRequest(ctx, requestId);
  const [member, paired, attached] = await Promise.all([
    requireClient(ctx, userId),
    pairedWith(ctx, userId),
    candidatesOf(ctx, requestId),
    auditReading(ctx, staff, 'readShortlist', { memberId: userId, requestId }),
  ]);
  const attachedIds = attached.map((row) => row.memberId).filter((id) => !paired.includes(id));
  const except = [...paired, ...attachedIds];
  const found = await Promise.all([
    attachedIds.length > 0 ? findVisibleMembers(ctx, userId, attachedIds) : [],
    rankInvitable(ctx, member, { limit, filters, withRequest, except }),
  ]);
  const items = await compareWith(
    ctx,
    member,
    found.flat().map(({ id }) => id),
    attached,
  );
  items.sort(
    (one, other) => other.asked - one.asked || other.saved - one.saved || other.score - one.score,
  );
  return { items, nextCursor: null };
}

export function saveCandidate(outer, requestId, memberId) {
  return inDiary(outer, async (ctx) => {
    const request = await requireLiveRequest(ctx, requestId);
    const member = await requireClient(ctx, request.userId);
    refuseUnsuited(member, await requireVisibleMember(ctx, member.id, memberId));
    await attachCandidate(ctx, request, 'saved', memberId);
    await refreshDesk(ctx);
  });
}

export async function unsaveCandidate(ctx, requestId, memberId) {
  await deleteCandidate(ctx, { requestId, kind: 'saved', memberId });
  await refreshDesk(ctx);
}
