import { MINUTE } from '#rules/time.js';
import { createSession } from '../../src/services/session';
import { createSocket } from '../../src/services/socket';
import { standInForTests } from '../support/standIn';

const standIn = standInForTests();

async function signedIn(options) {
  const items = new Map();
  const storage = {
    getItem: (key) => items.get(key),
    setItem: jest.fn((key, value) => items.set(key, value)),
    removeItem: (key) => items.delete(key),
  };
  const session = createSession({ address: standIn.address, storage, ...options });
  const { login, password } = await standIn.member();
  await session.enter('/auth/login', { login, password });
  storage.setItem.mockClear();
  return { session, storage };
}

const nextReady = (socket) => new Promise((resolve) => socket.on('ready', resolve));

test('the socket and three requests meet an expired token: one refresh, and nobody is signed out', async () => {
  const { session, storage } = await signedIn();
  await standIn.advanceClock(20 * MINUTE);
  const socket = createSocket({ session });
  socket.start();
  await Promise.all([nextReady(socket), ...[1, 2, 3].map(() => session.request({ url: '/me' }))]);
  socket.stop();
  expect(storage.setItem).toHaveBeenCalledTimes(1);
  expect(session.account.get()).not.toBeNull();
});

test('a refresh that gets no answer signs nobody out', async () => {
  const { session } = await signedIn({ timeout: 3000 });
  await standIn.advanceClock(20 * MINUTE);
  await standIn.force({ path: '/auth/refresh', timeout: true });
  await expect(session.request({ url: '/me' })).rejects.toEqual({ status: 0, code: 'timeout' });
  await expect(session.request({ url: '/me' })).resolves.toHaveProperty('profile');
});

test('a second 401 returns to Sign-in, but a 403 or 409 does not', async () => {
  const { session } = await signedIn();
  for (const status of [403, 409]) {
    await standIn.force({ path: '/me', status });
    await expect(session.request({ url: '/me' })).rejects.toMatchObject({ status });
  }
  expect(session.account.get()).not.toBeNull();
  await standIn.force({ path: '/me', status: 401, times: 2 });
  await expect(session.request({ url: '/me' })).rejects.toMatchObject({ status: 401 });
  expect(session.account.get()).toBeNull();
});

test('a ticket sent again after a lost answer is one ticket, and sent once more on purpose is two', async () => {
  const { session } = await signedIn();
  const data = { subject: 'Help', body: 'My photo will not upload.' };
  const send = () => session.request({ method: 'POST', url: '/tickets', data });
  const ids = async () => (await session.request({ url: '/tickets' })).items.map(({ id }) => id);
  await standIn.force({ path: '/tickets', loseAnswer: true });
  await expect(send()).rejects.toMatchObject({ status: 0 });
  const { id } = await send();
  expect(await ids()).toEqual([id]);
  await send();
  expect(await ids()).toHaveLength(2);
});

test('an unanswered heartbeat replaces the socket', async () => {
  const { session } = await signedIn();
  const socket = createSocket({
    session,
    timing: { quiet: 50, answer: 1000, firstRetry: 10, longestRetry: 10 },
  });
  const states = [];
  socket.live.subscribe((live) => states.push(live));
  socket.start();
  await nextReady(socket);
  await standIn.force({ frame: 'pong', action: 'drop' });
  await nextReady(socket);
  expect(states).toEqual([true, false, true]);
  socket.stop();
});
