import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UNREAD_CEILING } from '#rules/chat.js';
import { MINUTE } from '#rules/time.js';
import { updateConversation } from '../../app/models/chat/conversations.js';
import { messages } from '../../app/models/tables/chat.js';
import { openConversation } from '../../app/services/chat/conversations.js';
import { world } from '../support/sharedWorld.js';

/** A new member who has sent `count` messages, later than anyone before. */
async function writerTo(reader, nickname, count = 1) {
  world.clock.advance(MINUTE);
  const writer = await world.member({ nickname, gender: 'male' });
  const { id } = await openConversation(world.ctx, reader.id, writer.id);
  const said = {
    conversationId: id,
    senderId: writer.id,
    sentAt: world.ctx.clock.now(),
    kind: 'text',
    text: '咖啡',
  };
  const rows = Array.from({ length: count }, (_, index) => ({
    ...said,
    seq: index + 1,
    revision: index + 1,
    clientId: randomUUID(),
  }));
  await world.ctx.db.insert(messages).values(rows);
  await updateConversation(world.ctx, id, { lastSeq: count, revision: count });
  return writer;
}

test('hidden chats leave no gap in a page of chats or of search results', async () => {
  const mei = await world.member();
  for (const nickname of ['Alan', 'Ben']) await writerTo(mei, nickname);
  for (const nickname of ['Cody', 'Dan', 'Eric'])
    await (await writerTo(mei, nickname)).ok.put(`/blocks/${mei.id}`);
  for (const url of ['/conversations?limit=2', '/chat/search?limit=2&q=咖啡']) {
    const { items, nextCursor } = await mei.ok.get(url);
    assert.deepEqual(
      [items.map(({ member }) => member.nickname), nextCursor],
      [['Ben', 'Alan'], null],
    );
  }
});

test('the badge counts across chats, up to its ceiling', async () => {
  const mei = await world.member();
  const badge = async () => (await mei.ok.get('/chat/unread')).total;
  await writerTo(mei, 'Alan', UNREAD_CEILING - 2);
  await writerTo(mei, 'Ben');
  assert.equal(await badge(), UNREAD_CEILING - 1);
  await writerTo(mei, 'Cody', 5);
  assert.equal(await badge(), UNREAD_CEILING);
});
