import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { violates } from '../../app/database/failures.js';
import {
  findIntroduction,
  insertIntroductions,
} from '../../app/models/introductions/introductions.js';
import { setStatus } from '../../app/services/standing.js';
import { addPair, inbox, saturday } from '../support/introductions.js';
import { serverForTests } from '../support/world.js';

const world = serverForTests();

async function addPairs(length) {
  const staff = await world.employee('staff');
  return Promise.all(Array.from({ length }, () => addPair(world, { staff })));
}

const send = (pair, changes) => pair.staff.post('/staff/introductions', pair.proposal(changes));
const outcomes = (responses) => responses.map(({ body }) => body.code ?? body.state).sort();

test('20 simultaneous proposals for one room leave exactly one', async () => {
  const pairs = await addPairs(20);
  const responses = await Promise.all(pairs.map((pair) => send(pair)));
  assert.deepEqual(outcomes(responses), ['proposed', ...Array(19).fill('roomClash')]);
  const board = await pairs[0].staff.ok.get('/staff/day-board?centreId=taipei&date=2027-03-06');
  assert.equal(board.items.length, 1);
});

test('simultaneous proposals for one member in three rooms leave exactly one', async () => {
  const pairs = await addPairs(3);
  const responses = await Promise.all(
    pairs.map((pair, index) => send(pair, { partnerId: pairs[0].hao.id, room: 'ABC'[index] })),
  );
  assert.deepEqual(outcomes(responses), ['memberClash', 'memberClash', 'proposed']);
});

test('the database refuses both clashes to a writer that takes no lock', async () => {
  const [pair] = await addPairs(1);
  const stored = await findIntroduction(world.ctx, (await pair.propose()).id);
  const refuses = (changes, constraint) =>
    assert.rejects(
      insertIntroductions(world.ctx, [{ ...stored, id: randomUUID(), ...changes }]),
      (error) => violates(error, constraint),
    );
  await refuses({ at: saturday('15:10') }, 'introductions_one_a_room');
  await refuses({ room: 'B' }, 'introduction_sides_one_place');
});

test('a block or suspension racing a proposal never leaves it live', async () => {
  const pairs = await addPairs(6);
  await Promise.all(
    pairs.flatMap((pair, index) => [
      send(pair, { room: 'ABC'[index % 3], at: saturday(index < 3 ? '14:00' : '18:00') }),
      index % 2
        ? pair.hao.ok.put(`/blocks/${pair.mei.id}`)
        : setStatus(world.ctx, pair.hao.id, 'suspended'),
    ]),
  );
  const board = await pairs[0].staff.ok.get('/staff/day-board?centreId=taipei&date=2027-03-06');
  assert.deepEqual(board.items, []);
});

test('simultaneous acceptances confirm once, and simultaneous yeses are revealed once', async () => {
  const [pair] = await addPairs(1);
  const both = (act) => Promise.all([pair.mei, pair.hao].map(act));
  await pair.propose();
  await both((member) => pair.answer(member, 'accept'));
  world.clock.set(saturday());
  await pair.staff.ok.post(`${pair.staffUrl}/held`);
  await both((member) =>
    member.ok.post(`${pair.url}/feedback`, { tookPlace: true, meetAgain: true }),
  );
  assert.deepEqual(
    await inbox(pair.hao),
    ['Proposed', 'Confirmed', 'FeedbackDue', 'Mutual'].map((kind) => `introduction${kind}`),
  );
});
