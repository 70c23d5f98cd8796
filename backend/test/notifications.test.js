import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { notify } from '../app/services/notifications.js';
import { inTransaction } from '../app/services/transaction.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const tell = (member, notice, ctx = world.ctx) =>
  notify(ctx, { userId: member.id, kind: 'ticketAnswered', ...notice });

test('a notification reaches every open device, even after its token has expired', async () => {
  const member = await world.member();
  const devices = [await member.connect(), await member.connect()];
  world.clock.advance(DAY);
  await tell(member, { params: { ticketId: 'a' } });
  for (const device of devices)
    assert.deepEqual((await device.next('notification')).notification.params, { ticketId: 'a' });
});

test('a rolled-back change tells nobody', async () => {
  const member = await world.member();
  const socket = await member.connect();
  await assert.rejects(
    inTransaction(world.ctx, (ctx) =>
      tell(member, {}, ctx).then(() => Promise.reject(new Error('undone'))),
    ),
    /undone/,
  );
  await socket.settle();
  assert.deepEqual(
    socket.frames.filter(({ type }) => type === 'notification'),
    [],
  );
});

test('the inbox pages newest first, and only its owner can mark it read', async () => {
  const [member, other] = [await world.member(), await world.member()];
  for (const number of [1, 2, 3]) await tell(member, { params: { number } });
  const first = await member.ok.get('/notifications?limit=2');
  const second = await member.ok.get(`/notifications?limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(({ params }) => params.number),
    [3, 2, 1],
  );
  assert.equal(second.nextCursor, null);

  await other.ok.post('/notifications/read', { ids: [first.items[1].id] });
  await member.ok.post('/notifications/read', { ids: [first.items[0].id] });
  assert.deepEqual(await member.ok.get('/notifications/unread'), { unread: 2 });
  await member.ok.post('/notifications/read', {});
  assert.deepEqual(await member.ok.get('/notifications/unread'), { unread: 0 });
});

test('a bad cursor and an oversized page are refused by name', async () => {
  const member = await world.member();
  assertRefused(await member.get('/notifications?cursor=nonsense'), 400, 'invalidInput');
  assertRefused(await member.get('/notifications?limit=101'), 413, 'pageTooLarge');
});
