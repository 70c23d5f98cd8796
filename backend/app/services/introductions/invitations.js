// An introduction, from a member's side.
import { otherSideOf, sideOf } from '#rules/introduction.js';
import { seenBy } from '#rules/introductionView.js';
import { notFound } from '../../errors.js';
import { listCentres } from '../../models/centres.js';
import {
  findIntroduction,
  findIntroductions,
  pageIntroductionIds,
} from '../../models/introductions/introductions.js';
import { recentEvidence } from '../chat/reports.js';
import { visibleMembersById } from '../members.js';
import { fileReport } from '../reports.js';
import { calendarUrl } from './calendar.js';
import { apply, changeIntroduction } from './changes.js';

export async function presentToMember(ctx, userId, introductions) {
  const partnerIdOf = (introduction) => otherSideOf(introduction, userId).userId;
  const partners = await visibleMembersById(ctx, userId, introductions.map(partnerIdOf));
  const centres = await listCentres(ctx);
  return introductions.map((introduction) => {
    const seen = seenBy(introduction, userId, ctx.clock.now());
    const partner = seen.step === 'ended' ? undefined : partners.get(partnerIdOf(introduction));
    const { address, phone } = centres.find(({ id }) => id === seen.centreId);
    return {
      ...seen,
      partner,
      note: partner ? seen.note : '',
      centre: { address, phone },
      matchmakerName: introduction.ownerName,
      calendarUrl: seen.step === 'meet' ? calendarUrl(ctx, seen.id) : null,
    };
  });
}

const presentOne = async (ctx, userId, introduction) =>
  (await presentToMember(ctx, userId, [introduction]))[0];

async function requireOwn(ctx, userId, id) {
  const introduction = await findIntroduction(ctx, id);
  if (!introduction || !sideOf(introduction, userId)) throw notFound();
  return introduction;
}

export const showIntroduction = async (ctx, userId, id) =>
  presentOne(ctx, userId, await requireOwn(ctx, userId, id));

export async function listMyIntroductions(ctx, userId, query) {
  const { items: ids, nextCursor } = await pageIntroductionIds(ctx, userId, query);
  const introductions = await findIntroductions(ctx, ids);
  introductions.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
  return { items: await presentToMember(ctx, userId, introductions), nextCursor };
}

async function changeOwn(ctx, userId, id, work) {
  await requireOwn(ctx, userId, id);
  return presentOne(ctx, userId, await changeIntroduction(ctx, id, work));
}

/** `action` is the state machine's answer, askToMove or withdraw. */
export const actAsMember = (outer, userId, id, action) =>
  changeOwn(outer, userId, id, (ctx, before) => apply(ctx, before, { ...action, by: userId }));

export function giveFeedback(outer, userId, id, feedback) {
  return changeOwn(outer, userId, id, async (ctx, before) => {
    const after = await apply(ctx, before, { type: 'feedback', by: userId, feedback });
    if (after !== before && feedback.safetyConcern) {
      const { userId: targetId, nickname } = otherSideOf(after, userId);
      const report = { source: 'meeting', reason: 'safety', details: feedback.comments, nickname };
      const messages = await recentEvidence(ctx, userId, targetId);
      await fileReport(ctx, { ...report, reporterId: userId, targetId, messages });
    }
    return after;
  });
}
