import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { isWithinHours } from '../hours.js';
import { ANSWERS, isLive } from '../introduction.js';
import { advance, propose } from '../introductionMachine.js';
import { offerSlots } from '../introductionSlots.js';
import { seenBy } from '../introductionView.js';
import { CELLS, isFreeAt } from '../matchRequest.js';
import { DAY, HOUR, later, MINUTE, taiwanInstant } from '../time.js';

const START = taiwanInstant('2027-03-01', '10:00');
const MEMBERS = ['mei', 'hao'];
const proposed = (at = later(START, 5 * DAY)) =>
  propose(
    { memberId: 'mei', partnerId: 'hao', centreId: 'taipei', room: 'A', minutes: 60, at },
    START,
  );

const by = fc.constantFrom(...MEMBERS);
const just = (type, fields) => fc.record({ type: fc.constant(type), ...fields });
const behind = fc.constantFrom(0, 0, 0, 1);
const feedback = fc.record({
  tookPlace: fc.constant(true),
  meetAgain: fc.constantFrom(true, true, false),
});
const weighted = (weight, arbitrary) => ({ weight, arbitrary });

// Weighted towards the way to a meeting, or almost every sequence would end before one.
const step = fc.oneof(
  weighted(14, just('answer', { by, behind, answer: fc.constant('accept') })),
  weighted(2, just('answer', { by, behind, answer: fc.constantFrom(...ANSWERS) })),
  weighted(2, just('move', { hours: fc.integer({ min: -2, max: 100 }) })),
  weighted(1, just('move', { place: fc.constantFrom({ room: 'B' }, { centreId: 'tainan' }) })),
  weighted(2, just('wait', { hours: fc.integer({ min: 0, max: 80 }) })),
  weighted(4, just('waitForStart')),
  weighted(6, just('hold')),
  weighted(6, just('feedback', { by, feedback })),
  weighted(3, just('reveal')),
  weighted(2, fc.oneof(just('askToMove', { by, behind }), just('keepTime'), just('lapse'))),
  weighted(
    1,
    fc.oneof(
      just('checkPlace', { fits: fc.boolean() }),
      just('arrive', { memberId: by, arrived: fc.boolean() }),
    ),
  ),
  weighted(
    1,
    fc.oneof(
      just('withdraw', { by }),
      just('cancel', { cause: fc.constantFrom('blocked', 'suspended', 'staffCancelled') }),
      just('noShow', { memberIds: fc.subarray(MEMBERS, { minLength: 1 }) }),
    ),
  ),
);

/** Calls `check(before, action, after, now)` for every action that the machine allows. */
function play(steps, check) {
  let [introduction, now] = [proposed(), START];
  for (const { hours, behind: versions, ...action } of steps) {
    if (action.type === 'wait') now = later(now, hours * HOUR);
    else if (action.type === 'waitForStart') now = new Date(Math.max(now, introduction.at));
    else {
      if (hours !== undefined) action.place = { at: later(now, hours * HOUR) };
      if (versions !== undefined) action.version = introduction.version - versions;
      const after = advance(introduction, action, now);
      if (after.refused) continue;
      check(introduction, action, after, now);
      introduction = after;
    }
  }
  return introduction;
}

const forAllSequences = (check) =>
  fc.assert(fc.property(fc.array(step, { maxLength: 40, size: 'max' }), check), {
    seed: 4,
    numRuns: 3000,
  });

test('nothing is held without two acceptances of the very time and centre, nor before its start', () => {
  const reached = { held: 0, heldAfterMove: 0, mutual: 0 };
  const termsOf = ({ version, at, centreId }) => `${version} ${at.getTime()} ${centreId}`;
  forAllSequences((steps) => {
    const accepted = {};
    const last = play(steps, (before, action, after, now) => {
      if (action.type === 'answer') {
        assert.equal(action.version, before.version);
        accepted[action.by] = action.answer === 'accept' && termsOf(before);
      }
      if (['accepted', 'held'].includes(after.state))
        assert.deepEqual(accepted, { mei: termsOf(after), hao: termsOf(after) });
      if (after.state === 'held' && before.state !== 'held')
        assert.deepEqual([before.state, action.type, now >= after.at], ['accepted', 'hold', true]);
      if (!isLive(before))
        assert.deepEqual([after.state, termsOf(after)], [before.state, termsOf(before)]);
      if (after.mutualAt)
        assert.ok(after.state === 'held' && after.sides.every((side) => side.feedback.meetAgain));
    });
    reached.held += last.state === 'held';
    reached.heldAfterMove += last.state === 'held' && last.version > 1;
    reached.mutual += Boolean(last.mutualAt);
  });
  for (const [what, count] of Object.entries(reached)) assert.ok(count >= 20, `${what}: ${count}`);
});

test('what one member does changes nothing for the other who has not answered, unless it ends', () => {
  forAllSequences((steps) => {
    play(steps, (before, action, after, now) => {
      if (action.by === 'hao' && !before.sides[0].answer && isLive(after))
        assert.deepEqual(seenBy(after, 'mei', now), seenBy(before, 'mei', now));
    });
  });
});

test('a proposal has 72 hours, or until two hours before the meeting', () => {
  assert.deepEqual(proposed().respondBy, later(START, 72 * HOUR));
  assert.deepEqual(proposed(later(START, DAY)).respondBy, later(START, 22 * HOUR));
  assert.deepEqual(proposed(later(START, 2 * HOUR)), { refused: 'tooSoon' });
});

test('once both have answered, a wish for another time outlives the 72 hours', () => {
  const answer = (introduction, who, given) =>
    advance(introduction, { type: 'answer', by: who, answer: given }, START);
  const stateLater = (introduction) =>
    advance(introduction, { type: 'lapse' }, later(START, 73 * HOUR)).state;
  const oneAnswer = answer(proposed(), 'mei', 'anotherTime');
  assert.equal(stateLater(oneAnswer), 'cancelled');
  assert.equal(stateLater(answer(oneAnswer, 'hao', 'accept')), 'proposed');
});

test('an offered slot is always open, free and suits both', () => {
  const hours = [2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '13:30', close: '21:30' }));
  const centre = { id: 'taipei', hours, closedDates: ['2027-03-04'], rooms: ['A', 'B'] };
  const meeting = fc.record({
    centreId: fc.constantFrom('taipei', 'tainan'),
    room: fc.constantFrom('A', 'B'),
    at: fc
      .tuple(fc.integer({ min: 1, max: 5 }), fc.integer({ min: 14, max: 42 }))
      .map(([days, quarters]) => later(START, days * DAY + quarters * 15 * MINUTE)),
    minutes: fc.constant(60),
    partnerId: fc.constantFrom('hao', 'someone', 'another'),
  });
  let offered = 0;
  const grid = fc.subarray(CELLS);
  const property = fc.property(
    fc.array(meeting, { maxLength: 30, size: 'max' }),
    grid,
    grid,
    (booked, ...grids) => {
      const people = MEMBERS.map((id, side) => ({ id, availability: grids[side] }));
      for (const { at, rooms } of offerSlots({ centre, minutes: 60, booked, people }, START)) {
        offered += 1;
        assert.ok(isWithinHours(centre, at, 60) && grids.every((cells) => isFreeAt(cells, at)));
        for (const other of booked) {
          const apart = Math.abs(other.at - at) / MINUTE;
          if (other.partnerId === 'hao') assert.ok(apart >= 60);
          if (other.centreId === 'taipei' && rooms.includes(other.room)) assert.ok(apart >= 75);
        }
      }
    },
  );
  fc.assert(property, { seed: 4, numRuns: 60 });
  assert.ok(offered > 100);
});
