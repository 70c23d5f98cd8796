import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { DAY } from '#rules/time.js';
import { updateUser } from '../app/models/users.js';
import { announce } from '../app/services/announce.js';
import { setStatus } from '../app/services/standing.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const man = (fields) => world.member({ gender: 'male', heightCm: 175, ...fields });
const men = (count, fields) => Promise.all(Array.from({ length: count }, () => man(fields)));
const idsOf = ({ items }) => items.map((item) => item.member.id);
const listOf = (member) => member.ok.get('/suggestions');
const setCriteria = (member, criteria) =>
  member.ok.put('/me/criteria', { ...OPEN_CRITERIA, ...criteria });
const sorted = (members) => members.map((member) => member.id).sort();

test('a card gives my criteria one by one, and theirs only as a count', async () => {
  const mei = await world.member({ criteria: { heightMin: 180, cities: ['taipei'] } });
  const hao = await man({ verified: true, criteria: { ageMax: 25, cities: ['tainan'] } });
  await mei.ok.put(`/follows/${hao.id}`);
  const { items, ...list } = await listOf(mei);
  const [{ member, ...card }] = items;
  assert.deepEqual(card, {
    score: 9,
    theyMeet: { age: true, height: false, education: true, city: true, zodiac: true },
    iMeet: 3,
    seen: false,
    following: true,
    followsMe: false,
    favourite: false,
  });
  assert.equal(member.id, hao.id);
  assert.doesNotMatch(JSON.stringify(member), /tainan|birthDate/);
  assert.deepEqual(list, {
    nextCursor: null,
    date: '2027-03-01',
    nextListAt: '2027-03-01T16:00:00.000Z',
    passed: 0,
    shortBecause: 'fewMembers',
  });
});

test('the list holds for the Taiwan day, whoever joins, and then rotates for a week', async () => {
  const mei = await world.member();
  const verified = await men(20, { verified: true });
  const others = await men(20);
  const [one, other] = await Promise.all([listOf(mei), listOf(mei)]);
  assert.deepEqual(idsOf(one), idsOf(other));
  assert.deepEqual(idsOf(one).sort(), sorted(verified));
  assert.equal(one.shortBecause, null);

  const firstPage = await mei.ok.get('/suggestions?limit=15');
  const lastPage = await mei.ok.get(`/suggestions?limit=15&cursor=${firstPage.nextCursor}`);
  assert.deepEqual([...idsOf(firstPage), ...idsOf(lastPage)], idsOf(one));

  const newcomer = await man({ verified: true });
  await setCriteria(mei, {});
  world.clock.set('2027-03-01T23:59:59+08:00');
  assert.deepEqual(idsOf(await listOf(mei)), idsOf(one));
  await mei.ok.put(`/passes/${newcomer.id}`);

  world.clock.set('2027-03-08T23:59:59+08:00');
  await world.runDueJobs();
  assert.deepEqual(idsOf(await listOf(mei)).sort(), sorted(others));
  world.clock.set('2027-03-09T00:00:00+08:00');
  assert.deepEqual(idsOf(await listOf(mei)).sort(), sorted(verified));
});

test('among equals, an even fit comes first, and then the less exposed', async () => {
  const mei = await world.member({ criteria: { heightMin: 170 } });
  const lin = await world.member();
  await men(19, { verified: true });
  const exposed = await man();
  await listOf(lin);
  const fresh = await man();
  assert.equal(idsOf(await listOf(mei)).at(-1), fresh.id);

  const yun = await world.member({ criteria: { heightMin: 170 } });
  for (const { id } of [exposed, fresh]) await yun.ok.put(`/passes/${id}`);
  await men(5, { criteria: { ageMax: 20, cities: ['yilan'] } });
  const even = await man({ heightCm: 160, criteria: { ageMax: 20 } });
  assert.equal(idsOf(await listOf(yun)).at(-1), even.id);
});

test('blocks, suspensions and deletions apply on every read, and free no place', async () => {
  const mei = await world.member();
  const everyone = await men(24);
  const shown = idsOf(await listOf(mei));
  const [blocked, blocker, suspended, deleted] = everyone.filter(({ id }) => shown.includes(id));
  await mei.ok.put(`/blocks/${blocked.id}`);
  await blocker.ok.put(`/blocks/${mei.id}`);
  await setStatus(world.ctx, suspended.id, 'suspended');
  await deleted.ok.delete('/me', { password: deleted.password });
  const gone = sorted([blocked, blocker, suspended, deleted]);
  const list = await listOf(mei);
  assert.deepEqual(
    idsOf(list),
    shown.filter((id) => !gone.includes(id)),
  );
  assert.equal(list.shortBecause, null);
  assert.deepEqual(await mei.ok.get('/suggestions/progress'), { unseen: 16 });
});

test('new criteria rescore the cards seen and replace the rest', async () => {
  const mei = await world.member({ criteria: { cities: ['taipei'] } });
  await men(20);
  const southern = await men(20, { city: 'tainan' });
  assert.deepEqual(await mei.ok.get('/suggestions/progress'), { unseen: null });
  const seen = idsOf(await listOf(mei)).slice(0, 3);
  await mei.ok.post('/suggestions/seen', { memberIds: [...seen, southern[0].id] });
  assert.deepEqual(await mei.ok.get('/suggestions/progress'), { unseen: 17 });

  await setCriteria(mei, { cities: ['tainan'] });
  const rescored = await listOf(mei);
  assert.deepEqual(
    rescored.items.map((card) => [card.member.city, card.score, card.seen]),
    [...Array(17).fill(['tainan', 10, false]), ...Array(3).fill(['taipei', 9, true])],
  );
  assert.deepEqual(idsOf(rescored).slice(17), seen);

  await setCriteria(mei, { cities: ['tainan'], mustHaves: ['city'] });
  const narrowed = await listOf(mei);
  assert.deepEqual([narrowed.items.length, narrowed.shortBecause], [17, 'dailyLimit']);
});

test('a short list stays short, says why, and is topped up as people join', async () => {
  const mei = await world.member({ criteria: { mustHaves: ['verified'] } });
  const unverified = await man();
  await man({ verified: true, criteria: { ageMax: 25, mustHaves: ['age'] } });
  const empty = await listOf(mei);
  assert.deepEqual([empty.items, empty.shortBecause], [[], 'mustHaves']);

  await mei.ok.put(`/passes/${unverified.id}`);
  await setCriteria(mei, {});
  assert.equal((await listOf(mei)).shortBecause, 'passes');
  const joined = await man();
  assert.deepEqual(idsOf(await listOf(mei)), [joined.id]);
  await men(21);
  assert.equal((await listOf(mei)).items.length, 20);
});

test('a pass can be undone, is listed and exported, and lapses after 90 days', async () => {
  const mei = await world.member();
  const [hao, wei] = await men(2, { nickname: '阿豪' });
  const shown = idsOf(await listOf(mei));
  await mei.ok.put(`/passes/${hao.id}`);
  const passed = await listOf(mei);
  assert.deepEqual([idsOf(passed), passed.passed], [[wei.id], 1]);
  await mei.ok.delete(`/passes/${hao.id}`);
  assert.deepEqual(idsOf(await listOf(mei)), shown);

  await mei.ok.put(`/passes/${wei.id}`);
  world.clock.advance(1000);
  await mei.ok.put(`/passes/${hao.id}`);
  const page = await mei.ok.get('/passes?limit=1');
  assert.deepEqual(idsOf(page), [hao.id]);
  assert.deepEqual(idsOf(await mei.ok.get(`/passes?cursor=${page.nextCursor}`)), [wei.id]);
  await wei.ok.put(`/blocks/${mei.id}`);
  const parts = await announce(world.ctx, 'exporting', { userId: mei.id });
  assert.deepEqual(Object.assign({}, ...parts).passes, [
    { nickname: '阿豪', at: world.clock.now() },
  ]);
  assertRefused(await mei.put(`/passes/${wei.id}`), 404, 'notFound');
  assertRefused(await mei.put(`/passes/${mei.id}`), 409, 'yourself');

  world.clock.advance(90 * DAY - 1);
  await hao.ok.get('/me');
  assert.deepEqual(idsOf(await listOf(mei)), []);
  world.clock.advance(1);
  assert.deepEqual(idsOf(await listOf(mei)), [hao.id]);
  assert.deepEqual(idsOf(await mei.ok.get('/passes')), []);
});

test('counts are rounded, and name the change that adds most', async () => {
  const mei = await world.member();
  await men(12, { birthDate: '1997-01-01' });
  await men(9, { birthDate: '1997-01-01', criteria: { cities: ['tainan'] } });
  await men(16, { birthDate: '1995-01-01' });
  await men(3, { birthDate: '1997-01-01', city: 'yilan' });
  const counts = (member, more) =>
    member.get(
      `/suggestions/counts?ageMin=28&ageMax=30&heightMin=140&heightMax=220&zodiacs=&${more}`,
    );

  assert.deepEqual((await counts(mei, 'cities=taipei')).body, {
    fitMe: 20,
    fitBothWays: 10,
    roundedTo: 10,
    bestChange: { kind: 'ageMax', code: null, criteria: { ageMax: 32 }, adds: 20 },
  });
  assert.deepEqual((await counts(mei, 'cities=yilan')).body, {
    fitMe: 0,
    fitBothWays: 0,
    roundedTo: 10,
    bestChange: {
      kind: 'city',
      code: 'taipei',
      criteria: { cities: ['yilan', 'taipei'] },
      adds: 20,
    },
  });
  assert.equal((await counts(mei, 'mustHaves=verified')).body.bestChange.kind, 'verified');

  const newcomer = await world.account();
  const { body } = await counts(newcomer, 'gender=female');
  assert.deepEqual([body.fitMe, body.fitBothWays], [20, null]);
  assertRefused(await counts(newcomer, ''), 400, 'invalidInput');
  const backwards = await mei.get(
    '/suggestions/counts?ageMin=40&ageMax=30&heightMin=140&heightMax=220',
  );
  assert.deepEqual(backwards.body.fields, { ageMax: 'belowMinimum' });
});

test('someone is suggested until 90 days after their last visit', async () => {
  const [stayed, left] = await men(2);
  world.clock.advance(10 * DAY);
  await stayed.ok.get('/me');
  world.clock.advance(85 * DAY);
  assert.deepEqual(idsOf(await listOf(await world.member())), [stayed.id]);
  await left.ok.get('/me');
  world.clock.advance(10 * DAY);
  assert.deepEqual(idsOf(await listOf(await world.member())), [left.id]);
});

test('at noon, recently active members who have not looked are reminded once', async () => {
  const [waiting, looked, away] = await men(3);
  const optedOut = await man({ settings: { notifySuggestions: false } });
  await listOf(looked);
  await updateUser(world.ctx, away.id, { lastActiveAt: new Date('2027-02-01') });
  const reminders = async (member) =>
    (await member.ok.get('/notifications')).items.map(({ kind, createdAt }) => [kind, createdAt]);
  const runAt = async (time) => {
    world.clock.set(`${time}:00+08:00`);
    await world.runDueJobs();
  };

  await runAt('2027-03-01T11:59');
  assert.deepEqual(await reminders(waiting), []);
  await runAt('2027-03-01T12:00');
  await runAt('2027-03-01T13:00');
  assert.deepEqual(await reminders(waiting), [['suggestionsReady', '2027-03-01T04:00:00.000Z']]);
  for (const member of [looked, away, optedOut]) assert.deepEqual(await reminders(member), []);

  await runAt('2027-03-02T23:00');
  assert.deepEqual(await reminders(looked), []);
  await runAt('2027-03-03T12:00');
  assert.deepEqual(await reminders(waiting), [['suggestionsReady', '2027-03-03T04:00:00.000Z']]);
});

test('only members past the wizard have suggestions', async () => {
  assertRefused(await world.guest.get('/suggestions'), 401, 'signInNeeded');
  assertRefused(await (await world.employee('staff')).get('/suggestions'), 403, 'forbidden');
  assertRefused(await (await world.account()).get('/suggestions'), 403, 'profileUnfinished');
});
