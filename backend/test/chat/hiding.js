import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { seats } from '../../app/models/tables/chat.js';
import { announce } from '../../app/services/announce.js';
import { setStatus } from '../../app/services/standing.js';
import { chatting, texts, types } from '../support/chat.js';
import { leave, names, writeTo } from '../support/chatPeople.js';
import { world } from '../support/sharedWorld.js';

test('to the other member, a block and a suspension look the same: no event, then a refusal', async () => {
  const sights = [];
  for (const hide of [
    ({ mei, hao }) => mei.ok.put(`/blocks/${hao.id}`),
    ({ mei }) => setStatus(world.ctx, mei.id, 'suspended'),
  ]) {
    const chat = await chatting(world);
    const { id, url, mei, hao } = chat;
    await mei.say('再見');
    await hao.heard();
    await hide(chat);
    hao.socket.send({ type: 'message.read', conversationId: id, seq: 1 });
    const { clientId, ...ack } = await hao.attempt('等等');
    assert.equal((await mei.attempt('嗨')).state, 'failed');
    sights.push({
      ack,
      frames: await hao.heard(),
      lists: [await hao.box(), (await hao.ok.get('/friends')).items],
      found: (await hao.ok.get('/chat/search?q=再見')).items,
      badge: await hao.badge(),
      caughtUp: await hao.catchUp(0),
      history: (await hao.get(`${url}/messages`)).status,
      restart: (await hao.post('/conversations', { memberId: mei.id })).status,
    });
  }
  const expected = {
    ack: { type: 'message.ack', state: 'failed', code: 'notFound', retry: false },
    ...{ frames: [], lists: [[], []], found: [], badge: 0 },
    ...{ caughtUp: undefined, history: 404, restart: 404 },
  };
  assert.deepEqual(sights, [expected, expected]);
});

test("blocking clears the blocker's badge; unblocking or reinstating brings the chat back", async () => {
  const { mei, hao } = await chatting(world);
  await hao.say('未讀');
  await mei.heard();
  await mei.ok.put(`/blocks/${hao.id}`);
  assert.ok(types(await mei.heard()).includes('conversation.changed'));
  assert.equal(await mei.badge(), 0);
  await mei.ok.delete(`/blocks/${hao.id}`);
  await setStatus(world.ctx, hao.id, 'suspended');
  assert.equal(await mei.badge(), 0);
  await setStatus(world.ctx, hao.id, 'active');
  assert.deepEqual([texts(await mei.history()), await mei.badge()], [['未讀'], 1]);
});

test('deletion leaves the text under a former member, takes the photos and clears the badge', async () => {
  const { mei, hao } = await chatting(world);
  const { photoUrl } = await hao.say({ photoUrl: (await hao.upload()).body.url });
  await hao.say('保重');
  const cursor = (await mei.catchUp()).conversation.revision;
  await leave(await writeTo(mei));
  await mei.heard();
  await leave(hao);

  await mei.socket.next('conversation.changed');
  const { conversation, messages, replace } = await mei.catchUp(cursor);
  assert.deepEqual([conversation.member, replace, texts(messages)], [null, true, ['保重', null]]);
  assert.deepEqual([messages[1].kind, messages[1].photoUrl], ['photo', null]);
  assert.equal((await mei.get(photoUrl)).status, 404);
  assert.deepEqual([names(await mei.box()), await mei.box('requests')], [[null], []]);
  assert.equal(await mei.badge(), 0);
  assert.equal((await mei.attempt('還在嗎')).code, 'notFound');

  world.clock.advance(91 * DAY);
  await world.runDueJobs();
  const kept = await world.ctx.db.select().from(seats);
  assert.deepEqual(new Set(kept.map((seat) => seat.peerNickname)), new Set([null]));
});

test('a hidden conversation stays hidden, silently, after a deletion', async () => {
  for (const hide of [
    ({ mei, hao }) => mei.ok.put(`/blocks/${hao.id}`),
    ({ mei, hao }) => hao.ok.put(`/blocks/${mei.id}`),
    ({ hao }) => setStatus(world.ctx, hao.id, 'suspended'),
  ]) {
    const chat = await chatting(world);
    await chat.hao.say('你好');
    await hide(chat);
    await chat.mei.heard();
    await leave(chat.hao);
    assert.ok(!types(await chat.mei.heard()).includes('conversation.changed'));
    assert.deepEqual([await chat.mei.box(), await chat.mei.catchUp()], [[], undefined]);
  }
});

test('an export holds the conversations that the member can see, and no hidden one', async () => {
  const { mei, hao } = await chatting(world);
  await hao.say('早');
  await mei.say('早安');
  await (await writeTo(mei)).ok.put(`/blocks/${mei.id}`);
  const parts = await announce(world.ctx, 'exporting', { userId: mei.id });
  const { conversations } = Object.assign({}, ...parts);
  assert.deepEqual(
    conversations.map((each) => [each.with, texts(each.messages)]),
    [['阿豪', ['早', '早安']]],
  );
});
