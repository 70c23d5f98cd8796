import AsyncStorage from '@react-native-async-storage/async-storage';
import { session } from '../../src/services/backend';
import { createAccountStore } from '../../src/store/accountStore';
import { api } from '../../src/store/api';
import '../../src/store/chats';
import '../../src/store/introductions';
import '../../src/store/members';
import '../../src/store/relations';

jest.mock('../../src/services/backend', () => ({ session: { request: jest.fn() } }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const LIST = { items: [{ id: 'hao' }, { id: 'wei' }], nextCursor: null };

async function openStore() {
  const { store, restored } = createAccountStore({ id: 'mei', role: 'member' });
  await restored;
  const call = (name, arg) =>
    store.dispatch(api.endpoints[name].initiate(arg, { subscribe: false, forceRefetch: true }));
  return {
    /** A screen that asks, is answered or refused, and is left. */
    async see(name, arg, answer = '') {
      session.request.mockResolvedValueOnce(answer);
      await call(name, arg);
    },
    async refuse(name, arg, status) {
      session.request.mockRejectedValueOnce({ status });
      await call(name, arg);
    },
    invalidate: (...tags) => store.dispatch(api.util.invalidateTags(tags)),
    cached: (name, arg) => api.endpoints[name].select(arg)(store.getState()).data,
  };
}

async function reopen() {
  await jest.advanceTimersByTimeAsync(5000);
  return openStore();
}

beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true });
  return AsyncStorage.clear();
});

test('an outdated answer stays for its screen to show, also after reopening', async () => {
  const app = await openStore();
  await app.see('conversations', 'chats', LIST);
  await app.see('matchRequest', undefined, { items: [] });
  app.invalidate('Conversations', 'Introductions');
  expect(app.cached('conversations', 'chats').pages).toEqual([LIST]);

  const again = await reopen();
  again.invalidate('Conversations');
  expect(again.cached('conversations', 'chats').pages).toEqual([LIST]);
  expect(again.cached('matchRequest')).toBeNull();
});

test.each([
  ['a block', (app) => app.see('setBlock', { id: 'hao', on: true })],
  ['a report that blocks', (app) => app.see('reportConversation', { id: 'chat', block: true })],
  ['a block on another device', (app) => app.invalidate('Members')],
])('nothing from before %s stays, and what is fetched after it does', async (_, block) => {
  const app = await openStore();
  await app.see('memberProfile', 'hao', { id: 'hao' });
  await app.see('conversations', 'chats', LIST);
  await block(app);
  const again = await reopen();
  for (const { cached } of [app, again]) {
    expect(cached('memberProfile', 'hao')).toBeUndefined();
    expect(cached('conversations', 'chats')).toBeUndefined();
  }

  await app.see('memberProfile', 'wei', { id: 'wei' });
  app.invalidate('Relations');
  expect(app.cached('memberProfile', 'wei')).toEqual({ id: 'wei' });
});

test('a member who is gone does not come back offline or after reopening', async () => {
  const app = await openStore();
  await app.see('newThisWeek', undefined, LIST);
  await app.see('memberProfile', 'hao', { id: 'hao' });
  await app.refuse('memberProfile', 'hao', 0);
  expect(app.cached('memberProfile', 'hao')).toEqual({ id: 'hao' });

  await app.refuse('memberProfile', 'hao', 404);
  await app.refuse('memberProfile', 'hao', 0);
  for (const { cached } of [app, await reopen()]) {
    expect(cached('memberProfile', 'hao')).toBeUndefined();
    expect(cached('newThisWeek').pages[0].items).toEqual([{ id: 'wei' }]);
  }
});

test('only the latest profiles are stored, and they push nothing else out', async () => {
  const app = await openStore();
  await app.see('newThisWeek', undefined, LIST);
  const ids = Array.from({ length: 70 }, (_, n) => `member${n}`);
  for (const id of ids) {
    jest.advanceTimersByTime(1);
    await app.see('memberProfile', id, { id });
  }
  const { cached } = await reopen();
  expect(ids.filter((id) => cached('memberProfile', id))).toEqual(ids.slice(-20));
  expect(cached('newThisWeek').pages).toEqual([LIST]);
});
