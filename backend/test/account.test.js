import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setStatus } from '../app/services/standing.js';
import { PASSWORD } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests({ OPERATOR_NAME: '範例公司' });

const signIn = ({ login }, password = PASSWORD) =>
  world.guest.post('/auth/login', { login, password });
const register = ({ login }) =>
  world.guest.post('/auth/register', { login, password: PASSWORD, acceptTerms: true });
const secondDevice = async (member) =>
  world.actor({ accessToken: (await signIn(member)).body.accessToken });

test('a password change needs the old one, and signs out every other device', async () => {
  const member = await world.member();
  const other = await secondDevice(member);
  const change = (password) =>
    member.put('/me/password', { password, newPassword: 'battery staple' });
  assert.deepEqual((await change('not the password')).body.fields, { password: 'wrongPassword' });
  assert.equal((await change(PASSWORD)).status, 204);
  assert.deepEqual([(await member.get('/me')).status, (await other.get('/me')).status], [200, 401]);
  assert.deepEqual(
    [(await signIn(member)).status, (await signIn(member, 'battery staple')).status],
    [401, 200],
  );
});

test('signing out of other devices closes their sockets', async () => {
  const member = await world.member();
  const socket = await (await secondDevice(member)).connect();
  await member.ok.delete('/me/other-sessions');
  assert.equal(await socket.closed, 4401);
  assert.equal((await member.get('/me')).status, 200);
});

test('deletion needs the password, erases the photos and frees the login', async () => {
  const member = await world.member();
  assertRefused(await member.delete('/me', { password: 'not the password' }), 400, 'invalidInput');
  await member.ok.delete('/me', { password: PASSWORD });
  assertRefused(await member.get('/me'), 401, 'signInNeeded');
  assertRefused(await world.guest.get(member.photos[0]), 404, 'notFound');
  assert.equal((await register(member)).status, 201);
});

test('a suspended member can sign in and delete the account, but not come back', async () => {
  const member = await world.member();
  await setStatus(world.ctx, member.id, 'suspended');
  await (await secondDevice(member)).ok.delete('/me', { password: PASSWORD });
  assertRefused(await register(member), 409, 'loginTaken');
});

test('my data holds my own view and no secret', async () => {
  const member = await world.member();
  const data = await member.ok.get('/me/export');
  assert.deepEqual([data.user.login, data.profile.birthDate], [member.login, member.birthDate]);
  assert.doesNotMatch(JSON.stringify(data), /argon2|Hash/);
});

test('anyone can read who runs the service', async () => {
  const { name, centres } = await world.guest.ok.get('/operator');
  assert.deepEqual([name, centres.length], ['範例公司', 5]);
});
