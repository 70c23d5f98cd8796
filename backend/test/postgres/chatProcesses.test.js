import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { react } from '../../app/services/chat/edits.js';
import { catchUp } from '../../app/services/chat/history.js';
import { block } from '../../app/services/relations.js';
import { inTransaction } from '../../app/services/transaction.js';
import { send, seqs } from '../support/chat.js';
import { prepareChatSite } from '../support/chatSite.js';
import { startServerProcess } from '../support/process.js';
import { openSocket } from '../support/socket.js';

let site;
let servers;

before(async () => {
  site = await prepareChatSite(8);
  servers = await Promise.all([startServerProcess(site.env), startServerProcess(site.env)]);
});
after(async () => {
  await Promise.all(servers.map((server) => server.kill('SIGKILL')));
  await site.remove();
});

const connect = (member, server) => openSocket(servers[server].address, member.accessToken);
const connectApart = ({ members }) => Promise.all(members.map(connect));
const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const ascending = (numbers) => numbers.toSorted((one, other) => one - other);

test('the longest message and its read mark cross between processes', async () => {
  const pair = site.pairs.pop();
  const [hao, mei] = await connectApart(pair);
  const tablet = await connect(pair.members[0], 1);
  const text = '\x01'.repeat(1000);
  await send(hao, pair.id, text);
  const { message } = await send(hao, pair.id, { text, replyToSeq: 1 });
  const second = (frame) => frame.message.seq === 2;
  assert.deepEqual((await tablet.next('message.new', second)).message, message);
  assert.deepEqual((await mei.next('message.new', second)).message, { ...message, clientId: null });

  mei.send({ type: 'message.read', conversationId: pair.id, seq: 2 });
  assert.equal((await hao.next('message.read')).seq, 2);
});

test('the same message sent to two processes at once is stored once', async () => {
  const { id, members } = site.pairs.pop();
  const devices = [await connect(members[0], 0), await connect(members[0], 1)];
  for (const seq of upTo(30)) {
    const frame = { text: '重送', clientId: randomUUID() };
    const acks = await Promise.all(devices.map((device) => send(device, id, frame)));
    assert.deepEqual(seqs(acks), [seq, seq]);
  }
});

test('both sides of many conversations writing at once get numbers with no gaps', async () => {
  const converse = async (pair) => {
    const sockets = await connectApart(pair);
    const burst = (socket) => Promise.all(upTo(40).map((n) => send(socket, pair.id, `${n}`)));
    const [his, hers] = (await Promise.all(sockets.map(burst))).map(seqs);
    assert.deepEqual(ascending([...his, ...hers]), upTo(80));
    assert.deepEqual(his, ascending(his));
    for (const seq of his) assert.equal((await sockets[1].next('message.new')).message.seq, seq);
  };
  await Promise.all(site.pairs.splice(0, 4).map(converse));
});

test('a cursor that follows racing messages and reactions misses none of them', async () => {
  const pair = site.pairs.pop();
  const { id, members } = pair;
  const since = async (revision) =>
    (await catchUp(site.ctx, members[1].id, [{ id, revision }])).items[0];
  const write = async (socket, member) => {
    for (const round of upTo(20)) {
      const { seq } = await send(socket, id, `${round}`);
      await react(site.ctx, member.id, { id, seq: Math.ceil(seq / 2) }, round % 2 ? '👍' : '😂');
    }
  };
  let finished = false;
  const sockets = await connectApart(pair);
  const writing = Promise.all(sockets.map((socket, side) => write(socket, members[side]))).finally(
    () => (finished = true),
  );

  const held = [];
  let cursor = 0;
  for (let isLast = false; !isLast;) {
    isLast = finished;
    const { conversation, messages } = await since(cursor);
    for (const message of messages) held[message.seq - 1] = message;
    cursor = conversation.revision;
  }
  await writing;
  assert.deepEqual(held.toReversed(), (await since()).messages);
});

test('a message that is waiting while a block commits is refused', async () => {
  const { id, members } = site.pairs.pop();
  const hao = await connect(members[0], 0);
  const isWaiting = async () =>
    (
      await site.ctx.db.$client.query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      )
    ).rowCount > 0;
  let ack;
  let answered = false;
  await inTransaction(site.ctx, async (ctx) => {
    await block(ctx, members[1].id, members[0].id);
    ack = send(hao, id, '最後一句').finally(() => (answered = true));
    while (!answered && !(await isWaiting()));
  });
  assert.equal((await ack).code, 'notFound');
});
