import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { snapToGrid } from '#rules/position.js';
import { DAY, MINUTE } from '#rules/time.js';
import { positions } from '../../app/models/tables/members.js';
import { everyPage, HERE, names, nearby, northBy, placed, rowsOf } from '../support/browsing.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

describe('Nearby', () => {
  test('lists those within the radius, nearest first, in whole kilometres', async () => {
    for (const km of [24, 0, 26, 8, 3]) await placed(`${km} km`, northBy(km));
    const me = await placed('Me', HERE);
    const distances = async (radiusKm) =>
      (await nearby(me, { radiusKm })).items.map(({ distanceKm }) => distanceKm);
    assert.deepEqual(await distances(5), [1, 3]);
    assert.deepEqual(await distances(10), [1, 3, 8]);
    assert.deepEqual(await distances(25), [1, 3, 8, 24]);
    assert.doesNotMatch(JSON.stringify(await nearby(me)), /"lat"|"lng"/);
    assertRefused(await me.post('/nearby', { ...HERE, radiusKm: 1 }), 400, 'invalidInput');
  });

  test('pages through members on one grid point without repeating or missing any', async () => {
    for (const letter of 'abcdefg') await placed(`Here ${letter}`, northBy(2));
    const me = await world.member();
    const paged = await everyPage((paging) => nearby(me, { query: `?${paging}` }));
    assert.equal(new Set(paged).size, 7);
    assert.deepEqual(paged, names(await nearby(me)));
  });

  test('a cursor shows no distance, cannot be altered, and measures nothing from elsewhere', async () => {
    for (const km of [1, 2, 3]) await placed(`${km} km`, northBy(km));
    const me = await world.member();
    const { nextCursor } = await nearby(me, { query: '?limit=1' });
    const query = `?cursor=${nextCursor}`;
    assert.doesNotMatch(Buffer.from(nextCursor, 'base64url').toString(), /\d\.\d{4}/);
    assert.deepEqual(names(await nearby(me, { query })), ['2 km', '3 km']);
    assert.deepEqual(await nearby(me, { query, ...northBy(4) }), await nearby(me, { query }));
    const altered = `/nearby?cursor=${[...nextCursor].reverse().join('')}`;
    assertRefused(await me.post(altered, { ...HERE, radiusKm: 5 }), 400, 'invalidInput');
  });

  test('stores only a grid point, and only while showNearby is on', async () => {
    const me = await world.member();
    await nearby(me);
    assert.deepEqual(await rowsOf(positions), []);
    await me.ok.patch('/me/settings', { showNearby: true });
    await nearby(me);
    await me.ok.patch('/me/settings', { showInRanking: false });
    assert.deepEqual(await rowsOf(positions), [
      { userId: me.id, ...snapToGrid(HERE), at: world.clock.now() },
    ]);
    await me.ok.patch('/me/settings', { showNearby: false });
    assert.deepEqual(await rowsOf(positions), []);
  });

  test('leaves out, and erases, a position older than 24 hours', async () => {
    const her = await placed('Mei', northBy(3));
    world.clock.advance(DAY);
    const me = await placed('Me', HERE);
    const seen = async () => [
      names(await nearby(me)),
      (await me.ok.get(`/members/${her.id}`)).distanceKm,
    ];
    assert.deepEqual(await seen(), [['Mei'], 3]);
    world.clock.advance(MINUTE);
    assert.deepEqual(await seen(), [[], undefined]);
    await world.runDueJobs();
    assert.deepEqual(
      (await rowsOf(positions)).map(({ userId }) => userId),
      [me.id],
    );
  });
});
