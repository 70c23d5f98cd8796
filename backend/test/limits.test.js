// Photos and wrong passwords have their limits tested in photos.test.js and auth.test.js.
import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, HOUR, SECOND } from '#rules/time.js';
import { PASSWORD } from './support/people.js';
import { openSocket } from './support/socket.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const repeat = (times, act) => Promise.all(Array.from({ length: times }, act));

function assertPastLimit(response, code, limit) {
  assertRefused(response, 429, code);
  assert.match(response.body.message, new RegExp(`At most ${limit} `));
  assert.ok(response.headers['retry-after'] > 0);
}

/** An object whose JSON is exactly that long. */
function paddedTo(bytes, fields) {
  const padding = 'x'.repeat(bytes - JSON.stringify({ ...fields, padding: '' }).length);
  return { ...fields, padding };
}

test('a JSON body holds 64 KB', async () => {
  const member = await world.member();
  const save = (bytes) => member.patch('/me/settings', paddedTo(bytes, { showNearby: true }));
  assert.equal((await save(65_536)).status, 200);
  const refused = await save(65_537);
  assertRefused(refused, 413, 'bodyTooLarge');
  assert.match(refused.body.message, /64 KB/);
});

test('a frame holds 16 KB', async () => {
  const socket = await (await world.member()).connect();
  socket.send(paddedTo(16_384, { type: 'ping' }));
  await socket.next('pong');
  socket.send(paddedTo(16_385, { type: 'ping' }));
  assert.equal(await socket.closed, 1009);
});

test('a socket takes 200 frames in 10 seconds', async () => {
  const socket = await (await world.member()).connect();
  await repeat(201, () => socket.send({ type: 'ping' }));
  const { code, details } = await socket.next('error');
  assert.deepEqual([code, details.limit], ['tooManyFrames', 200]);
  await socket.settle();
  assert.equal(socket.frames.splice(0).length, 200);

  world.clock.advance(10 * SECOND);
  socket.send({ type: 'ping' });
  await socket.next('pong');
});

test('a member makes 600 requests a minute, whatever others do', async (t) => {
  const [busy, other] = [await world.member(), await world.member()];
  // This limiter reads the process's clock.
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  await repeat(600, () => busy.ok.get('/centres'));
  assertPastLimit(await busy.get('/me'), 'tooManyRequests', 600);
  await other.ok.get('/me');
  t.mock.timers.tick(61 * SECOND);
  await busy.ok.get('/me');
});

test('an address makes 100 sign-ups an hour, and cannot claim to be another', async () => {
  async function signUp(login, from) {
    const response = await world.app.inject({
      ...{ method: 'POST', url: '/auth/register', ...from },
      payload: { login, password: PASSWORD, acceptTerms: true },
    });
    return { status: response.statusCode, body: response.json(), headers: response.headers };
  }
  // A refused login counts too, and costs no hashing.
  await repeat(99, () => signUp('not a login'));
  assert.equal((await signUp('100@example.com')).status, 201);
  const claimed = { headers: { 'x-forwarded-for': '192.0.2.1' } };
  assertPastLimit(await signUp('101@example.com', claimed), 'tooManySignUps', 100);
  assert.equal((await signUp('101@example.com', { remoteAddress: '192.0.2.1' })).status, 201);
  world.clock.advance(HOUR);
  assert.equal((await signUp('102@example.com')).status, 201);
});

test('a member makes 200 uploads a day', async () => {
  const member = await world.account();
  await repeat(199, () => member.post('/photos'));
  assert.equal((await member.upload()).status, 201);
  assertPastLimit(await member.upload(), 'tooManyUploads', 200);
  world.clock.advance(DAY);
  assert.equal((await member.upload()).status, 201);
});

test('a socket whose first frame is not a valid sign-in is closed unanswered', async () => {
  const { accessToken, refreshToken } = await world.member();
  for (const first of [
    null,
    { type: 'ping', accessToken },
    { type: 'auth', accessToken: refreshToken },
    { type: 'auth', accessToken: `${accessToken.split('.', 2).join('.')}.` },
  ]) {
    const socket = await openSocket(world.address);
    [first, { type: 'auth', accessToken }, { type: 'ping' }].forEach(socket.send);
    assert.equal(await socket.closed, 4401);
    assert.deepEqual(socket.frames, []);
  }
});
