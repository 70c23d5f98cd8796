import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY } from '#rules/time.js';
import { recomputePopularity } from '../../app/models/browsing/popularity.js';
import { setStatus } from '../../app/services/standing.js';
import { join, listed } from '../support/browsing.js';
import { world } from '../support/sharedWorld.js';

describe('popularity', () => {
  test('is followers, twice the favourites and a tenth of recent viewers, from active members', async () => {
    const star = await world.member();
    const fans = await join(
      Object.fromEntries([...'abcdefghij'].map((letter) => [`Fan ${letter}`, {}])),
    );
    for (const fan of [...fans, ...fans]) await fan.ok.get(`/members/${star.id}`);
    for (const fan of fans.slice(0, 3)) await fan.ok.put(`/follows/${star.id}`);
    for (const fan of fans.slice(0, 2)) await fan.ok.put(`/favourites/${star.id}`);
    const popularity = async () => (await star.ok.get('/me')).profile.popularity;
    await world.runDueJobs();
    assert.equal(await popularity(), 3 + 4 + 1);

    await setStatus(world.ctx, fans[0].id, 'suspended');
    await recomputePopularity(world.ctx, 2);
    assert.equal(await popularity(), 2 + 2 + 0);

    await setStatus(world.ctx, fans[0].id, 'active');
    world.clock.advance(30 * DAY);
    await world.runDueJobs();
    assert.equal(await popularity(), 3 + 4 + 0);
  });

  test('ranks by gender, then the earlier badge, with the unverified last and opt-outs absent', async () => {
    const [me, , , , liked] = await join({
      Me: { gender: 'male' },
      Plain: {},
      Earlier: { verified: true },
      Later: { verified: true },
      Liked: {},
      Shy: { verified: true, settings: { showInRanking: false } },
    });
    await me.ok.put(`/follows/${liked.id}`);
    await world.runDueJobs();
    assert.deepEqual(await listed(me, '/members/ranking?gender=female'), [
      'Liked',
      'Earlier',
      'Later',
      'Plain',
    ]);
    assert.deepEqual(await listed(me, '/members/ranking?gender=male'), ['Me']);
  });
});

test('the ranking holds 50, with no gap for a hidden member', async () => {
  const me = await world.member({ gender: 'male' });
  await Promise.all(Array.from({ length: 51 }, () => world.member()));
  const ranked = async () => (await me.ok.get('/members/ranking?gender=female')).items;
  const before = await ranked();
  await me.ok.put(`/blocks/${before[0].id}`);
  assert.deepEqual([before.length, (await ranked()).length], [50, 50]);
});
