import { DAY } from '#rules/time.js';
import { devicesForTests, eventually } from '../support/chatDevice';
import { standInForTests } from '../support/standIn';

const standIn = standInForTests();
const { badgeOf, deviceOf, pair } = devicesForTests(standIn);

const numbered = (count) => Array.from({ length: count }, (_, index) => `${index + 1}`);

async function chatting() {
  const people = await pair();
  people.haos.say(people.mei, 'hello');
  await people.meis.sees(people.hao, ['hello']);
  await Promise.all([people.meis.settled(), people.haos.settled()]);
  return people;
}

test('five messages, a reaction, an unsend and a read mark happen while offline: all load', async () => {
  const { mei, hao, meis, haos } = await chatting();
  meis.say(hao, 'hi');
  await haos.sees(mei, ['hello', 'hi']);
  await meis.settled();
  meis.goOffline();
  haos.look(mei);
  const [hello, hi] = haos.view(mei).messages;
  await Promise.all([haos.chat.unsend(hello), haos.chat.react(hi, '❤️')]);
  haos.say(mei, ...numbered(5));
  await haos.settled();

  meis.goOnline();
  await meis.sees(hao, ['unsent', 'hi', ...numbered(5)]);
  const { messages, conversation } = meis.view(hao);
  expect(messages[1].reactions).toEqual([{ memberId: hao.id, emoji: '❤️' }]);
  expect(conversation.peerReadSeq).toBeGreaterThanOrEqual(2);
});

test.each([
  ['the changes', 0],
  ['a fresh page', DAY],
])('one arrives while a catch-up of %s is on its way: it shows once', async (_, skew) => {
  const { mei, hao, meis, haos } = await chatting();
  meis.skew = skew;
  meis.beforeAnswer = () => {
    meis.beforeAnswer = null;
    haos.say(mei, 'between');
    return meis.sees(hao, ['hello', 'between']);
  };
  meis.look(hao);
  await meis.settled();
  expect(meis.texts(hao)).toEqual(['hello', 'between']);
});

test('a frame that goes missing is noticed from the next one', async () => {
  const { mei, hao, meis, haos } = await chatting();
  let frames = 0;
  meis.fateOf = (type) => (type === 'message.new' && frames++ === 0 ? 'drop' : 'pass');
  haos.say(mei, 'lost', 'next');
  await meis.sees(hao, ['hello', 'lost', 'next']);
});

test('devices stay in step, and nothing is read in the background', async () => {
  const { mei, hao, meis, haos } = await chatting();
  const tablet = await deviceOf(mei);
  meis.chat.setAppActive(false);
  meis.look(hao);
  haos.say(mei, 'there?');
  await tablet.sees(hao, ['hello', 'there?']);
  await meis.sees(hao, ['hello', 'there?']);
  expect(await badgeOf(mei)).toBe(2);

  const changes = tablet.chat.listChanges.get();
  meis.chat.setAppActive(true);
  await eventually(() => {
    expect(tablet.view(hao).conversation.readSeq).toBe(2);
    expect(haos.view(mei).conversation.peerReadSeq).toBe(2);
    expect(tablet.chat.listChanges.get()).toBeGreaterThan(changes);
  });
  expect(await badgeOf(mei)).toBe(0);
});

test('a chat opens from the device when offline, and is marked read on reconnecting', async () => {
  const { mei, hao, meis } = await chatting();
  meis.goOffline();
  await meis.restart();
  meis.look(hao);
  expect(meis.view(hao)).toMatchObject({ member: { nickname: '阿豪' }, firstUnread: 1 });
  expect(meis.texts(hao)).toEqual(['hello']);
  meis.goOnline();
  await eventually(async () => expect(await badgeOf(mei)).toBe(0));
});

test.each([
  ['is blocked', ({ mei, hao }) => standIn.api(mei, 'PUT', `/blocks/${hao.id}`)],
  ['leaves', ({ hao }) => standIn.api(hao, 'DELETE', '/me', { password: hao.password })],
])('the sender %s before the message is read: the badge clears', async (_, happen) => {
  const people = await chatting();
  const badge = { total: await badgeOf(people.mei) };
  expect(badge.total).toBe(1);
  people.meis.chat.listChanges.subscribe(async () => (badge.total = await badgeOf(people.mei)));
  await happen(people);
  await eventually(() =>
    expect([badge.total, people.meis.view(people.hao).member]).toEqual([0, null]),
  );
});

test('only a new message in a chat that is neither open nor muted is announced', async () => {
  const { mei, hao, meis, haos } = await chatting();
  const announced = [];
  meis.chat.arrival.subscribe(() => announced.push(meis.texts(hao).at(-1)));
  const arrives = (text) => {
    haos.say(mei, text);
    return eventually(() => expect(meis.texts(hao)).toContain(text));
  };

  meis.fateOf = (type) => (type === 'message.new' ? 'repeat' : 'pass');
  await arrives('closed');
  const leave = meis.look(hao);
  await arrives('open');
  leave();
  const url = `/conversations/${meis.view(hao).conversation.id}`;
  await standIn.api(mei, 'PATCH', url, { muted: true });
  await arrives('muted');
  await standIn.api(mei, 'PATCH', url, { muted: false });
  await meis.settled();
  await arrives('unmuted');
  expect(announced).toEqual(['closed', 'unmuted']);
});

test('what came while the app was closed or offline is announced once', async () => {
  const { mei, hao, meis, haos } = await chatting();
  const jies = await deviceOf(await standIn.member({ nickname: '阿杰', gender: 'male' }));
  const announced = [];
  const listen = () =>
    meis.chat.arrival.subscribe(({ member, hasOthers }) =>
      announced.push([member.nickname, hasOthers]),
    );
  async function send(device, text) {
    device.say(mei, text);
    await device.settled();
  }
  async function reconnect() {
    const looked = new Promise((resolve) => {
      meis.beforeAnswer = (url) => url === '/conversations' && resolve();
    });
    meis.goOnline();
    await looked;
    await meis.settled();
  }

  meis.goOffline();
  await send(haos, 'one');
  await send(haos, 'two');
  await meis.restart();
  listen();
  await reconnect();
  await eventually(() => expect(announced).toEqual([['阿豪', false]]));

  // Still unread, but no longer news.
  meis.goOffline();
  await meis.restart();
  listen();
  await reconnect();

  meis.goOffline();
  await send(haos, 'three');
  await send(jies, 'hello');
  await reconnect();
  await eventually(() => expect(announced.slice(1)).toEqual([['阿杰', true]]));
  expect(meis.texts(hao)).toContain('three');
});

test('a message that is unsent leaves the draft that quoted it', async () => {
  const { mei, hao, meis, haos } = await chatting();
  const { draft } = meis.chat.threadWith(hao.id);
  meis.chat.replyTo(hao.id, meis.view(hao).messages[0]);
  meis.chat.type(hao.id, 'hi');
  expect(draft.get().replyTo.text).toBe('hello');
  await haos.chat.unsend(haos.view(mei).messages[0]);
  await eventually(() => expect(draft.get()).toEqual({ text: 'hi', replyTo: null }));
});

test('a message sought in an old cache is still shown once the cache is replaced', async () => {
  const { mei, hao, meis, haos } = await chatting();
  haos.say(mei, ...numbered(110));
  await haos.settled();
  await eventually(() => expect(meis.texts(hao).at(-1)).toBe('110'));
  meis.skew = DAY;
  meis.look(hao);
  await meis.chat.threadWith(hao.id).seek(1);
  await meis.settled();
  await eventually(() => expect(meis.texts(hao)[0]).toBe('hello'));
});

test('a refused reaction is taken back', async () => {
  const { hao, meis } = await chatting();
  meis.goOffline();
  const reacting = meis.chat.react(meis.view(hao).messages[0], '👍');
  expect(meis.view(hao).messages[0].reactions).toHaveLength(1);
  await expect(reacting).rejects.toMatchObject({ code: 'offline' });
  expect(meis.view(hao).messages[0].reactions).toEqual([]);
});

test('a chat that the device does not hold shows after one request', async () => {
  const { mei, hao, haos, meis } = await pair();
  haos.say(mei, '早安');
  await meis.sees(hao, ['早安']);
  const fresh = await deviceOf(mei);
  fresh.fateOf = (url) => (url === '/chat/catch-up' ? 'drop' : 'pass');
  fresh.look(hao);
  await fresh.sees(hao, ['早安']);
});

test('a chat with nothing written opens offline, until its member is gone', async () => {
  const { mei, hao, meis } = await pair({ friends: false });
  const reopenOffline = () => Promise.resolve(meis.goOffline()).then(meis.restart);
  const leave = meis.look(hao);
  await eventually(() => expect(meis.view(hao).isLoaded).toBe(true));
  leave();
  await reopenOffline();
  expect(meis.view(hao)).toMatchObject({ isLoaded: true, member: { nickname: '阿豪' } });

  await standIn.api(hao, 'PUT', `/blocks/${mei.id}`);
  meis.goOnline();
  meis.look(hao);
  await eventually(() => expect(meis.view(hao).isGone).toBe(true));
  await reopenOffline();
  expect(meis.view(hao).member).toBeNull();
});
