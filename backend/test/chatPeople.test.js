import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, SECOND } from '#rules/time.js';
import { seats } from '../app/models/tables/chat.js';
import { reports } from '../app/models/tables/moderation.js';
import { announce } from '../app/services/announce.js';
import { openConversation } from '../app/services/chat/conversations.js';
import { setStatus, setVerification } from '../app/services/standing.js';
import { befriend, chatting, sideOf, texts, types } from './support/chat.js';
import { PROFILE } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const strangers = () => chatting(world, { friends: false });
const names = (items) => items.map(({ member }) => member?.nickname ?? null);
const leave = (member) => member.ok.delete('/me', { password: member.password });
const filed = () => world.ctx.db.select().from(reports);

async function writeTo(recipient, fields) {
  const sender = await world.member(fields);
  const { id } = await sender.ok.post('/conversations', { memberId: recipient.id });
  world.clock.advance(SECOND);
  await (await sideOf(sender, id)).say('你好');
  return { ...sender, url: `/conversations/${id}` };
}

test('an empty conversation is the same for both, and the other cannot tell that it exists', async () => {
  const { id, mei, hao } = await strangers();
  assert.deepEqual([await hao.box(), await mei.box(), await mei.box('requests')], [[], [], []]);
  assert.equal((await mei.ok.get(`/members/${hao.id}/conversation`)).conversationId, null);
  assert.equal((await mei.ok.post('/conversations', { memberId: hao.id })).id, id);
  assert.equal((await mei.ok.get(`/members/${hao.id}/conversation`)).newChatsLeft, 19);
  assertRefused(await mei.post('/conversations', { memberId: mei.id }), 409, 'yourself');
});

test('a stranger gets five messages, no marks and blurred photos, until a reply accepts', async () => {
  const { id, url, mei, hao } = await strangers();
  await hao.say({ photoUrl: (await hao.upload()).body.url });
  const acks = await Promise.all(['二', '三', '四', '五', '六'].map(hao.attempt));
  assert.deepEqual(
    acks.map((ack) => ack.seq ?? ack.code),
    [2, 3, 4, 5, 'requestLimit'],
  );
  assert.equal((await mei.socket.next('message.new')).message.blurred, true);
  assert.deepEqual([await mei.box(), names(await mei.box('requests'))], [[], ['阿豪']]);
  assert.deepEqual(await mei.ok.get('/chat/unread'), { chats: 0, requests: 1, total: 1 });

  await hao.heard();
  mei.socket.send({ type: 'typing', conversationId: id });
  await mei.read(5);
  assertRefused(await mei.put(`${url}/messages/1/reaction`, { emoji: '👍' }), 409, 'notAccepted');
  assertRefused(await hao.post(`${url}/accept`), 409, 'notARequest');
  assert.deepEqual(await hao.heard(), []);
  assert.equal((await hao.ok.delete(`${url}/messages/2`)).state, 'sent');
  const [waiting] = await hao.box();
  assert.deepEqual(
    [waiting.request, waiting.messagesLeft, waiting.peerReadSeq, waiting.lastMessage.state],
    ['outgoing', 0, 0, 'sent'],
  );

  await mei.say('你好');
  await hao.socket.next('conversation.changed');
  const [accepted] = await hao.box();
  assert.deepEqual([accepted.request, accepted.peerReadSeq], [null, 5]);
  assert.equal((await mei.history()).at(-1).blurred, false);
  await hao.say('六');
});

test('accepting, or becoming friends, moves a request to Chats', async () => {
  for (const agree of [
    ({ mei, url }) => mei.ok.post(`${url}/accept`),
    ({ mei, hao }) => befriend(mei, hao),
  ]) {
    const chat = await strangers();
    await chat.hao.say('你好');
    await chat.hao.heard();
    await agree(chat);
    await chat.hao.socket.next('conversation.changed');
    assert.deepEqual([names(await chat.mei.box()), await chat.mei.box('requests')], [['阿豪'], []]);
  }
});

test('dismissal is silent, and later messages stay out of sight', async () => {
  const { url, mei, hao } = await strangers();
  await hao.say('你好');
  const before = [await hao.box(), await hao.heard()][0];
  await mei.ok.post(`${url}/dismiss`);
  assert.deepEqual([await hao.box(), await hao.heard()], [before, []]);

  await mei.heard();
  await hao.say('在嗎');
  assert.deepEqual([await mei.heard(), await mei.box('requests'), await mei.badge()], [[], [], 0]);
  await mei.say('抱歉，現在才看到');
  await hao.say('沒關係');
  await mei.socket.next('message.new');
  assert.deepEqual(names(await mei.box()), ['阿豪']);
});

test('new chats with strangers stop at 20 a day, or 50 when verified, until midnight in Taiwan', async () => {
  const sender = await world.member();
  const others = await Promise.all(Array.from({ length: 51 }, () => world.member()));
  const start = ({ id }) => sender.post('/conversations', { memberId: id });
  const started = async (members) =>
    (await Promise.all(members.map(start))).filter(({ status }) => status === 201).length;

  assert.equal(await started(others.slice(0, 23)), 20);
  const refusal = await start(others[50]);
  assertRefused(refusal, 429, 'tooManyNewChats');
  assert.deepEqual(refusal.body.details, { limit: 20, retryAfterSeconds: (14 * HOUR) / SECOND });

  await setVerification(world.ctx, sender.id, 'verified', { centreId: 'taipei' });
  assert.equal(await started(others.slice(0, 50)), 50);
  assertRefused(await start(others[50]), 429, 'tooManyNewChats');
  const friend = await world.member();
  await befriend(sender, friend);
  assert.equal(await started([friend]), 1);
  world.clock.advance(14 * HOUR);
  assert.equal(await started([others[50]]), 1);
});

test('requests put the verified first; Chats and Friends put favourites first', async () => {
  const mei = await sideOf(await world.member());
  const senders = [
    await writeTo(mei, { nickname: 'Cody', verified: true }),
    await writeTo(mei, { nickname: 'Ben' }),
    await writeTo(mei, { nickname: 'Alan' }),
  ];
  async function oneByOne(url, cursor = '') {
    const { items, nextCursor } = await mei.ok.get(`${url}&limit=1&cursor=${cursor}`);
    return [...names(items), ...(nextCursor ? await oneByOne(url, nextCursor) : [])];
  }
  assert.deepEqual(await oneByOne('/conversations?box=requests'), ['Cody', 'Alan', 'Ben']);

  for (const sender of senders) await befriend(mei, sender);
  await mei.ok.put(`/follows/${(await world.member()).id}`);
  await mei.ok.put(`/favourites/${senders[1].id}`);
  assert.deepEqual(await oneByOne('/conversations?'), ['Ben', 'Alan', 'Cody']);
  assert.deepEqual(await oneByOne('/friends?'), ['Ben', 'Alan', 'Cody']);
});

test('a message brings an archived chat back unless it is muted, and muting clears the badge', async () => {
  const { url, mei, hao } = await chatting(world);
  await hao.say('一');
  await mei.ok.patch(url, { archived: true });
  assert.deepEqual([await mei.box(), names(await mei.box('archived'))], [[], ['阿豪']]);
  await hao.say('二');
  assert.deepEqual([names(await mei.box()), await mei.badge()], [['阿豪'], 2]);

  await mei.ok.patch(url, { muted: true });
  assert.deepEqual([names(await mei.box()), await mei.badge()], [['阿豪'], 0]);
  await mei.ok.patch(url, { archived: true });
  await mei.heard();
  await hao.say('三');
  assert.equal((await mei.socket.next('message.new')).muted, true);
  assert.deepEqual(await mei.box(), []);
  assert.deepEqual([(await hao.box())[0].muted, (await hao.box())[0].archived], [false, false]);
});

test('an introduction opens one accepted conversation, listed while empty', async () => {
  const [one, other] = [await world.member(), await world.member()];
  const { id } = await openConversation(world.ctx, one.id, other.id);
  assert.deepEqual(await openConversation(world.ctx, other.id, one.id), { id });
  for (const member of [one, other]) {
    const [{ lastMessage, messagesLeft }] = await (await sideOf(member, id)).box();
    assert.deepEqual([lastMessage, messagesLeft], [null, null]);
  }
});

test('only the recipient sees a caution, and friends may move to LINE', async () => {
  const { mei, hao } = await strangers();
  assert.equal((await hao.say('我不常上這裡，加我賴')).caution, null);
  assert.equal((await mei.socket.next('message.new')).message.caution, 'offPlatform');
  await befriend(mei, hao);
  await hao.say('我不常上這裡，加我賴');
  await hao.say('保 證 獲 利，加我賴');
  const cautions = async (side) => (await side.history()).map(({ caution }) => caution);
  assert.deepEqual(await cautions(mei), ['investment', null, 'offPlatform']);
  assert.deepEqual(await cautions(hao), [null, null, null]);
});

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

test('a report keeps the chosen messages and no others, even once they are unsent', async () => {
  const { url, mei, hao } = await strangers();
  await hao.say('無關的話');
  await hao.say('難聽的話');
  const { photoUrl } = await hao.say({ photoUrl: (await hao.upload()).body.url });
  const report = { reason: 'harassment', seqs: [3, 2] };
  assertRefused(await mei.post(`${url}/reports`, { ...report, seqs: [9] }), 400, 'invalidInput');
  await mei.ok.post(`${url}/reports`, report);
  await hao.ok.delete(`${url}/messages/2`);
  await hao.ok.delete(`${url}/messages/3`);
  await world.runDueJobs();

  const [{ evidence, targetId }] = await filed();
  assert.deepEqual([targetId, texts(evidence.messages)], [hao.id, ['難聽的話', null]]);
  assert.equal((await mei.get(photoUrl)).status, 200);
  await mei.ok.post(`${url}/reports`, { reason: 'scam', block: true });
  assert.equal((await hao.attempt('喂')).code, 'notFound');
});

test('someone who blocks, renames and leaves can still be reported for 90 days, by the old name', async () => {
  const { mei, hao } = await chatting(world);
  await hao.say('威脅');
  await mei.say('請停止');
  await hao.ok.put(`/blocks/${mei.id}`);
  await hao.ok.put('/me/profile', { ...PROFILE, nickname: '新名字', photos: hao.photos });
  await leave(hao);
  await writeTo(mei, { nickname: '路人' });

  const { items, nextCursor } = await mei.ok.get('/chat/contacts?limit=1');
  const [contact] = (await mei.ok.get(`/chat/contacts?cursor=${nextCursor}`)).items;
  assert.deepEqual([items[0].nickname, contact.nickname], ['路人', '阿豪']);
  const address = `/chat/contacts/${contact.memberId}/reports`;
  await mei.ok.post(address, { reason: 'safety', block: true });
  const [{ evidence }] = await filed();
  assert.deepEqual([evidence.nickname, texts(evidence.messages)], ['阿豪', ['威脅', '請停止']]);

  world.clock.advance(90 * DAY);
  assertRefused(await mei.post(address, { reason: 'safety' }), 404, 'notFound');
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
