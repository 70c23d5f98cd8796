import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { REACTIONS } from '#rules/chat.js';
import { DAY, HOUR, SECOND } from '#rules/time.js';
import { createBatcher } from '../app/services/chat/batcher.js';
import { chatting, send, seqs, sideOf, texts, types } from './support/chat.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const failure = ({ state, code, retry }) => ({ state, code, retry });
const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

async function sayMany(side, count) {
  for (let sent = 0; sent < count; sent++) await side.say(`第 ${sent + 1} 句`);
}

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

test('five messages that came while offline all load, with the read, reaction and unsend', async () => {
  const { url, mei, hao } = await chatting(world);
  await mei.say('週六有空嗎');
  await hao.say('打錯了');
  await hao.say('沒變的一句');
  const cursor = (await mei.catchUp()).conversation.revision;

  await hao.read(1);
  await hao.ok.put(`${url}/messages/1/reaction`, { emoji: '❤️' });
  await sayMany(hao, 5);
  await hao.ok.delete(`${url}/messages/2`);

  const { conversation, messages, replace } = await mei.catchUp(cursor);
  assert.deepEqual([seqs(messages), replace], [[8, 7, 6, 5, 4, 2, 1], false]);
  assert.equal(messages[5].kind, 'unsent');
  assert.deepEqual(messages[6].reactions, [{ memberId: hao.id, emoji: '❤️' }]);
  assert.deepEqual([conversation.peerReadSeq, conversation.unread], [1, 6]);
  assert.deepEqual((await mei.catchUp(conversation.revision)).messages, []);
});

test('catching up from any earlier revision gives the same history as opening afresh', async () => {
  const step = fc.record({
    by: fc.constantFrom('mei', 'hao'),
    act: fc.constantFrom('say', 'say', 'reply', 'react', 'unsend'),
    target: fc.nat(),
    emoji: fc.constantFrom(...REACTIONS),
  });
  const check = async (steps) => {
    const chat = await chatting(world);
    await chat.hao.say('開場');
    const snapshots = [await chat.mei.catchUp()];
    for (const { by, act, target, emoji } of steps) {
      const seq = 1 + (target % snapshots.at(-1).conversation.lastSeq);
      const address = `${chat.url}/messages/${seq}`;
      if (act === 'react') await chat[by].put(`${address}/reaction`, { emoji });
      else if (act === 'unsend') await chat[by].delete(address);
      else await chat[by].say({ text: emoji, replyToSeq: act === 'reply' ? seq : null });
      snapshots.push(await chat.mei.catchUp());
    }
    const latest = snapshots.at(-1);
    for (const { conversation, messages } of snapshots) {
      const missed = (await chat.mei.catchUp(conversation.revision)).messages;
      const bySeq = new Map([...messages, ...missed].map((message) => [message.seq, message]));
      const merged = [...bySeq.values()].sort((one, other) => other.seq - one.seq);
      assert.deepEqual(merged, latest.messages);
    }
    const live = (await chat.hao.heard()).map(({ message }) => message.revision);
    assert.deepEqual(
      live,
      [...new Set(live)].sort((one, other) => one - other),
    );
  };
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), check), {
    seed: 3,
    numRuns: 4,
  });
});

test('history pages older, newer and around, and a client far behind starts again', async () => {
  const { url, mei, hao } = await chatting(world);
  await sayMany(hao, 105);
  const page = async (query) => seqs(await mei.history(`?limit=5&${query}`));
  const { items, nextCursor } = await mei.ok.get(`${url}/messages?limit=100`);
  assert.deepEqual(seqs(items), countdown(105, 6));
  assert.equal((await mei.ok.get(`${url}/messages?cursor=${nextCursor}`)).nextCursor, null);
  assert.deepEqual(await page(`cursor=${nextCursor}`), countdown(5, 1));
  assert.deepEqual(await page('before=3'), [2, 1]);
  assert.deepEqual(await page('after=10'), countdown(15, 11));
  assert.deepEqual(await page('after=103'), [105, 104]);
  assert.deepEqual(await page('around=50'), countdown(52, 48));
  assert.deepEqual(await page('around=1'), countdown(5, 1));
  assertRefused(await mei.get(`${url}/messages?cursor=nonsense`), 400, 'invalidInput');

  for (const revision of [undefined, 1, 999]) {
    const { messages, replace } = await mei.catchUp(revision);
    assert.deepEqual([seqs(messages), replace], [countdown(105, 56), true]);
  }
});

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

test('search finds Chinese and English literally, in my own conversations only', async () => {
  const { id, url, mei, hao } = await chatting(world);
  const lines = [
    '週六一起去喝咖啡好嗎',
    '100% 同意',
    '1000 元',
    'ＣＯＦＦＥＥ在臺南',
    'a_b',
    '收回的咖啡',
  ];
  for (const line of lines) await hao.say(line);
  await hao.ok.delete(`${url}/messages/6`);
  await (await chatting(world)).hao.say('別人的咖啡');
  const third = await world.member();
  const started = await third.ok.post('/conversations', { memberId: mei.id });
  world.clock.advance(SECOND);
  await (await sideOf(third, started.id)).say('妳喜歡咖啡嗎');

  const search = (q, more = '') => mei.ok.get(`/chat/search?q=${encodeURIComponent(q)}${more}`);
  const find = async (...query) => (await search(...query)).items.map((hit) => hit.message.text);
  assert.deepEqual(await find('咖啡'), ['妳喜歡咖啡嗎', lines[0]]);
  assert.deepEqual(await find('咖啡', `&conversationId=${id}`), [lines[0]]);
  assert.deepEqual(await find('100%'), [lines[1]]);
  assert.deepEqual(await find(' coffee在台南 '), [lines[3]]);
  assert.deepEqual(await find('_'), [lines[4]]);
  const { nextCursor } = await search('咖啡', '&limit=1');
  assert.deepEqual(await find('咖啡', `&cursor=${nextCursor}`), [lines[0]]);
});

test('nobody else can read or write a conversation', async () => {
  const { id, url, hao } = await chatting(world);
  await hao.say('你好');
  const outsider = await sideOf(await world.member(), id);
  assert.equal((await outsider.attempt('嗨')).code, 'notFound');
  assertRefused(await outsider.get(`${url}/messages`), 404, 'notFound');
  assertRefused(await outsider.delete(`${url}/messages/1`), 404, 'notFound');
  assertRefused(await outsider.patch(url, { muted: true }), 404, 'notFound');
  assertRefused(await outsider.post(`${url}/reports`, { reason: 'scam' }), 404, 'notFound');
  assert.equal(await outsider.catchUp(), undefined);
  assert.deepEqual((await outsider.ok.get(`/chat/search?q=你好&conversationId=${id}`)).items, []);

  const staff = await sideOf(await world.employee('staff'), id);
  assert.equal((await staff.attempt('嗨')).code, 'forbidden');
  assertRefused(await staff.get(`${url}/messages`), 403, 'forbidden');
  assertRefused(await world.guest.get('/conversations'), 401, 'signInNeeded');
});
