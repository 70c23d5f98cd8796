import fc from 'fast-check';
import { CATCH_UP_CONVERSATIONS } from '#rules/chat.js';
import { excerptOf } from '../../src/components/chats/utils/excerpt';
import { openersFor } from '../../src/components/chats/utils/openers';
import { createHistory, PAGE, WINDOW } from '../../src/services/chat/history';
import { createShelves } from '../../src/services/chat/shelves';
import { createThreads } from '../../src/services/chat/threads';
import { memoryStorage } from '../support/chatDevice';

const messageAt = (seq) => ({ seq, revision: seq, senderId: 'them', kind: 'text', reactions: [] });
const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => messageAt(first + index));

function historyOf(length) {
  const history = createHistory({ fetchRange: async (...ends) => range(...ends), onStored() {} });
  history.replace(range(Math.max(1, length - PAGE + 1), length));
  return history;
}

test('however the reader moves, the window is unbroken, bounded, and knows what lies beyond it', async () => {
  const move = fc.tuple(
    fc.constantFrom('showOlder', 'showOlder', 'showNewer', 'showAround', 'showLatest', 'arrive'),
    fc.nat(1000),
    fc.boolean(),
  );
  const moves = fc.array(move, { minLength: 15, maxLength: 40 });
  const holds = fc.asyncProperty(
    fc.integer({ min: 1, max: 900 }),
    moves,
    async (length, chosen) => {
      const history = historyOf(length);
      for (const [name, pick, isFollowing] of chosen) {
        const sought = 1 + (pick % history.newest());
        if (name === 'arrive')
          range(length + 1, (length += 1 + (pick % 60))).forEach(history.store);
        else await history[name](sought);

        const { messages, hasOlder, hasNewer } = history.window(name === 'arrive' && isFollowing);
        const [first, last] = [messages[0].seq, messages.at(-1).seq];
        expect(messages).toHaveLength(last - first + 1);
        expect(messages.length).toBeLessThanOrEqual(WINDOW);
        expect([hasOlder, hasNewer]).toEqual([first > 1, last < length]);
        if (name === 'showAround') expect(messages).toContain(history.at(sought));
      }
    },
  );
  await fc.assert(holds, { seed: 165, numRuns: 100 });
});

test('with 5,000 messages loaded, a new one gives the screen no more than a window to draw', async () => {
  const history = historyOf(5000);
  while (history.window().hasOlder) await history.showOlder();
  while (history.window().hasNewer) await history.showNewer();
  history.store(messageAt(5001));
  const { messages } = history.window(true);
  expect([history.at(1).seq, messages.at(-1).seq]).toEqual([1, 5001]);
  expect(messages.length).toBeLessThanOrEqual(WINDOW);
});

test('the device keeps the newest page of the most recent chats, and any that is open', async () => {
  const storage = memoryStorage();
  const shelves = createShelves({ storage, accountId: 'me', isRunning: () => true });
  const threads = createThreads({
    shelves,
    clock: Date.now,
    onStored() {},
    isAppActive: () => true,
  });
  threads.withMember(0).setScreen({ mounted: 1 });
  for (let id = 0; id < 40; id++) {
    const conversation = { id, memberId: id, readSeq: 0, peerReadSeq: 0, revision: 80 };
    threads.withMember(id).receiveCatchUp({ conversation, messages: range(1, 80), replace: true });
  }
  await shelves.written();
  const stored = [...storage.items.values()].map((json) => JSON.parse(json));
  expect(stored).toHaveLength(CATCH_UP_CONVERSATIONS);
  expect(stored.map(({ conversation }) => conversation.id)).toEqual(
    expect.arrayContaining([0, 39]),
  );
  expect(new Set(stored.map(({ messages }) => messages.length))).toEqual(new Set([PAGE]));
});

test('openers start from what two profiles share, in either language', () => {
  const mine = { bio: '喜歡咖啡', city: 'tainan', zodiac: 'leo' };
  const theirs = { bio: 'Hiking and ＣＯＦＦＥＥ', city: 'tainan', zodiac: 'virgo' };
  expect(openersFor(mine, theirs)).toEqual(['coffee', 'sameCity', 'hiking']);
  const nothingShared = { bio: 'Education matters', city: 'yilan', zodiac: 'virgo' };
  expect(openersFor(mine, nothingShared)).toEqual(['theirCity', 'weekend', 'hello']);
});

test('a search result marks its match as it was written', () => {
  expect(excerptOf('😀去臺北喝ＣＯＦＦＥＥ嗎', '台北喝coffee')).toEqual({
    before: '😀去',
    match: '臺北喝ＣＯＦＦＥＥ',
    after: '嗎',
  });
  expect(excerptOf(`${'長'.repeat(100)}100%`, '100%').before).toBe(`…${'長'.repeat(14)}`);
});
