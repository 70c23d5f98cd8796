// When two members could meet.
import { endOf, OFFER_DAYS, freeSlotsOn, offerSlots } from '#rules/introductionSlots.js';
import { DAY, later, taiwanDate, taiwanInstant } from '#rules/time.js';
import { found } from '../../errors.js';
import { findCentre } from '../../models/centres.js';
import { bookedMeetings, findIntroduction } from '../../models/introductions/introductions.js';
import { liveRequestsOf } from '../../models/introductions/requests.js';
import { requireLiveRequest } from './requests.js';

async function findSlots(ctx, memberIds, { centreId, minutes, date }, moving) {
  const now = ctx.clock.now();
  const from = taiwanInstant(date ?? taiwanDate(now));
  const until = later(from, (date ? 1 : OFFER_DAYS) * DAY);
  const requests = await liveRequestsOf(ctx, memberIds);
  const search = {
    minutes,
    centre: await findCentre(ctx, centreId),
    booked: await bookedMeetings(ctx, { centreId, memberIds, from, until, exceptId: moving?.id }),
    people: memberIds.map((id) => ({
      id,
      availability: requests.find(({ userId }) => userId === id)?.availability ?? [],
    })),
  };
  const slots = date ? freeSlotsOn(search, date, now) : offerSlots(search, now, moving?.at);
  const items = slots.map((slot) => ({ ...slot, endsAt: endOf({ at: slot.at, minutes }) }));
  return { centreId, minutes, items };
}

export async function slotsForProposal(ctx, requestId, { partnerId, ...query }) {
  const { userId, centreId } = await requireLiveRequest(ctx, requestId);
  return findSlots(ctx, [userId, partnerId], { centreId, ...query });
}

export async function slotsForMove(ctx, id, query) {
  const meeting = found(await findIntroduction(ctx, id));
  const { memberId, partnerId, centreId, minutes } = meeting;
  return findSlots(ctx, [memberId, partnerId], { centreId, minutes, ...query }, meeting);
}
