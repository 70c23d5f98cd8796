import { DAY, HOUR, later } from '#rules/time.js';
import { TEST_START } from './clock.js';

/** The body of an open event of two hours, which starts `startsIn` after the tests' clock does. */
export const eventBody = ({ startsIn = 5 * DAY, ...changes } = {}) => ({
  title: 'Board game night',
  description: 'Small tables, and new partners every round.',
  theme: 'Games',
  indoor: true,
  venue: 'Taipei centre',
  startAt: later(TEST_START, startsIn).toISOString(),
  endAt: later(TEST_START, startsIn + 2 * HOUR).toISOString(),
  feeTwd: 1200,
  capacityMale: 2,
  capacityFemale: 1,
  verifiedOnly: false,
  state: 'open',
  ...changes,
});

export const PERK = {
  vendorName: '臺北 Coffee',
  title: 'Two coffees for one',
  body: 'Show your member card.',
  validUntil: '2027-03-31',
};

export const TICKET = { subject: 'My photo will not upload', body: 'It stops halfway.' };
