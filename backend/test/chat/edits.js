import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#rules/time.js';
import { chatting, sideOf, texts } from '../support/chat.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

async function sayMany(side, count) {
  for (let sent = 0; sent < count; sent++) await side.say(`第 ${sent + 1} 句`);
}

test('reading on one device clears the badge everywhere, and never moves backwards', async () => {
  const { id, mei, hao } = await chatting(world);
  const tablet = await sideOf(mei, id);
  await sayMany(hao, 3);
  assert.equal(await mei.badge(), 3);
  await mei.read(2);
  const mark = { type: 'message.read', conversationId: id, seq: 2, readerId: mei.id };
  assert.deepEqual(await tablet.socket.next('message.read'), mark);
  assert.deepEqual(await hao.socket.next('message.read'), mark);
  assert.deepEqual(
    (await hao.history()).map(({ state }) => state),
    ['sent', 'read', 'read'],
  );

  mei.socket.send({ type: 'message.read', conversationId: id, seq: 1 });
  await mei.read(999);
  assert.equal((await hao.socket.next('message.read')).seq, 3);
  await hao.say('還有一句');
  assert.equal(await mei.badge(), 1);

  mei.socket.send({ type: 'typing', conversationId: id });
  assert.deepEqual(await hao.socket.next('typing'), { type: 'typing', conversationId: id });
});

test('each member has one reaction to a message, and can change or remove it', async () => {
  const { url, mei, hao } = await chatting(world);
  await hao.say('晚安');
  const reaction = `${url}/messages/1/reaction`;
  await mei.ok.put(reaction, { emoji: '👍' });
  await hao.ok.put(reaction, { emoji: '😂' });
  await mei.ok.put(reaction, { emoji: '❤️' });
  const { reactions } = await hao.ok.delete(reaction);
  assert.deepEqual(reactions, [{ memberId: mei.id, emoji: '❤️' }]);
  await hao.socket.next('message.changed', ({ message }) => message.revision === 5);
  assertRefused(await mei.put(reaction, { emoji: '💩' }), 400, 'invalidInput');
  assertRefused(await mei.put(`${url}/messages/2/reaction`, { emoji: '👍' }), 404, 'notFound');
});

test('unsending erases the text, its quotes and its photo, for 24 hours and only for the sender', async () => {
  const { url, mei, hao } = await chatting(world);
  await hao.say('祕密');
  const { photoUrl } = await hao.say({ photoUrl: (await hao.upload()).body.url });
  const { replyTo } = await mei.say({ text: '真的嗎', replyToSeq: 1 });
  assert.deepEqual(replyTo, { seq: 1, senderId: hao.id, kind: 'text', text: '祕密' });
  assertRefused(await mei.delete(`${url}/messages/1`), 403, 'notYours');

  world.clock.advance(DAY);
  await hao.ok.delete(`${url}/messages/1`);
  await hao.ok.delete(`${url}/messages/2`);
  await world.runDueJobs();
  const history = await mei.history();
  assert.deepEqual(texts(history), ['真的嗎', null, null]);
  assert.doesNotMatch(JSON.stringify(history), /祕密|photos/);
  assert.equal((await mei.get(photoUrl)).status, 404);
  assert.equal(await mei.badge(), 0);
  assertRefused(await mei.put(`${url}/messages/1/reaction`, { emoji: '👍' }), 409, 'unsent');

  world.clock.advance(1);
  await hao.ok.delete(`${url}/messages/1`);
  assertRefused(await mei.delete(`${url}/messages/3`), 409, 'unsendTooLate');
});
