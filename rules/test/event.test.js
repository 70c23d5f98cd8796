import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { eventSchema, mayCancel, registrationObstacle, shownState } from '../event.js';
import { DAY, earlier, later } from '../time.js';
import { GENDERS } from '../vocabulary.js';

const TYPED = {
  title: ' 桌遊之夜 ',
  description: '分組進行。',
  indoor: true,
  venue: '台北中心',
  startAt: '2027-03-06T19:00:00+08:00',
  endAt: '2027-03-06T21:00:00+08:00',
  feeTwd: '１，２００',
  capacityMale: '８',
  capacityFemale: 8,
};
const EVENT = eventSchema.parse(TYPED);

const problemsWith = (changes) =>
  eventSchema
    .safeParse({ ...TYPED, ...changes })
    .error.issues.map(({ path, message }) => `${path} ${message}`);

test('an event is read as people type it, and is a draft unless it says otherwise', () => {
  const { title, feeTwd, capacityMale, state } = EVENT;
  assert.deepEqual([title, feeTwd, capacityMale, state], ['桌遊之夜', 1200, 8, 'draft']);
});

test('an event ends after it starts, and has a seat', () => {
  assert.deepEqual(problemsWith({ endAt: '2027-03-06T11:00:00Z' }), ['endAt endsBeforeStart']);
  assert.deepEqual(problemsWith({ capacityMale: 0, capacityFemale: '0' }), [
    'capacityFemale noSeats',
  ]);
  assert.deepEqual(problemsWith({ feeTwd: '-1' }), ['feeTwd tooSmall:0']);
});

test('cancelling is allowed at exactly 24 hours, and not a millisecond later', () => {
  const deadline = earlier(EVENT.startAt, DAY);
  assert.deepEqual(
    [mayCancel(EVENT, deadline), mayCancel(EVENT, later(deadline, 1))],
    [true, false],
  );
});

test('whoever comes, each quota fills exactly as far as it can', () => {
  const quota = fc.nat(5);
  const arrivals = fc.array(
    fc.record({ gender: fc.constantFrom(...GENDERS), verified: fc.boolean() }),
  );
  const fills = (male, female, verifiedOnly, members) => {
    const seats = { capacityMale: male, capacityFemale: female, taken: { male: 0, female: 0 } };
    const event = { ...EVENT, ...seats, verifiedOnly, state: 'open' };
    for (const member of members) {
      if (!registrationObstacle(event, member, earlier(event.startAt, 1)))
        event.taken[member.gender]++;
    }
    const eligible = (gender) =>
      members.filter((member) => member.gender === gender && (member.verified || !verifiedOnly))
        .length;
    assert.deepEqual(event.taken, {
      male: Math.min(male, eligible('male')),
      female: Math.min(female, eligible('female')),
    });
    assert.equal(
      shownState(event) === 'full',
      eligible('male') >= male && eligible('female') >= female,
    );
  };
  fc.assert(fc.property(quota, quota, fc.boolean(), arrivals, fills), { seed: 1 });
});
