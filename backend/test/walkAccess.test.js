import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import test from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import Fastify from 'fastify';
import { mountRoutes } from '../app/http/router.js';
import { send } from './support/chat.js';
import { answersTo, serverForWalks, UUID } from './support/walks/calls.js';
import { dumpTables } from './support/walks/snapshot.js';

const { world, begin } = serverForWalks();

const EMPLOYEES = ['staff', 'agent', 'vendor', 'editor'];
const SIGNED_IN = ['unfinished', 'mei', 'suspended', ...EMPLOYEES];
const EVERYONE = ['guest', ...SIGNED_IN];

// Deliberately not derived from http/access.js. The first match decides; Mei is a member in good standing.
const ADMITTED = [
  [/^GET \/(health|operator)$|^POST \/auth\/(register|login|refresh|reset)$/, EVERYONE],
  [/^GET \/photos\/:id\/:size\.jpg$|\/meeting\.ics$/, EVERYONE],
  [/ \/staff\/tickets/, ['staff', 'agent']],
  [/ \/staff\/perk-questions/, ['staff', 'agent', 'vendor']],
  [/ \/staff\/(events|registrations|perks|news)/, ['staff', 'editor']],
  [/ \/staff\//, ['staff']],
  [/^GET \/me$| \/(auth\/logout|me\/password|me\/other-sessions)$/, SIGNED_IN],
  [/ \/(notifications|photos|me\/photos)/, SIGNED_IN],
  [/^DELETE \/me$| \/tickets/, ['unfinished', 'mei', 'suspended']],
  [/^GET \/centres/, ['unfinished', 'mei', ...EMPLOYEES]],
  [/ \/me\/(profile|criteria|settings)$| \/suggestions\/counts$/, ['unfinished', 'mei']],
  [/./, ['mei']],
];
const TURNED_AWAY = ['signInNeeded', 'forbidden', 'suspended', 'profileUnfinished'];

test('every route has a call that succeeds, which the other walks rely on', async () => {
  const { calls, attempt } = await begin();
  const refused = [];
  for (const call of calls) {
    const { status, text } = await attempt(call);
    if (status >= 300) refused.push(`${call.route}: ${status} ${text}`);
  }
  assert.deepEqual(refused, []);
});

test('every route admits the roles that it should, and no other', async () => {
  const { calls, attempt } = await begin();
  const [seen, expected] = [{}, {}];
  for (const call of calls) {
    assert.ok(call.operation['x-access'], `${call.route} declares no access`);
    expected[call.route] = ADMITTED.find(([pattern]) => pattern.test(call.route))[1];
    seen[call.route] = [];
    for (const by of EVERYONE) {
      const { status, body } = await attempt({ ...call, by, at: undefined });
      assert.ok(status < 500, `${call.route} as ${by}`);
      const isTurnedAway =
        status === (by === 'guest' ? 401 : 403) && TURNED_AWAY.includes(body.code);
      if (!isTurnedAway) seen[call.route].push(by);
    }
  }
  assert.deepEqual(seen, expected);
});

test('a route with no declared access stops the server from starting', async () => {
  for (const access of [undefined, 'members']) {
    const route = { method: 'GET', url: '/secrets', access, handle: () => {} };
    await assert.rejects(mountRoutes(Fastify(), world.ctx, [route]), /must declare who may use it/);
  }
});

test('only a member in good standing may send chat frames', async () => {
  const { life, frames } = await begin();
  for (const by of SIGNED_IN) {
    const socket = await life[by].connect();
    for (const frame of frames) {
      const answers = await answersTo(socket, frame);
      const isTurnedAway = answers.some(({ code }) => TURNED_AWAY.includes(code));
      assert.equal(isTurnedAway, by !== 'mei' && frame.type !== 'ping', `${frame.type} as ${by}`);
    }
  }
});

const inputOf = ({ params, query, body }) => JSON.stringify({ params, query, body });
const idsIn = (call) => inputOf(call).match(UUID) ?? [];
const withIds = (call, swap) => ({ ...call, ...JSON.parse(inputOf(call).replace(UUID, swap)) });

async function rowsAbout(member) {
  const rows = Object.values(await dumpTables(world.ctx)).flat();
  return rows.filter((row) => row.includes(member.id));
}

test("another member's ids are answered like ids that do not exist, and change nothing", async () => {
  const { life, calls, perform } = await begin();
  const { hao, ren, tao, wei, event, perk, news } = life;
  const publicIds = [hao, ren, tao, wei, event, perk, news].map(({ id }) => id);
  const intruders = { mei: 'outsider', booked: 'unverified', vendor: 'otherVendor' };
  const taken = calls.filter((call) => intruders[call.by] && idsIn(call).length > 0);
  assert.ok(taken.length > 40);

  const faults = [];
  for (const call of taken) {
    const owner = call.by === 'booked' ? life.booked : life.mei;
    const intrusion = { ...call, by: intruders[call.by] };
    const before = await rowsAbout(owner);
    const real = await perform(intrusion);
    if (!isDeepStrictEqual(await rowsAbout(owner), before)) faults.push(`${call.route} changed`);
    if (/«mei\.(?!name|bio|question)/.test(real.text)) faults.push(`${call.route} told`);

    if (idsIn(call).some((id) => !publicIds.includes(id))) {
      const invented = await perform(withIds(intrusion, () => randomUUID()));
      const [one, other] = [real, invented].map(({ status, text }) => `${status} ${text}`);
      if (one.replace(UUID, '') !== other.replace(UUID, '')) faults.push(`${call.route}: ${one}`);
    }
    await life.rewind();
  }
  assert.deepEqual(faults, []);
});

test("shared pages show nobody else's questions, seats or contacts", async () => {
  const { life } = await begin();
  const { mei, outsider, hao, perk, event } = life;
  assert.equal((await mei.ok.get(`/perks/${perk.id}`)).questions.length, 2);
  assert.deepEqual((await outsider.ok.get(`/perks/${perk.id}`)).questions, []);
  assert.equal((await outsider.ok.get(`/events/${event.id}`)).registration, null);
  const report = await outsider.post(`/chat/contacts/${hao.id}/reports`, { reason: 'scam' });
  assert.equal(report.status, 404);
});

test('a signature opens only the photo or meeting that it was made for', async () => {
  const { life, calls, perform } = await begin();
  const { mei, invited, chatPhoto } = life;
  await mei.ok.post(`/introductions/${invited.id}/answer`, { answer: 'accept', version: 1 });
  const signed = calls.filter((call) => call.by === 'guest' && call.params.id);
  assert.equal(signed.length, 2);
  for (const call of signed) {
    const other = call.route.endsWith('.jpg') ? chatPhoto : invited;
    assert.equal((await perform(call)).status, 200);
    assert.equal((await perform(withIds(call, other.id))).status, 404);
    assert.equal((await perform({ ...call, query: {} })).status, 404);
  }
});

test("frames with another's conversation or photo reach nobody and change nothing", async () => {
  const { life, frames } = await begin();
  const { mei, hao, outsider, upload } = life;
  const [hers, his] = [await mei.connect(), await hao.connect()];
  const intruder = await outsider.connect();
  const own = await outsider.ok.post('/conversations', { memberId: hao.id });
  const before = await rowsAbout(mei);

  for (const frame of frames) await answersTo(intruder, frame);
  assert.equal((await send(intruder, own.id, { photoUrl: upload.url })).state, 'failed');
  await Promise.all([hers.settle(), his.settle()]);
  assert.deepEqual([...hers.frames, ...his.frames], []);
  assert.deepEqual(await rowsAbout(mei), before);

  frames.forEach(hers.send);
  await Promise.all(['message.new', 'message.read', 'typing'].map((type) => his.next(type)));
});
