import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPerson } from '../app/models/ranking/people.js';
import { rankCandidates } from '../app/models/ranking/rank.js';
import { serverForTests } from './support/world.js';

const world = serverForTests();

test('filters and verifiedOnly narrow the ranking and change no score', async () => {
  const { id } = await world.member({ criteria: { cities: ['tainan'], heightMin: 175 } });
  const man = (fields) => world.member({ gender: 'male', heightCm: 180, ...fields });
  const twelve = await man({ city: 'tainan', verified: true });
  const eleven = await man({ verified: true });
  const eight = await man({ heightCm: 170 });
  const rank = async (options) =>
    (
      await rankCandidates(world.ctx, await findPerson(world.ctx, id), { limit: 20, ...options })
    ).map((row) => [row.id, row.score]);

  const all = [
    [twelve.id, 12],
    [eleven.id, 11],
    [eight.id, 8],
  ];
  assert.deepEqual(await rank(), all);
  assert.deepEqual(await rank({ verifiedOnly: true }), all.slice(0, 2));
  assert.deepEqual(await rank({ filters: { cities: ['taipei'] } }), all.slice(1));
  assert.deepEqual(await rank({ filters: { heightMax: 172, ageMin: undefined } }), all.slice(2));
  assert.deepEqual(await rank({ demoted: [twelve.id] }), [all[1], all[0], all[2]]);
});
