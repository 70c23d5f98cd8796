import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { messages } from '../../app/models/tables/chat.js';
import { seededRandom } from '../../sample/random.js';
import { prepareChatSite } from '../support/chatSite.js';
import { startServerProcess } from '../support/process.js';
import { openSocket } from '../support/socket.js';

const KILLS = 20;
const PAIRS = 10;
const IN_FLIGHT = 3;

/** Writes numbered messages, and after each reconnect repeats those that have no ack. */
function createWriter(conversationId, member) {
  const unacknowledged = new Map();
  const acknowledged = [];
  let written = 0;

  async function connect(address, { onAck, keepWriting }) {
    const client = await openSocket(address, member.accessToken);
    function writeNext() {
      const text = `${++written}`;
      const frame = { type: 'message.send', conversationId, clientId: randomUUID(), text };
      unacknowledged.set(frame.clientId, frame);
      client.send(frame);
    }
    client.socket.on('message', (data) => {
      const { type, clientId, seq } = JSON.parse(data);
      if (type !== 'message.ack') return;
      acknowledged.push({ clientId, seq, text: unacknowledged.get(clientId).text });
      unacknowledged.delete(clientId);
      if (keepWriting) writeNext();
      onAck();
    });
    const start = () => {
      unacknowledged.forEach(client.send);
      while (keepWriting && unacknowledged.size < IN_FLIGHT) writeNext();
    };
    return { start, closed: client.closed };
  }
  return { member, acknowledged, connect };
}

/** Serves until that many more messages are acknowledged, then dies with kill -9. */
async function serveUntilKilled(server, writers, { acks, keepWriting }) {
  let left = acks;
  const onAck = () => --left === 0 && server.kill('SIGKILL');
  const connections = await Promise.all(
    writers.map((writer) => writer.connect(server.address, { onAck, keepWriting })),
  );
  connections.forEach(({ start }) => start());
  await Promise.all([server.exited, ...connections.map(({ closed }) => closed)]);
  assert.ok(left <= 0, `The server stopped by itself:\n${server.output}`);
}

test(`${KILLS} kills under load lose, double and reorder no acknowledged message`, async (t) => {
  const site = await prepareChatSite(PAIRS);
  const starting = [];
  const start = () => starting[starting.push(startServerProcess(site.env)) - 1];
  t.after(async () => {
    for (const server of await Promise.all(starting)) await server.kill('SIGKILL');
    await site.remove();
  });
  const writers = site.pairs.flatMap(({ id, members }) =>
    members.map((member) => createWriter(id, member)),
  );
  const stored = () => site.ctx.db.select().from(messages).orderBy(messages.seq);
  const random = seededRandom(20);

  // Starting is most of this test's time, so two servers are always on their way.
  const next = [start(), start()];
  for (let kill = 1; kill <= KILLS; kill++) {
    const server = await next.shift();
    if (kill < KILLS) next.push(start());
    await serveUntilKilled(server, writers, { acks: random.between(60, 400), keepWriting: true });
  }
  const acks = writers.length * IN_FLIGHT;
  await serveUntilKilled(await next.shift(), writers, { acks, keepWriting: false });

  const rows = await stored();
  for (const { member, acknowledged } of writers) {
    const own = rows
      .filter(({ senderId }) => senderId === member.id)
      .map(({ clientId, seq, text }) => ({ clientId, seq, text }));
    assert.deepEqual(
      own,
      acknowledged.toSorted((one, other) => one.text - other.text),
    );
  }
  for (const { id } of site.pairs) {
    const numbers = rows
      .filter(({ conversationId }) => conversationId === id)
      .map(({ seq }) => seq);
    assert.equal(numbers.at(-1), numbers.length);
  }
  t.diagnostic(`${rows.length} messages`);
});
