import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { REACTIONS } from '#rules/chat.js';
import { SECOND } from '#rules/time.js';
import { chatting, seqs, sideOf } from '../support/chat.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

async function sayMany(side, count) {
  for (let sent = 0; sent < count; sent++) await side.say(`第 ${sent + 1} 句`);
}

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

test('search finds Chinese and English literally, in my own conversations only', async () => {
  const { id, url, mei, hao } = await chatting(world);
  const lines = [
    '週六一起去喝咖啡好嗎',
    '100% 同意',
    '1000 元',
    'ＣＯＦＦＥＥ在臺南',
    'a_b',
    '收回的咖啡',
    '好啊，明天見！',
    'Sure, see you!',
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
  assert.deepEqual(await find('啊,明天見!'), [lines[6]]);
  assert.deepEqual(await find('sure， see'), [lines[7]]);
  const { nextCursor } = await search('咖啡', '&limit=1');
  assert.deepEqual(await find('咖啡', `&cursor=${nextCursor}`), [lines[0]]);
});

test('a nickname finds chats, requests and archived chats, but no hidden one', async () => {
  const mei = await world.member();
  const urls = {};
  const peers = {};
  for (const nickname of ['台北 Ken', '臺中ken', 'Kenny', 'Kenji', '阿豪']) {
    peers[nickname] = await world.member({ nickname });
    const { id } = await peers[nickname].ok.post('/conversations', { memberId: mei.id });
    world.clock.advance(SECOND);
    await (await sideOf(peers[nickname], id)).say('你好');
    urls[nickname] = `/conversations/${id}`;
  }
  for (const nickname of ['台北 Ken', '臺中ken']) await mei.ok.post(`${urls[nickname]}/accept`);
  await mei.ok.patch(urls['臺中ken'], { archived: true });
  await peers.Kenji.ok.put(`/blocks/${mei.id}`);

  async function find(part) {
    const query = new URLSearchParams({ box: 'all', nickname: part });
    return (await mei.ok.get(`/conversations?${query}`)).items.map(({ member }) => member.nickname);
  }
  assert.deepEqual(await find(' ＫＥＮ '), ['Kenny', '臺中ken', '台北 Ken']);
  assert.deepEqual(await find('台中'), ['臺中ken']);
  assert.deepEqual(await find('%'), []);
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

test('search pages through several conversations in order of time, past a hidden one', async () => {
  const { mei, hao } = await chatting(world);
  const others = [await world.member(), await world.member(), await world.member()];
  const sides = [hao];
  for (const other of others) {
    const { id } = await other.ok.post('/conversations', { memberId: mei.id });
    sides.push(await sideOf(other, id));
  }
  const turns = [0, 1, 0, 2, 1, 1, 0, 2, 3, 3];
  for (const [turn, speaker] of turns.entries()) {
    world.clock.advance(SECOND);
    await sides[speaker].say(`咖啡${turn}`);
  }
  await mei.ok.put(`/blocks/${others[2].id}`);

  const found = [];
  let query = 'q=咖啡&limit=1';
  for (;;) {
    const { items, nextCursor } = await mei.ok.get(`/chat/search?${query}`);
    found.push(...items.map((hit) => hit.message.text.slice(2)));
    if (!nextCursor) break;
    query = `q=咖啡&limit=1&cursor=${nextCursor}`;
  }
  assert.equal(found.join(''), '76543210');
});
