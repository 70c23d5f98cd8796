import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findRelation } from '../app/models/relations.js';
import { setStatus } from '../app/services/standing.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

async function friends() {
  const [mei, hao] = [
    await world.member({ nickname: '小美' }),
    await world.member({ nickname: '阿豪', gender: 'male' }),
  ];
  await mei.ok.put(`/follows/${hao.id}`);
  await hao.ok.put(`/follows/${mei.id}`);
  return [mei, hao];
}

const inbox = async (member) =>
  (await member.ok.get('/notifications')).items.map(({ kind, nickname }) => [kind, nickname]);

test('both are told once when they become friends', async () => {
  const [mei, hao] = await friends();
  await mei.ok.delete(`/follows/${hao.id}`);
  await mei.ok.put(`/follows/${hao.id}`);
  assert.deepEqual(await inbox(mei), [['becameFriends', '阿豪']]);
  assert.deepEqual(await inbox(hao), [['becameFriends', '小美']]);
});

test('a block removes both follows silently, and unblocking restores neither', async () => {
  const [mei, hao] = await friends();
  const socket = await hao.connect();
  await socket.settle();
  socket.frames.length = 0;
  await mei.ok.put(`/blocks/${hao.id}`);
  await socket.settle();
  assert.deepEqual(socket.frames, []);
  assert.deepEqual(await inbox(hao), []);

  await mei.ok.delete(`/blocks/${hao.id}`);
  assert.deepEqual(await findRelation(world.ctx, mei.id, hao.id), {
    following: false,
    followsMe: false,
    favourite: false,
  });
});

test('a blocker looks exactly like a suspended member, and can still be blocked and reported', async () => {
  const [viewer, blocker, suspended] = [
    await world.member(),
    await world.member(),
    await world.member(),
  ];
  await blocker.ok.put(`/blocks/${viewer.id}`);
  await setStatus(world.ctx, suspended.id, 'suspended');
  for (const { id } of [blocker, suspended]) {
    assertRefused(await viewer.put(`/follows/${id}`), 404, 'notFound');
    assertRefused(await viewer.put(`/favourites/${id}`), 404, 'notFound');
    assert.equal((await viewer.put(`/blocks/${id}`)).status, 204);
    assert.equal(
      (await viewer.post(`/members/${id}/reports`, { reason: 'harassment' })).status,
      201,
    );
  }
  assertRefused(await suspended.put(`/follows/${viewer.id}`), 403, 'suspended');
});

test('nobody follows themselves, an employee or a malformed id', async () => {
  const [member, staff] = [await world.member(), await world.employee('staff')];
  assertRefused(await member.put(`/follows/${member.id}`), 409, 'yourself');
  assertRefused(await member.put(`/blocks/${staff.id}`), 404, 'notFound');
  assertRefused(await member.put('/follows/nonsense'), 404, 'notFound');
});
