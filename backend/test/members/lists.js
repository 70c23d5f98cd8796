import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { snapToGrid } from '#rules/position.js';
import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { positions, profileViews } from '../../app/models/tables/members.js';
import { setStatus, setVerification } from '../../app/services/standing.js';
import {
  everyPage,
  HERE,
  join,
  listed,
  names,
  nearby,
  placed,
  rowsOf,
} from '../support/browsing.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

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
