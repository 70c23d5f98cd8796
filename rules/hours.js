import { later, MINUTE, taiwanDate, taiwanInstant, weekdayOf } from './time.js';

export const SLOT_MINUTES = 30;

/** When the centre opens and closes on that date, as instants, or null if it stays closed. */
export function openingOn(centre, date) {
  const hours = centre.hours.find(({ weekday }) => weekday === weekdayOf(date));
  if (!hours || centre.closedDates.includes(date)) return null;
  return { opens: taiwanInstant(date, hours.open), closes: taiwanInstant(date, hours.close) };
}

export function isWithinHours(centre, start, minutes) {
  const opening = openingOn(centre, taiwanDate(start));
  return (
    opening !== null && start >= opening.opens && later(start, minutes * MINUTE) <= opening.closes
  );
}

/** Every half hour from opening at which something that long still ends by closing. */
export function startsOn(centre, date, minutes = SLOT_MINUTES) {
  const opening = openingOn(centre, date);
  if (!opening) return [];
  const spareMinutes = (opening.closes - opening.opens) / MINUTE - minutes;
  const length = Math.max(0, Math.floor(spareMinutes / SLOT_MINUTES) + 1);
  return Array.from({ length }, (_, slot) => later(opening.opens, slot * SLOT_MINUTES * MINUTE));
}
