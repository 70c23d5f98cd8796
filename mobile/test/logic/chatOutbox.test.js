import { DAY, HOUR } from '#rules/time.js';
import { devicesForTests, eventually, PHOTO } from '../support/chatDevice';
import { standInForTests } from '../support/standIn';

const standIn = standInForTests();
const { pair } = devicesForTests(standIn);

const failuresOf = (device) => device.queued().map(({ failure }) => failure?.code);
const fails = (device, codes) => eventually(() => expect(failuresOf(device)).toEqual(codes));

test('a message is queued before any round trip, and leaves the outbox as it enters the history', async () => {
  const { mei, haos } = await pair();
  haos.say(mei, '  你好  ');
  expect(haos.queued()).toMatchObject([{ text: '你好' }]);
  await haos.settled();
  expect([haos.texts(mei), haos.queued()]).toEqual([['你好'], []]);
});

test('the ack is lost and the client retries: one message', async () => {
  const { mei, hao, meis, haos } = await pair();
  haos.say(mei, 'first');
  await haos.settled();
  let [acks, sends] = [0, 0];
  haos.fateOf = (type) => {
    if (type === 'message.send') sends += 1;
    return type === 'message.ack' && acks++ === 0 ? 'drop' : 'pass';
  };
  haos.say(mei, 'once', 'last');
  await haos.settled();
  expect(sends).toBeGreaterThan(2);
  await meis.sees(hao, ['first', 'once', 'last']);
});

test('a photo then a text on a slow link arrive in that order, and hold up nobody else', async () => {
  const { mei, hao, meis, haos } = await pair();
  const lin = await standIn.member();
  let finishUpload;
  const upload = new Promise((resolve) => (finishUpload = resolve));
  haos.beforeAnswer = (url) => url === '/photos' && upload;
  haos.chat.sendPhoto(mei.id, PHOTO);
  haos.say(mei, 'after the photo');
  haos.say(lin, 'meanwhile');
  await haos.sees(lin, ['meanwhile']);
  expect(meis.texts(hao)).toEqual([]);

  finishUpload();
  await meis.sees(hao, ['photo', 'after the photo']);
  await haos.settled();
  expect(haos.files.size).toBe(0);
});

test('a photo, a first message to someone new and a draft outlast a restart', async () => {
  const { mei, hao, meis, haos } = await pair({ friends: false });
  haos.goOffline();
  haos.chat.sendPhoto(mei.id, PHOTO);
  haos.say(mei, 'one', 'two');
  haos.chat.type(mei.id, 'half a thou');
  await haos.restart();
  expect(haos.chat.threadWith(mei.id).draft.get().text).toBe('half a thou');
  haos.goOnline();
  await meis.sees(hao, ['photo', 'one', 'two']);
});

test('a damaged record and a lost photo cost only themselves', async () => {
  const { mei, hao, meis, haos } = await pair();
  haos.goOffline();
  haos.chat.sendPhoto(mei.id, PHOTO);
  haos.say(mei, 'intact');
  await haos.storage.setItem(`chat.outbox.v1:${hao.id}:damaged`, '{"clientId":');
  haos.files.clear();
  await haos.restart();
  haos.goOnline();
  await meis.sees(hao, ['intact']);
  await fails(haos, ['photoLost']);
});

test("one account signs out with queued messages and another signs in: nothing of the first's shows or is sent", async () => {
  const { mei, hao, meis, haos: phone } = await pair();
  const jie = await standIn.member({ nickname: '阿杰', gender: 'male' });
  phone.say(mei, 'delivered');
  await phone.settled();
  phone.goOffline();
  phone.say(mei, 'queued');
  phone.chat.type(mei.id, 'draft');
  await phone.signOut();

  await phone.signIn(jie);
  phone.goOnline();
  expect([phone.queued(), phone.texts(mei)]).toEqual([[], []]);
  expect(phone.chat.threadWith(mei.id).draft.get().text).toBe('');
  phone.say(mei, 'from Jie');
  await meis.sees(jie, ['from Jie']);
  expect(meis.texts(hao)).toEqual(['delivered']);

  await phone.signOut();
  await phone.signIn(hao);
  await meis.sees(hao, ['delivered', 'queued']);
});

test('after 24 hours a message fails, and goes only when retried', async () => {
  const { mei, hao, meis, haos } = await pair();
  haos.goOffline();
  haos.say(mei, 'old', 'unwanted');
  haos.skew = DAY - HOUR;
  haos.say(mei, 'recent');
  await haos.restart();
  expect(failuresOf(haos)).toEqual([undefined, undefined, undefined]);
  haos.skew = DAY + HOUR;
  await fails(haos, ['waitedTooLong', 'waitedTooLong', undefined]);

  haos.goOnline();
  await meis.sees(hao, ['recent']);
  const [old, unwanted] = haos.queued();
  haos.chat.outbox.remove(unwanted.clientId);
  haos.chat.outbox.retry(old.clientId);
  await meis.sees(hao, ['recent', 'old']);
  await haos.settled();
  await haos.restart();
  expect(haos.queued()).toEqual([]);
});

test.each([
  ['a rate limit', { code: 'tooManyFrames', retry: true, details: { retryAfterSeconds: 0.05 } }],
  ['an outage', { code: 'unavailable', retry: true }],
])('%s only waits', async (_, refusal) => {
  const { mei, hao, meis, haos } = await pair();
  let refusals = 0;
  haos.fateOf = (type) => {
    if (type !== 'message.send' || refusals++ >= 2) return 'pass';
    haos.chat.outbox.refuse({ clientId: haos.queued()[0].clientId, ...refusal });
    return 'drop';
  };
  haos.say(mei, 'one', 'two');
  await meis.sees(hao, ['one', 'two']);
});

test("a stranger's sixth message fails at once, and so does a chat past the day's limit", async () => {
  const { mei, haos } = await pair({ friends: false });
  haos.say(mei, '1', '2', '3', '4', '5', '6');
  await fails(haos, ['requestLimit']);
  const lin = await standIn.member();
  haos.beforeAnswer = (url) => {
    if (url === '/conversations') throw { status: 429, code: 'tooManyNewChats' };
  };
  haos.say(lin, 'hello');
  await fails(haos, ['requestLimit', 'tooManyNewChats']);
});

test('a block fails what was queued, and the chat stays only while it is on screen', async () => {
  const { mei, hao, haos } = await pair();
  const leave = haos.look(mei);
  haos.say(mei, 'before');
  await haos.settled();
  haos.goOffline();
  haos.say(mei, 'queued');
  await standIn.api(mei, 'PUT', `/blocks/${hao.id}`);
  haos.goOnline();
  await fails(haos, ['notFound']);
  await haos.settled();
  expect(haos.texts(mei)).toEqual(['before']);

  leave();
  await haos.chat.saved();
  expect(haos.view(mei)).toMatchObject({ member: null, messages: [] });
  expect([...haos.storage.items.values()].join()).not.toContain('before');
});

test('1,000 emoji send; 1,001 and a NUL are refused, and the draft stays', async () => {
  const { mei, hao, meis, haos } = await pair();
  for (const [text, code] of [
    ['😀'.repeat(1001), 'tooLong:1000'],
    ['a\0b', 'unreadable'],
  ]) {
    haos.chat.type(mei.id, text);
    expect(haos.chat.sendDraft(mei.id)).toBe(code);
    expect(haos.chat.threadWith(mei.id).draft.get().text).toBe(text);
  }
  haos.say(mei, '😀'.repeat(1000));
  await meis.sees(hao, ['😀'.repeat(1000)]);
});
