import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { DAY, HOUR, later, shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { startPostgres } from '../../../scripts/postgres.js';
import { seededRandom } from '../../sample/random.js';
import { prepareChatSite } from '../support/chatSite.js';
import { startCluster, until } from '../support/cluster.js';
import { eventBody } from '../support/community.js';
import { addEmployee, addMember } from '../support/people.js';
import { openSocket } from '../support/socket.js';

// Its own server, since it restarts it.
const postgres = await startPostgres();
const site = await prepareChatSite(4, postgres.url);
const random = seededRandom(7);
const cluster = await startCluster(site.env, 2, random);
after(async () => {
  await cluster.stop();
  await site.remove();
  await postgres.stop();
});

const rowsOf = async (query) => (await site.ctx.db.execute(query)).rows;
const several = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const dayAhead = (days) => shiftDate(taiwanDate(new Date()), 2 + days);
const acknowledged = { messages: [], bookings: [], registrations: [], introductions: [] };

/** Each call sends one message, on whichever process answers, until it is acknowledged. */
function chatter({ id: conversationId, members: [member] }) {
  let client;
  return async (number) => {
    const frame = {
      type: 'message.send',
      conversationId,
      clientId: randomUUID(),
      text: `${number}`,
    };
    for (;;) {
      client ??= await Promise.race([openSocket(cluster.anyServer().address), pause(2000)]).catch(
        () => null,
      );
      const ack = client && (await sendOn(client, member, frame));
      if (ack?.state === 'sent')
        return acknowledged.messages.push(`${conversationId} ${ack.seq} ${number}`);
      client?.close();
      client = null;
      await pause(50);
    }
  };
}

function sendOn(client, { accessToken }, frame) {
  if (!client.isSignedIn) client.send({ type: 'auth', accessToken });
  client.isSignedIn = true;
  client.send(frame);
  const ack = client
    .next('message.ack', ({ clientId }) => clientId === frame.clientId)
    .catch(() => null);
  return Promise.race([ack, client.closed.then(() => null)]);
}

/** Everyone races for the same few places. A refusal is fine; a place that was granted must be kept. */
async function race(kind, callers, call) {
  const responses = await Promise.all(callers.map((caller) => cluster.request(...call(caller))));
  for (const { status, body } of responses)
    assert.ok([200, 201, 409].includes(status), JSON.stringify(body));
  const granted = responses
    .map(({ status, body }, index) => status < 300 && { id: body.id, caller: callers[index] })
    .filter(Boolean);
  acknowledged[kind].push(...granted.map(({ id }) => id));
  return granted;
}

async function prepareLoads() {
  const staff = await addEmployee(site.ctx);
  const guests = await several(6, () => addMember(site.ctx));
  const couples = await several(3, async () => {
    const [her, him] = await several(2, (side) =>
      addMember(site.ctx, { gender: side ? 'male' : 'female', verified: true }),
    );
    const { body } = await cluster.request(her, 'POST', '/match-requests', { centreId: 'tainan' });
    return { requestId: body.id, partnerId: him.id };
  });

  async function book(round) {
    const slot = { centreId: 'tainan', slotStart: taiwanInstant(dayAhead(round % 50), '14:00') };
    const granted = await race('bookings', guests, (guest) => [guest, 'POST', '/bookings', slot]);
    assert.equal(granted.length, 2);
    for (const { id, caller } of granted)
      await cluster.request(caller, 'DELETE', `/bookings/${id}`);
  }
  async function register() {
    const startAt = later(new Date(), 5 * DAY);
    const { body } = await cluster.request(
      staff,
      'POST',
      '/staff/events',
      eventBody({ startAt, endAt: later(startAt, HOUR), capacityFemale: 3 }),
    );
    const granted = await race('registrations', guests, (guest) => [
      guest,
      'POST',
      `/events/${body.id}/registrations`,
    ]);
    assert.equal(granted.length, 3);
  }
  async function propose(round) {
    const place = {
      centreId: 'tainan',
      room: 'A',
      at: taiwanInstant(dayAhead(round % 50), '15:00'),
    };
    const granted = await race('introductions', couples, (couple) => [
      staff,
      'POST',
      '/staff/introductions',
      { ...couple, ...place },
    ]);
    assert.ok(granted.length <= 1);
    // Frees the pair for the next round, also when the answer that granted the room was lost.
    const live = await cluster.request(
      staff,
      'GET',
      `/staff/day-board?centreId=tainan&date=${dayAhead(round % 50)}`,
    );
    const holders = live.body.items.filter(({ state }) => state === 'proposed');
    assert.equal(holders.length, 1);
    await cluster.request(staff, 'POST', `/staff/introductions/${holders[0].id}/cancel`, {});
  }
  return [book, register, propose, ...site.pairs.map(chatter)];
}

test('two processes are killed and the database restarted, and nothing is lost, doubled or overbooked', async (t) => {
  const loads = await prepareLoads();
  const rounds = loads.map(() => 0);
  let running = true;
  const finished = Promise.all(
    loads.map(async (load, index) => {
      while (running)
        await load(rounds[index])
          .then(() => pause(10))
          .then(() => rounds[index]++);
    }),
  );

  async function everyLoadGoesOn() {
    const before = [...rounds];
    await Promise.race([
      finished,
      until(() => rounds.every((round, index) => round > before[index] + 1), 'the load'),
    ]);
  }
  async function restartDatabase(mode) {
    await postgres.control('stop', '-m', mode);
    for (const server of cluster.servers)
      assert.equal((await cluster.attempt(server, {}, 'GET', '/health')).status, 503);
    await postgres.control('start');
  }

  try {
    for (const fault of [
      () => cluster.replace(0, 'SIGKILL'),
      () => cluster.replace(1, 'SIGKILL'),
      () => restartDatabase('immediate'),
      () => restartDatabase('fast'),
      async () => assert.equal(await cluster.replace(0, 'SIGTERM'), 0),
      () => {},
    ]) {
      await everyLoadGoesOn();
      await fault();
    }
  } finally {
    running = false;
  }
  await finished;

  assert.deepEqual(
    cluster.statuses.filter((status) => status === 500),
    [],
    cluster.servers
      .map(({ output }) => output.match(/.*"level":50(?!.*(ECONN|57P|terminat|queryable)).*/g))
      .join(),
  );
  const stored = async (query) => (await rowsOf(query)).map(({ key }) => key).sort();
  assert.deepEqual(
    await stored("select concat_ws(' ', conversation_id, seq, text) as key from messages"),
    acknowledged.messages.sort(),
  );
  for (const table of ['bookings', 'registrations']) {
    assert.deepEqual(await stored(`select id as key from ${table}`), acknowledged[table].sort());
  }
  const introductions = await stored('select id as key from introductions');
  assert.equal(introductions.length, rounds[2]);
  assert.deepEqual(
    acknowledged.introductions.filter((id) => !introductions.includes(id)),
    [],
  );
  t.diagnostic(
    Object.entries(acknowledged)
      .map(([kind, all]) => `${all.length} ${kind}`)
      .join(', '),
  );
});

test('a socket that lived through a database restart is told to reconnect and catch up', async () => {
  const client = await openSocket(cluster.servers[1].address, site.pairs[0].members[1].accessToken);
  await postgres.control('restart', '-m', 'fast');
  assert.equal(await client.closed, 1013);
});
