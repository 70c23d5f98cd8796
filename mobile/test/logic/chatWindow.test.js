import { createHistory } from '../../src/services/chat/history';

const message = (seq) => ({ seq, revision: seq });

test('a message that arrives while the first unread one is being fetched is shown', async () => {
  const history = createHistory({
    onStored() {},
    async fetchRange() {
      history.store(message(4));
      return [1, 2, 3].map(message);
    },
  });
  [1, 3].map(message).forEach(history.store);
  await history.showAround(2);
  const { messages, hasNewer } = history.window(true);
  expect([messages.map(({ seq }) => seq), hasNewer]).toEqual([[1, 2, 3, 4], false]);
});
