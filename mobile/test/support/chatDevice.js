import { randomUUID } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '#rules/time.js';
import { createChat } from '../../src/services/chat';
import { TIMING } from '../../src/services/chat/timing';
import { createSession } from '../../src/services/session';
import { createSocket } from '../../src/services/socket';

const QUICK = { ...TIMING, ack: 300, firstRetry: 10, longestRetry: 50, giveUpCheck: 20 };
const QUICK_SOCKET = { quiet: 20 * SECOND, answer: 10 * SECOND, firstRetry: 10, longestRetry: 50 };
const DELAY = 30;
export const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

export const PHOTO = { uri: 'cache/picked.png', width: 1, height: 1, mimeType: 'image/png' };

/** Repeats an expectation until it holds. */
export async function eventually(check) {
  for (const deadline = Date.now() + 30 * SECOND; ; await pause(10)) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
    }
  }
}

export function memoryStorage() {
  const items = new Map();
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

// `fateOf(type)` is pass, drop, delay or repeat, for each chat frame in either direction.
function unreliableSocket(url, fateOf) {
  const real = new WebSocket(url);
  function carry(data, deliver) {
    const { type } = JSON.parse(data);
    const fate = /^(message|conversation)\./.test(type) ? fateOf(type) : 'pass';
    if (fate === 'pass' || fate === 'repeat') deliver();
    if (fate === 'delay' || fate === 'repeat') setTimeout(deliver, DELAY);
  }
  const socket = {
    send: (data) => carry(data, () => real.send(data)),
    close: () => real.close(),
  };
  real.onopen = () => socket.onopen?.();
  real.onerror = () => {};
  real.onclose = (event) => socket.onclose?.(event);
  real.onmessage = ({ data }) => carry(data, () => socket.onmessage?.({ data }));
  return socket;
}

/** The real session, socket and chat client on a phone of their own, whose network a test controls. */
async function chatDevice(standIn, account) {
  const storage = memoryStorage();
  const files = new Map();
  const real = createSession({ address: standIn.address, storage });
  const device = { storage, files, isOnline: true, fateOf: () => 'pass', skew: 0, errors: [] };

  const session = {
    ...real,
    async request(config) {
      const noAnswer = { status: 0, code: 'offline' };
      if (!device.isOnline) throw noAnswer;
      const fate = device.fateOf(config.url);
      const answer = await real.request(config);
      await device.beforeAnswer?.(config.url);
      if (fate === 'drop') throw noAnswer;
      if (fate === 'delay') await pause(DELAY);
      return answer;
    },
  };
  const open = (url) => unreliableSocket(url, (type) => device.fateOf(type));
  const socket = createSocket({ session, timing: QUICK_SOCKET, open });
  const photos = {
    keep: async (name) => files.set(name, PIXEL) && name,
    find: async (name) => (files.has(name) ? name : null),
    drop: async (name) => files.delete(name),
    upload({ uri }) {
      const data = new FormData();
      data.append('file', new Blob([files.get(uri)]), 'photo.png');
      return session.request({ method: 'POST', url: '/photos', data });
    },
  };

  Object.assign(device, {
    async start() {
      const clock = () => Date.now() + device.skew;
      const onError = (error) => device.errors.push(error);
      const parts = { session, socket, storage, photos, clock, onError };
      device.chat = createChat({ ...parts, newId: randomUUID, timing: QUICK });
      if (device.isOnline) socket.start();
      await device.chat.start();
    },
    stop() {
      device.chat.stop();
      socket.stop();
    },
    async restart() {
      await device.chat.saved();
      device.stop();
      await device.start();
    },
    async signIn(member) {
      await storage.setItem('session.v1', JSON.stringify(await standIn.newSession(member)));
      await real.restore();
      await device.start();
    },
    async signOut() {
      await device.chat.saved();
      await real.leave();
      device.stop();
    },
    goOffline() {
      device.isOnline = false;
      socket.stop();
    },
    goOnline() {
      device.isOnline = true;
      socket.start();
    },
    settled: () =>
      eventually(() => {
        const waiting = device.queued().filter((entry) => !entry.failure);
        expect([socket.live.get(), device.chat.isInStep(), waiting]).toEqual([true, true, []]);
      }),

    /** Puts the chat with `member` on screen. Gives a function that leaves it. */
    look(member) {
      const thread = device.chat.threadWith(member.id);
      const leaves = [device.chat.open(thread), device.chat.focus(thread)];
      return () => leaves.forEach((leave) => leave());
    },
    say(member, ...texts) {
      for (const text of texts) {
        device.chat.type(member.id, text);
        device.chat.sendDraft(member.id);
      }
    },
    view: (member) => device.chat.threadWith(member.id).view.get(),
    texts: (member) => device.view(member).messages.map(({ text, kind }) => text ?? kind),
    sees: (member, texts) => eventually(() => expect(device.texts(member)).toEqual(texts)),
    queued: () => device.chat.outbox.entries.get(),
  });
  await device.signIn(account);
  return device;
}

/** Devices for a test file, stopped after each test. */
export function devicesForTests(standIn) {
  const devices = [];
  const stopAll = () =>
    devices.splice(0).forEach((device) => {
      device.stop();
      expect(device.errors).toEqual([]);
    });
  afterEach(stopAll);

  async function deviceOf(account) {
    const device = await chatDevice(standIn, account);
    devices.push(device);
    await device.settled();
    return device;
  }

  /** Mei and Hao, who are friends unless `friends` is false, with a phone each. */
  async function pair({ friends = true } = {}) {
    const [mei, hao] = await Promise.all([
      standIn.member({ nickname: '小美' }),
      standIn.member({ nickname: '阿豪', gender: 'male' }),
    ]);
    if (friends) {
      await standIn.api(mei, 'PUT', `/follows/${hao.id}`);
      await standIn.api(hao, 'PUT', `/follows/${mei.id}`);
    }
    return { mei, hao, meis: await deviceOf(mei), haos: await deviceOf(hao) };
  }

  const badgeOf = async (member) => (await standIn.api(member, 'GET', '/chat/unread')).total;

  return { badgeOf, deviceOf, pair, stopAll };
}
