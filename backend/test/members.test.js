import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { snapToGrid } from '#rules/position.js';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { recomputePopularity } from '../app/models/browsing/popularity.js';
import { positions, profileViews } from '../app/models/tables/members.js';
import { setStatus, setVerification } from '../app/services/standing.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const HERE = { lat: 25.0412, lng: 121.5437 };
const northBy = (km) => ({ ...HERE, lat: HERE.lat + km / 111.2 });
const names = ({ items }) => items.map((item) => (item.member ?? item).nickname);
const listed = async (member, url) => names(await member.ok.get(url));
const nearby = (member, { query = '', ...body } = {}) =>
  member.ok.post(`/nearby${query}`, { ...HERE, radiusKm: 5, ...body });
const rowsOf = (table) => world.ctx.db.select().from(table);

/** Each joins a minute after the last. */
async function join(people) {
  const members = [];
  for (const [nickname, fields] of Object.entries(people)) {
    world.clock.advance(MINUTE);
    members.push(await world.member({ nickname, ...fields }));
  }
  return members;
}

async function placed(nickname, position, fields) {
  const member = await world.member({ nickname, settings: { showNearby: true }, ...fields });
  await nearby(member, position);
  return member;
}

async function everyPage(fetchPage) {
  const all = [];
  let cursor = '';
  do {
    const page = await fetchPage(`limit=2${cursor && `&cursor=${cursor}`}`);
    all.push(...names(page));
    cursor = page.nextCursor;
  } while (cursor);
  return all;
}

const LISTS = ['visitors', 'followers', 'following', 'favourites'].map((list) => `/me/${list}`);
const DIRECTORIES = ['/members', '/members/new', '/members/ranking?gender=female'];

test('only active members past the wizard can browse', async () => {
  const [member, suspended] = await join({ Mei: {}, Banned: {} });
  await setStatus(world.ctx, suspended.id, 'suspended');
  const refused = [
    [world.guest, 401, 'signInNeeded'],
    [await world.account(), 403, 'profileUnfinished'],
    [suspended, 403, 'suspended'],
  ];
  for (const role of ['staff', 'agent', 'editor'])
    refused.push([await world.employee(role), 403, 'forbidden']);
  for (const [actor, ...refusal] of refused) {
    for (const url of [...LISTS, ...DIRECTORIES, '/me/blocks', `/members/${member.id}`])
      assertRefused(await actor.get(url), ...refusal);
    assertRefused(await actor.post('/nearby', { ...HERE, radiusKm: 5 }), ...refusal);
  }
  assert.deepEqual(await rowsOf(profileViews), []);
});

const WAYS_TO_VANISH = {
  'blocks me': (me, her) => her.ok.put(`/blocks/${me.id}`),
  'is blocked': (me, her) => me.ok.put(`/blocks/${her.id}`),
  'is suspended': (_, her) => setStatus(world.ctx, her.id, 'suspended'),
  'deletes her account': (_, her) => her.ok.delete('/me', { password: her.password }),
};
for (const [way, vanish] of Object.entries(WAYS_TO_VANISH)) {
  test(`someone who ${way} leaves every list`, async () => {
    const me = await world.member({ gender: 'male' });
    const her = await placed('Mei', HERE, { verified: true });
    await her.ok.get(`/members/${me.id}`);
    await her.ok.put(`/follows/${me.id}`);
    await me.ok.put(`/follows/${her.id}`);
    await me.ok.put(`/favourites/${her.id}`);
    async function assertEverywhere(expected) {
      for (const url of [...LISTS, ...DIRECTORIES])
        assert.deepEqual(await listed(me, url), expected, url);
      assert.deepEqual(names(await nearby(me)), expected);
    }
    await assertEverywhere(['Mei']);
    await vanish(me, her);
    await assertEverywhere([]);
    assertRefused(await me.get(`/members/${her.id}`), 404, 'notFound');
  });
}

describe('search', () => {
  test('applies every filter, ends included', async () => {
    const fits = { city: 'taichung', birthDate: '1999-06-15' };
    const [me] = await join({
      Myself: fits,
      Just25: { ...fits, birthDate: '2002-03-01', heightCm: 160, verified: true },
      Still30: { ...fits, birthDate: '1996-03-02', heightCm: 170, education: 'master' },
      Still24: { ...fits, birthDate: '2002-03-02' },
      Just31: { ...fits, birthDate: '1996-03-01' },
      Short: { ...fits, heightCm: 159 },
      Tall: { ...fits, heightCm: 171 },
      Northern: { ...fits, city: 'taipei' },
      Man: { ...fits, gender: 'male' },
    });
    const search = (more) =>
      listed(
        me,
        `/members?ageMin=25&ageMax=30&heightMin=160&heightMax=170&cities=taichung,yilan&${more}`,
      );
    assert.deepEqual(await search('educations='), ['Man', 'Still30', 'Just25']);
    assert.deepEqual(await search('gender=female'), ['Still30', 'Just25']);
    assert.deepEqual(await search('verified=true'), ['Just25']);
    assert.deepEqual(await search('verified=false'), ['Man', 'Still30']);
    assert.deepEqual(await search('educations=master,doctorate'), ['Still30']);
    assert.deepEqual(await search('zodiacs=gemini'), ['Man']);
    assert.deepEqual(await everyPage((paging) => me.ok.get(`/members?heightMin=163&${paging}`)), [
      'Man',
      'Northern',
      'Tall',
      'Just31',
      'Still24',
      'Still30',
    ]);
  });

  test('names the field that is wrong', async () => {
    const me = await world.member();
    const fieldsFor = async (query) => (await me.get(`/members?${query}`)).body.fields;
    assert.deepEqual(await fieldsFor('ageMin=31&ageMax=30'), { ageMax: 'belowMinimum' });
    assert.deepEqual(await fieldsFor('heightMin=139'), { heightMin: 'tooSmall:140' });
    assert.deepEqual(await fieldsFor('cursor=nonsense'), { cursor: 'invalid' });
  });
});

test('New this week holds a member for 7 days from verification, latest first', async () => {
  const [me, pending] = await join({ Me: {}, Pending: {}, First: { verified: true } });
  await setVerification(world.ctx, pending.id, 'pending');
  world.clock.advance(7 * DAY - 2 * MINUTE);
  await join({ Second: { verified: true } });
  assert.deepEqual(await listed(me, '/members/new'), ['Second', 'First']);
  world.clock.advance(MINUTE);
  assert.deepEqual(await listed(me, '/members/new'), ['Second']);
});

describe('a profile', () => {
  test('holds the public view and my side of the relation, and nothing private', async () => {
    const [me, her] = await join({ Me: {}, Mei: {} });
    await her.ok.put(`/follows/${me.id}`);
    await her.ok.put(`/favourites/${me.id}`);
    await setVerification(world.ctx, her.id, 'rejected', { reason: 'No document' });
    const { photos, ...profile } = await me.ok.get(`/members/${her.id}`);
    const { id, nickname, gender, heightCm, education, city, bio } = her;
    assert.equal(photos.length, 1);
    assert.deepEqual(profile, {
      ...{ id, nickname, gender, heightCm, education, city, bio, age: 29, zodiac: 'gemini' },
      ...{ popularity: 0, verified: false, badge: null },
      ...{ following: false, followsMe: true, favourite: false },
    });
  });

  test('lists each visitor once, at their latest visit, and never its owner', async () => {
    const [me, hao, yu] = await join({ Me: {}, Hao: {}, Yu: {} });
    for (const viewer of [hao, yu, hao, me]) {
      world.clock.advance(HOUR);
      await viewer.ok.get(`/members/${me.id}`);
    }
    const visitors = await me.ok.get('/me/visitors');
    assert.deepEqual(names(visitors), ['Hao', 'Yu']);
    assert.equal(world.clock.now() - new Date(visitors.items[0].at), HOUR);
  });
});

test('the blacklist shows a nickname alone, and only to the blocker', async () => {
  const [me, hao] = await join({ Me: {}, Hao: {} });
  await me.ok.put(`/blocks/${hao.id}`);
  assert.deepEqual((await me.ok.get('/me/blocks')).items, [
    { id: hao.id, nickname: 'Hao', at: world.clock.now().toISOString() },
  ]);
  assert.deepEqual(await listed(hao, '/me/blocks'), []);
});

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

test('my download has my lists and position, and deletion erases views and position', async () => {
  const [me, hao, pest] = [await placed('Me', HERE), ...(await join({ Hao: {}, Pest: {} }))];
  await hao.ok.get(`/members/${me.id}`);
  await hao.ok.put(`/follows/${me.id}`);
  await hao.ok.put(`/favourites/${me.id}`);
  await me.ok.get(`/members/${hao.id}`);
  await me.ok.put(`/blocks/${pest.id}`);
  const { activity } = await me.ok.get('/me/export');
  assert.deepEqual(
    ['visitors', 'followers', 'following', 'favourites', 'blocks'].map((list) =>
      names({ items: activity[list] }),
    ),
    [['Hao'], ['Hao'], [], [], ['Pest']],
  );
  assert.equal(activity.position.lat, snapToGrid(HERE).lat);

  await me.ok.delete('/me', { password: me.password });
  assert.deepEqual([await rowsOf(profileViews), await rowsOf(positions)], [[], []]);
});
