import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, SECOND } from '#rules/time.js';
import { createBatcher } from '../../app/services/chat/batcher.js';
import { chatting, send, seqs, sideOf, types } from '../support/chat.js';
import { world } from '../support/sharedWorld.js';

const failure = ({ state, code, retry }) => ({ state, code, retry });

test("a message reaches the recipient and the sender's other device, each in their own view", async () => {
  const { id, mei, hao } = await chatting(world);
  const tablet = await sideOf(hao, id);
  const ack = await hao.attempt('  早安  ');
  assert.deepEqual([ack.id, ack.seq, ack.message.text], [ack.message.id, 1, '早安']);

  assert.deepEqual((await tablet.socket.next('message.new')).message, ack.message);
  const { message } = await mei.socket.next('message.new');
  assert.deepEqual(message, { ...ack.message, clientId: null });
  assert.deepEqual(await mei.history(), [message]);
  assert.deepEqual(await hao.heard(), []);
});

test('a retry after a lost ack is one message, even once the sender is blocked', async () => {
  const { id, mei, hao } = await chatting(world);
  const frame = { text: '到了嗎？', clientId: randomUUID() };
  const other = await hao.connect();
  const acks = await Promise.all([hao.attempt(frame), hao.attempt(frame), send(other, id, frame)]);
  assert.deepEqual(seqs(acks), [1, 1, 1]);
  assert.deepEqual(types(await mei.heard()), ['message.new']);
  assert.equal((await mei.say({ ...frame, text: '快了' })).seq, 2);

  await mei.ok.put(`/blocks/${hao.id}`);
  assert.equal((await hao.say(frame)).id, acks[0].id);
});

test('a photo and then texts, sent without waiting, keep their order with no gaps', async () => {
  const { mei, hao } = await chatting(world);
  const photoUrl = (await hao.upload()).body.url;
  const burst = [{ photoUrl }, '這家', '\0', '好吃'];
  await Promise.all(burst.map(hao.attempt));
  const arrived = (await mei.heard()).map(({ message }) => [message.seq, message.text]);
  assert.deepEqual(arrived, [
    [1, null],
    [2, '這家'],
    [3, '好吃'],
  ]);
  const [photo] = await mei.history('?before=2');
  assert.deepEqual([photo.photoSize, photo.blurred], [{ width: 48, height: 64 }, false]);

  world.clock.advance(100 * DAY);
  await world.runDueJobs();
  assert.equal((await mei.get((await mei.history('?before=2'))[0].photoUrl)).status, 200);
});

test('1,000 emoji send, as do 1,000 escaped characters, and 1,001 get a clear refusal', async () => {
  const { mei, hao } = await chatting(world);
  await hao.say('😀'.repeat(1000));
  await hao.say('\x01'.repeat(1000));
  await hao.say({ text: '\x01'.repeat(1000), replyToSeq: 2 });
  await mei.ok.put(`/conversations/${(await mei.box())[0].id}/messages/3/reaction`, {
    emoji: '👍',
  });
  const ack = await hao.attempt('😀'.repeat(1001));
  assert.deepEqual(failure(ack), { state: 'failed', code: 'invalidInput', retry: false });
  assert.deepEqual(ack.fields, { text: 'tooLong:1000' });
});

test("malformed frames harm nobody else's message, and leave the socket open", async () => {
  const [one, other] = [await chatting(world), await chatting(world)];
  const foreignPhoto = (await one.mei.upload()).body.url;
  for (const junk of ['{', 'null', '[]', '{"type":"nonsense"}']) one.hao.socket.socket.send(junk);
  const bad = [
    'a\0b',
    '\ud83d',
    '   ',
    {},
    { text: 7 },
    { text: '嗨', photoUrl: foreignPhoto },
    { photoUrl: foreignPhoto },
    { photoUrl: 'elsewhere.jpg' },
    { text: '嗨', replyToSeq: 99 },
    { text: '嗨', clientId: 'not-a-uuid' },
  ];
  const [good, ...acks] = await Promise.all([other.hao.say('你好'), ...bad.map(one.hao.attempt)]);
  assert.equal(good.seq, 1);
  assert.deepEqual(new Set(acks.map(({ code }) => code)), new Set(['invalidInput']));
  assert.deepEqual(types(await one.hao.heard()), Array(4).fill('error'));
  assert.equal((await one.hao.say('還在')).seq, 1);
});

test('a draft that the database refuses fails alone', async () => {
  const [one, other] = [await chatting(world), await chatting(world)];
  const store = createBatcher(world.ctx);
  const draft = ({ id, hao }, text) =>
    store({ conversationId: id, senderId: hao.id, clientId: randomUUID(), text });
  const [bad, good] = await Promise.allSettled([draft(one, 'a\0b'), draft(other, '你好')]);
  assert.deepEqual([bad.status, good.value.seq], ['rejected', 1]);
});

test('the frame limit only asks the sender to wait, and an expired token interrupts nothing', async () => {
  const { hao } = await chatting(world);
  for (let sent = 0; sent < 200; sent++) hao.socket.send({ type: 'ping' });
  const frame = { text: '嗨', clientId: randomUUID() };
  const ack = await hao.attempt(frame);
  assert.deepEqual(failure(ack), { state: 'failed', code: 'tooManyFrames', retry: true });
  world.clock.advance(ack.details.retryAfterSeconds * SECOND);
  assert.equal((await hao.say(frame)).seq, 1);
  world.clock.advance(HOUR);
  assert.equal((await hao.say('還在嗎')).seq, 2);
});

test('a reader who stops reading is cut off instead of being buffered for', async () => {
  const { mei } = await chatting(world);
  const [connection] = world.ctx.hub.connectionsAt(mei.id);
  mei.socket.socket.pause();
  const frame = { type: 'filler', text: 'x'.repeat(64 * 1024) };
  for (let sent = 0; sent < 1000; sent++) connection.send(frame);
  mei.socket.socket.resume();
  await mei.socket.closed;
  assert.ok(mei.socket.frames.length < 500);
});
