// What time, and the rest of the service, do to introductions.
import { placeRefusal } from '#rules/introductionSlots.js';
import { reminderDue } from '#rules/introductionView.js';
import { DAY, later, MINUTE } from '#rules/time.js';
import { findCentre } from '../../models/centres.js';
import { deleteNotesAbout } from '../../models/introductions/files.js';
import {
  acceptedWithin,
  eraseWordsOf,
  findIntroductions,
  introductionsOf,
  liveBetween,
  liveOfMember,
  upcomingAtCentre,
} from '../../models/introductions/introductions.js';
import { eraseRequestsOf, liveRequestOf, requestsOf } from '../../models/introductions/requests.js';
import { notifyEach } from '../notifications.js';
import { apply, cancelAll, inDiary, noticeOf, refreshDesk } from './changes.js';
import { presentToMember } from './invitations.js';
import { closeRequest, presentRequest } from './requests.js';

export function lapseAndRemind(outer) {
  return inDiary(outer, async (ctx) => {
    const now = ctx.clock.now();
    const notices = (await acceptedWithin(ctx, now, later(now, DAY + MINUTE))).flatMap(
      (meeting) => {
        const kind = reminderDue(meeting, now);
        const onceKey = `${kind}:${meeting.id}:${meeting.version}`;
        return kind
          ? meeting.sides.map(({ userId }) => ({ ...noticeOf(meeting, userId, kind), onceKey }))
          : [];
      },
    );
    await notifyEach(ctx, notices);
  });
}

/** A proposal takes the pair's lock too, so a block with nothing to cancel need not wait on the diary. */
export async function endBetween(outer, blockerId, blockedId) {
  if ((await liveBetween(outer, blockerId, blockedId)).length === 0) return;
  await inDiary(outer, async (ctx) =>
    cancelAll(ctx, await liveBetween(ctx, blockerId, blockedId), {
      cause: 'blocked',
      by: blockerId,
    }),
  );
}

export function endAllOf(outer, userId, cause) {
  return inDiary(outer, async (ctx) => {
    await cancelAll(ctx, await liveOfMember(ctx, userId), { cause });
    const request = await liveRequestOf(ctx, userId);
    if (request) await closeRequest(ctx, request, 'ineligible');
  });
}

export async function forgetMember(ctx, userId) {
  await endAllOf(ctx, userId, 'deleted');
  await eraseWordsOf(ctx, userId);
  await eraseRequestsOf(ctx, userId);
  await deleteNotesAbout(ctx, userId);
}

export function recheckMeetings(outer, centreId) {
  return inDiary(outer, async (ctx) => {
    const centre = await findCentre(ctx, centreId);
    const fits = (meeting) => !placeRefusal(centre, meeting, ctx.clock.now());
    const changedIds = (await upcomingAtCentre(ctx, centreId))
      .filter((meeting) => fits(meeting) === Boolean(meeting.displacedAt))
      .map(({ id }) => id);
    for (const meeting of await findIntroductions(ctx, changedIds))
      await apply(ctx, meeting, { type: 'checkPlace', fits: fits(meeting) });
    await refreshDesk(ctx);
  });
}

export async function exportMine(ctx, userId) {
  const matchRequests = [];
  for (const request of await requestsOf(ctx, userId)) {
    const { ownerId, ownerName, waitingSince, asked, ...shown } = await presentRequest(
      ctx,
      request,
    );
    matchRequests.push({ ...shown, asked: asked.map(({ nickname }) => nickname) });
  }
  const shown = await presentToMember(ctx, userId, await introductionsOf(ctx, userId));
  return {
    matchRequests,
    introductions: shown.map(({ partner, calendarUrl, ...rest }) => ({
      ...rest,
      partner: partner?.nickname,
    })),
  };
}
