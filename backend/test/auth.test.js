import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, MINUTE } from '#rules/time.js';
import { PASSWORD } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();
const { guest } = world;

const register = (login, password = PASSWORD) =>
  guest.post('/auth/register', { login, password, acceptTerms: true });
const signIn = (login, password = PASSWORD) => guest.post('/auth/login', { login, password });
const refresh = (refreshToken) => guest.post('/auth/refresh', { refreshToken });
const holderOf = ({ accessToken }) => world.actor({ accessToken });

test('every spelling of a phone number or e-mail is one account', async () => {
  for (const [first, ...others] of [
    [
      '0912345678',
      '0912-345-678',
      '+886 912 345 678',
      '０９１２３４５６７８',
      ' 0912 345 678 ',
      '(+886) 912345678',
      '+886 0912345678',
    ],
    ['Mei@Example.com', ' mei@example.COM ', 'ｍｅｉ＠example.com'],
  ]) {
    const { body } = await register(first);
    for (const spelling of others) {
      assert.equal((await signIn(spelling)).body.user?.id, body.user.id, spelling);
      assertRefused(await register(spelling), 409, 'loginTaken');
    }
  }
});

test('sign-up names each bad field', async () => {
  const { body } = await guest.post('/auth/register', {
    login: 'a@example.com',
    password: 'short',
  });
  assert.deepEqual(body.fields, { password: 'tooShort:8', acceptTerms: 'acceptTerms' });
  assert.deepEqual((await register('12345')).body.fields, { login: 'login' });
});

test('a long Chinese password counts to its last character', async () => {
  await register('a@example.com', `${'密'.repeat(60)}甲`);
  assertRefused(await signIn('a@example.com', `${'密'.repeat(60)}乙`), 401, 'wrongCredentials');
});

test('a wrong login and a wrong password get the same answer', async () => {
  const { login } = await world.account();
  assert.deepEqual(
    (await signIn('nobody@example.com')).body,
    (await signIn(login, 'not it at all')).body,
  );
});

test('ten wrong passwords lock the account for 15 minutes, and right ones never count', async () => {
  const { login } = await world.account();
  for (let attempt = 0; attempt < 11; attempt++) assert.equal((await signIn(login)).status, 200);
  const guesses = await Promise.all(
    Array.from({ length: 12 }, () => signIn(login, 'not it at all')),
  );
  assert.equal(guesses.filter(({ status }) => status === 401).length, 10);
  assertRefused(await signIn(login), 429, 'tooManyAttempts');
  world.clock.advance(15 * MINUTE);
  assert.equal((await signIn(login)).status, 200);
});

test('an access token lasts 15 minutes', async () => {
  const device = holderOf(await world.account());
  world.clock.advance(14 * MINUTE);
  assert.equal((await device.get('/me')).status, 200);
  world.clock.advance(2 * MINUTE);
  assertRefused(await device.get('/me'), 401, 'signInNeeded');
});

test('a refresh token stays valid until its successor is used', async () => {
  const { refreshToken: first } = await world.account();
  const second = (await refresh(first)).body.refreshToken;
  assert.notEqual(second, first);
  assert.equal((await refresh(first)).body.refreshToken, second);
  assert.equal((await holderOf((await refresh(second)).body).get('/me')).status, 200);
  assertRefused(await refresh(first), 401, 'signInNeeded');
  assertRefused(await refresh('nonsense'), 401, 'signInNeeded');
});

test('a session unused for 90 days ends', async () => {
  const { refreshToken } = await world.account();
  world.clock.advance(91 * DAY);
  assertRefused(await refresh(refreshToken), 401, 'signInNeeded');
});

test("signing out ends that device's tokens and socket, and no other's", async () => {
  const member = await world.member();
  const otherDevice = holderOf((await signIn(member.login)).body);
  const socket = await member.connect();
  await member.ok.post('/auth/logout');
  assert.equal(await socket.closed, 4401);
  assertRefused(await member.get('/me'), 401, 'signInNeeded');
  assertRefused(await refresh(member.refreshToken), 401, 'signInNeeded');
  assert.equal((await otherDevice.get('/me')).status, 200);
});

test('no sign-in that was under way outlives a change of password, nor does a reset code', async () => {
  const [member, staff] = [await world.member(), await world.employee('staff')];
  const { code } = await staff.ok.post(`/staff/members/${member.id}/reset-code`);
  const sessions = [];
  async function keepSigningIn() {
    for (let answer; (answer = await signIn(member.login)).status === 200;)
      sessions.push(answer.body);
  }
  sessions.push((await signIn(member.login)).body);
  await Promise.all([
    ...Array.from({ length: 4 }, keepSigningIn),
    member.ok.put('/me/password', { password: PASSWORD, newPassword: 'battery staple' }),
  ]);
  for (const { refreshToken } of sessions)
    assertRefused(await refresh(refreshToken), 401, 'signInNeeded');
  const reset = await guest.post('/auth/reset', { login: member.login, code, password: PASSWORD });
  assert.deepEqual(reset.body.fields, { code: 'wrongResetCode' });
});
