import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { DAY } from '#rules/time.js';
import { PROFILE } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const edit = (member, changes) =>
  member.put('/me/profile', { ...PROFILE, photos: member.photos, ...changes });

test('a profile is invisible, and browses nothing, until its criteria are saved', async () => {
  const [newcomer, other] = [await world.account(), await world.member()];
  await newcomer.ok.put('/me/profile', {
    ...PROFILE,
    photos: [(await newcomer.upload()).body.url],
  });
  assertRefused(await other.put(`/follows/${newcomer.id}`), 404, 'notFound');
  assertRefused(await newcomer.put(`/follows/${other.id}`), 403, 'profileUnfinished');

  const { profile, user } = await newcomer.ok.put('/me/criteria', OPEN_CRITERIA);
  assert.deepEqual([profile.age, profile.zodiac, profile.showNearby], [29, 'gemini', false]);
  assert.equal(user.passwordHash, undefined);
  assert.equal((await other.put(`/follows/${newcomer.id}`)).status, 204);
});

test("a member turns 18 at Taiwan's midnight", async () => {
  const member = await world.member();
  world.clock.set('2027-03-01T23:59:59+08:00');
  assert.deepEqual((await edit(member, { birthDate: '2009-03-02' })).body.fields, {
    birthDate: 'underAge:18',
  });
  world.clock.advance(1000);
  assert.equal((await edit(member, { birthDate: '2009-03-02' })).body.profile.age, 18);
});

test('input as people type it is stored clean', async () => {
  const { body } = await edit(await world.member(), {
    nickname: '　小晴 ',
    heightCm: '１６５',
    birthDate: '1995/3/8',
  });
  assert.deepEqual(
    [body.profile.nickname, body.profile.heightCm, body.profile.birthDate],
    ['小晴', 165, '1995-03-08'],
  );
});

test('each bad field is named', async () => {
  const member = await world.member();
  const { body } = await edit(member, {
    nickname: '晴',
    heightCm: 221,
    city: 'tokyo',
    bio: '字'.repeat(501),
    photos: [],
  });
  assert.deepEqual(body.fields, {
    nickname: 'tooShort:2',
    heightCm: 'tooLarge:220',
    city: 'invalid',
    bio: 'tooLong:500',
    photos: 'photoNeeded',
  });
  const criteria = await member.put('/me/criteria', { ...OPEN_CRITERIA, ageMin: 40, ageMax: 30 });
  assert.deepEqual(criteria.body.fields, { ageMax: 'belowMinimum' });
});

test('gender and birth date are locked once verified', async () => {
  const member = await world.member({ verified: true });
  assertRefused(await edit(member, { gender: 'male' }), 409, 'lockedByVerification');
  assert.equal((await edit(member, { bio: '新的介紹' })).body.profile.bio, '新的介紹');
});

test("nobody attaches another's upload, and the refusal loses nothing", async () => {
  const [member, other] = [await world.member(), await world.member()];
  assert.deepEqual((await edit(member, { photos: other.photos })).body.fields, {
    photos: 'unknownPhoto',
  });
  await world.runDueJobs();
  assert.equal((await world.guest.get(member.photos[0])).status, 200);
});

test('an old draft keeps its photos, in order, and a removed photo is erased', async () => {
  const member = await world.member();
  const uploads = [(await member.upload()).body, (await member.upload()).body];
  world.clock.advance(10 * DAY);
  assert.equal((await world.guest.get(uploads[0].url)).status, 404);
  const [removed] = (await member.ok.get('/me')).profile.photos;

  const { photos } = (await edit(member, { photos: [uploads[1].url, uploads[0].url] })).body
    .profile;
  await world.runDueJobs();
  assert.deepEqual(
    photos.map((url) => url.split('/')[2]),
    [uploads[1].id, uploads[0].id],
  );
  assert.equal((await world.guest.get(photos[0])).status, 200);
  assert.equal((await world.guest.get(removed)).status, 404);
});

test('a setting changes alone', async () => {
  const member = await world.member({ settings: { showInRanking: false } });
  const { profile } = await member.ok.patch('/me/settings', { showNearby: true });
  assert.deepEqual([profile.showNearby, profile.showInRanking], [true, false]);
});

test('employees have no profile to save', async () => {
  assertRefused(
    await (await world.employee('staff')).put('/me/criteria', OPEN_CRITERIA),
    403,
    'forbidden',
  );
});
