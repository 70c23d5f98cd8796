import { setTimeout as pause } from 'node:timers/promises';
import fc from 'fast-check';
import { REACTIONS } from '#rules/chat.js';
import { devicesForTests, eventually, PHOTO } from '../support/chatDevice';
import { standInForTests } from '../support/standIn';

const standIn = standInForTests();
const { badgeOf, deviceOf, pair, stopAll } = devicesForTests(standIn);

const STEPS = {
  say: ({ device, peer, said, name }) => {
    said.push(name);
    device.say(peer, name);
  },
  photo: ({ device, peer, said }) => {
    said.push('photo');
    device.chat.sendPhoto(peer.id, PHOTO);
  },
  // Either may fail, or succeed and seem to fail. The histories must agree whichever it was.
  react: ({ device, message, pick }) =>
    void (message && device.chat.react(message, REACTIONS[pick % 7]).catch(() => {})),
  unsend: ({ device, message }) => void (message && device.chat.unsend(message).catch(() => {})),
  look: ({ device, peer }) => void device.look(peer),
  goOffline: ({ device }) => device.goOffline(),
  goOnline: ({ device }) => device.goOnline(),
  restart: ({ device }) => device.restart(),
  dropSockets: () => standIn.dropSockets(),
};

const step = fc.record({
  kind: fc.constantFrom('say', 'say', 'say', 'say', 'react', 'goOnline', ...Object.keys(STEPS)),
  who: fc.nat(2),
  pick: fc.nat(99),
  wait: fc.nat(30),
});
const fate = fc.constantFrom('pass', 'pass', 'pass', 'drop', 'delay', 'repeat');
const essentials = ({ seq, senderId, kind, text, reactions }) => ({
  seq,
  senderId,
  kind,
  text,
  reactions,
});

async function endsIdentical(steps, fates) {
  const { mei, hao, meis, haos } = await pair();
  const seats = [
    { device: meis, member: mei, peer: hao, said: [] },
    { device: await deviceOf(mei), member: mei, peer: hao, said: [] },
    { device: haos, member: hao, peer: mei, said: [] },
  ];
  let frames = 0;
  seats.forEach(({ device }) => (device.fateOf = () => fates[frames++ % fates.length]));

  const queued = seats.map(() => []);
  for (const [index, { kind, who, pick, wait }] of steps.entries()) {
    const seat = seats[who];
    const { messages } = seat.device.view(seat.peer);
    await STEPS[kind]({
      ...seat,
      name: `m${index}`,
      pick,
      message: messages[pick % messages.length],
    });
    if (kind === 'say' || kind === 'photo') queued[who].push(seat.device.queued().at(-1).clientId);
    await pause(wait);
  }

  for (const { device, peer } of seats) {
    device.fateOf = () => 'pass';
    device.goOnline();
    device.look(peer);
  }
  await Promise.all(seats.map(({ device }) => device.settled()));
  const { id } = await standIn.api(hao, 'POST', '/conversations', { memberId: mei.id });

  for (const [who, { device, member, peer, said }] of seats.entries()) {
    await eventually(async () => {
      const { items } = await standIn.api(member, 'GET', `/conversations/${id}/messages?limit=100`);
      const stored = items.reverse();
      expect(stored).toHaveLength(queued.flat().length);
      expect(device.view(peer).messages.map(essentials)).toEqual(stored.map(essentials));
      expect(device.queued()).toEqual([]);

      const own = stored.filter(({ clientId }) => queued[who].includes(clientId));
      expect(own.map(({ clientId }) => clientId)).toEqual(queued[who]);
      own.forEach(({ text, kind }, index) =>
        expect([said[index], 'unsent']).toContain(text ?? kind),
      );
      expect(await badgeOf(member)).toBe(0);
    });
  }
}

test('under drops, delays, repeats, restarts and reconnects, three devices end with one history', async () => {
  const runs = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 40 }),
    fc.array(fate, { minLength: 20, maxLength: 60 }),
    endsIdentical,
  );
  // Each run races real sockets, so a smaller case need not fail the same way.
  await fc.assert(runs.afterEach(stopAll), { seed: 165, numRuns: 10, endOnFailure: true });
});
