import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, SECOND } from '#rules/time.js';
import { openConversation } from '../../app/services/chat/conversations.js';
import { setVerification } from '../../app/services/standing.js';
import { befriend, chatting, sideOf } from '../support/chat.js';
import { names, strangers, writeTo } from '../support/chatPeople.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

test('an empty conversation is the same for both, and the other cannot tell that it exists', async () => {
  const { id, mei, hao } = await strangers();
  assert.deepEqual([await hao.box(), await mei.box(), await mei.box('requests')], [[], [], []]);
  const { conversationId, opening } = await mei.ok.get(`/members/${hao.id}/conversation`);
  assert.deepEqual([conversationId, opening], [null, null]);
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

test('a dismissal can be taken back, unless the sender has left', async () => {
  const { url, mei, hao } = await strangers();
  await hao.say('你好');
  await mei.ok.post(`${url}/dismiss`);
  await mei.ok.patch(url, { muted: false });
  assert.deepEqual(await mei.box('requests'), []);
  await mei.ok.patch(url, { dismissed: false });
  assert.deepEqual(names(await mei.box('requests')), ['阿豪']);

  await hao.ok.delete('/me', { password: hao.password });
  await mei.ok.patch(url, { dismissed: false });
  assert.deepEqual(await mei.box('requests'), []);
});

test('a request is listed with its caution and who follows whom, for its recipient alone', async () => {
  const { mei, hao } = await strangers();
  await hao.ok.put(`/follows/${mei.id}`);
  for (const text of ['你好', '跟著老師投資虛擬貨幣，保證獲利', '吃飯了嗎']) await hao.say(text);
  const facts = ([{ caution, following, followsMe }]) => [caution, following, followsMe];
  assert.deepEqual(facts(await mei.box('requests')), ['investment', false, true]);
  assert.deepEqual(facts(await hao.box()), [null, true, false]);
});

test('the unread box holds what the tab counts, newest first', async () => {
  const mei = await sideOf(await world.member());
  await writeTo(mei, { nickname: 'Alan', verified: true });
  await mei.ok.post(`${(await writeTo(mei, { nickname: 'Ben' })).url}/accept`);
  await mei.ok.post(`${(await writeTo(mei, { nickname: 'Cody' })).url}/dismiss`);
  await mei.ok.patch((await writeTo(mei, { nickname: 'Dan' })).url, { muted: true });
  assert.deepEqual([names(await mei.box('unread')), await mei.badge()], [['Ben', 'Alan'], 2]);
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
