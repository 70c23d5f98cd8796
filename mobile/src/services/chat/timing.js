import { DAY, HOUR, MINUTE, SECOND } from '#rules/time.js';

export const TIMING = {
  ack: 10 * SECOND,
  firstRetry: SECOND,
  longestRetry: 30 * SECOND,
  giveUp: DAY,
  giveUpCheck: MINUTE,
  typingEvery: 3 * SECOND,
  typingShown: 5 * SECOND,
  listsEvery: SECOND,
  // Photo addresses are signed, and last at least a day.
  addressLife: 12 * HOUR,
};

/** How long to wait after `failures` in a row, unless the server has said. */
export function retryDelay(timing, failures, failure) {
  const asked = failure.details?.retryAfterSeconds;
  if (asked) return asked * SECOND;
  return Math.min(timing.longestRetry, timing.firstRetry * 2 ** failures) * (1 - Math.random() / 2);
}
