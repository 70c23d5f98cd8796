import { HOUR } from '#rules/time.js';

const HALF_HOUR = HOUR / 2;

/**
 * Lays a day out from top to bottom: its opening hours, stretched to take in any meeting that they
 * no longer cover. `topOf(instant)` is a distance from the top.
 */
export function timeScale({ opening, items }, hourHeight) {
  const instants = [
    ...(opening ? [opening.opens, opening.closes] : []),
    ...items.flatMap(({ at, roomFreeAt }) => [at, roomFreeAt]),
  ].map((instant) => new Date(instant) / HALF_HOUR);
  const first = Math.floor(Math.min(...instants));
  const halves = Math.ceil(Math.max(...instants)) - first;
  return {
    marks: Array.from({ length: halves + 1 }, (_, half) => new Date((first + half) * HALF_HOUR)),
    height: (halves * hourHeight) / 2,
    topOf: (instant) => ((new Date(instant) / HALF_HOUR - first) * hourHeight) / 2,
  };
}
