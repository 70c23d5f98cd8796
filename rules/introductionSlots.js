import { isWithinHours, startsOn } from './hours.js';
import { DAYS_AHEAD, LAST_ANSWER_BEFORE, TIDYING_MINUTES } from './introduction.js';
import { cellAt, isFreeAt } from './matchRequest.js';
import { DAY, HOUR, later, MINUTE, shiftDate, taiwanDate, taiwanInstant } from './time.js';

export const OFFER_DAYS = 28;
const OFFERS = 12;
const OFFERS_A_DAY = 3;
const OFFERS_APART = 1.5 * HOUR;
const NOTICE_TO_ANSWER = DAY;

export const endOf = ({ at, minutes }) => later(at, minutes * MINUTE);
export const roomFreeAfter = (meeting) => later(endOf(meeting), TIDYING_MINUTES * MINUTE);

const overlap = (one, other, until) => one.at < until(other) && other.at < until(one);
export const shareRoom = (one, other) =>
  one.centreId === other.centreId && one.room === other.room && overlap(one, other, roomFreeAfter);
export const shareTime = (one, other) => overlap(one, other, endOf);

/** Why the centre cannot host that meeting, or null. */
export function placeRefusal(centre, { at, minutes, room }, now) {
  if (!centre.rooms.includes(room)) return 'unknownRoom';
  if (!isWithinHours(centre, at, minutes)) return 'meetingOutsideHours';
  return at > later(now, DAYS_AHEAD * DAY) ? 'meetingTooFarAhead' : null;
}

/**
 * Every start on that date with a free room and neither member in another meeting. A search is
 * { centre, minutes, booked: [meeting], people: [{ id, availability }] }, the requester first.
 */
export function freeSlotsOn({ centre, minutes, booked, people }, date, now) {
  const midnight = taiwanInstant(date);
  const thatDay = booked.filter(({ at }) => at >= midnight && at - midnight < DAY);
  const theirs = thatDay.filter(({ memberId, partnerId }) =>
    people.some(({ id }) => id === memberId || id === partnerId),
  );
  return startsOn(centre, date, minutes)
    .filter((at) => at > later(now, LAST_ANSWER_BEFORE))
    .filter((at) => !theirs.some((meeting) => shareTime(meeting, { at, minutes })))
    .map((at) => ({
      at,
      rooms: centre.rooms.filter(
        (room) =>
          !thatDay.some((meeting) =>
            shareRoom(meeting, { centreId: centre.id, room, at, minutes }),
          ),
      ),
      suitsMember: isFreeAt(people[0].availability, at),
      suitsPartner: isFreeAt(people[1].availability, at),
    }))
    .filter(({ rooms }) => rooms.length > 0);
}

/** The next slots that suit both, spread over days and leaving a day to answer. */
export function offerSlots(search, now, avoided) {
  const offers = [];
  for (let day = 0; day < OFFER_DAYS && offers.length < OFFERS; day += 1) {
    const chosen = [];
    for (const slot of freeSlotsOn(search, shiftDate(taiwanDate(now), day), now)) {
      const suits =
        slot.suitsMember && slot.suitsPartner && slot.at >= later(now, NOTICE_TO_ANSWER);
      const isApart = [chosen.at(-1)?.at, avoided].every(
        (taken) => !taken || Math.abs(slot.at - taken) >= OFFERS_APART,
      );
      if (suits && isApart && chosen.length < OFFERS_A_DAY) chosen.push(slot);
    }
    offers.push(...chosen);
  }
  return offers.slice(0, OFFERS);
}

/** The cells of the weekly grid in which the centre can usually host a meeting. */
export function openCells(centre, minutes) {
  const anyWeek = Array.from({ length: 7 }, (_, day) => shiftDate('2024-01-01', day));
  const usual = { ...centre, closedDates: [] };
  return new Set(anyWeek.flatMap((date) => startsOn(usual, date, minutes).map(cellAt)));
}
