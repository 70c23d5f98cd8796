import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import test from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { recomputePopularity } from '../app/models/browsing/popularity.js';
import { photoIdIn } from '../app/services/photoAddresses.js';
import { PASSWORD } from './support/people.js';
import { answersTo, serverForWalks, UUID } from './support/walks/calls.js';
import { dumpTables } from './support/walks/snapshot.js';

const { world, begin } = serverForWalks();

const MEN = ['hao', 'jun', 'kai', 'ren', 'tao', 'wei'];
const leave = (member) => member.ok.delete('/me', { password: PASSWORD });
const suspend = ({ staff }, member) =>
  staff.ok.post(`/staff/members/${member.id}/suspend`, { reason: '«staff.reason»' });

const HIDINGS = {
  blockedByThem: ({ mei }, man) => man.ok.put(`/blocks/${mei.id}`),
  suspended: suspend,
  blockedByHer: ({ mei }, man) => mei.ok.put(`/blocks/${man.id}`),
  deleted: (life, man) => leave(man),
};

/** Hides every man from Mei, then makes each of her calls. Gives what she got, by route or frame. */
async function walkAfter(hide) {
  const { life, calls, frames, attempt } = await begin();
  const socket = await life.mei.connect();
  const known = new Set(JSON.stringify(await dumpTables(world.ctx)).match(UUID));
  const steady = (text) => text.replace(UUID, (id) => (known.has(id) ? id : 'a new id'));

  for (const name of MEN) await hide(life, life[name]);
  await socket.settle();
  const heard = new Set(socket.frames.map((frame) => steady(JSON.stringify(frame))));
  const got = { 'frames heard': [...heard].sort().join('\n') };

  const rewind = await life.checkpoint();
  for (const call of calls.filter(({ by }) => by === 'mei' || by === 'guest')) {
    // These answer with fresh secrets, and with nobody else.
    if (/ \/auth\/| \/photos$|^DELETE \/me$/.test(call.route)) continue;
    const { status, text } = await attempt(call, rewind);
    got[call.route] = steady(`${status} ${text}`);
  }
  for (const frame of frames)
    got[frame.type] = steady(JSON.stringify(await answersTo(socket, frame)));
  return { life, calls, got };
}

const walks = {};
const walkOf = (hiding) => (walks[hiding] ??= walkAfter(HIDINGS[hiding] ?? (() => {})));

const routesShowing = (got, traces) =>
  Object.keys(got)
    .filter((route) => traces.some((trace) => got[route].includes(trace)))
    .sort();
const profilesOf = (life) =>
  MEN.flatMap((name) => [life[name].bio, photoIdIn(life[name].photos[0])]);
const namesOf = (life) => MEN.map((name) => life[name].nickname);
const idsOf = (life) => MEN.map((name) => life[name].id);

test('before any hiding, every route that can return another member does', async () => {
  const { life, calls, got } = await walkOf('nothing');
  const showing = routesShowing(got, namesOf(life));
  const blind = calls
    .filter(({ by, route }) => by === 'mei' && !showing.includes(route))
    .filter(({ operation }) => JSON.stringify(operation.responses).includes('"nickname"'))
    .map(({ route }) => route);
  // Her own profile, and things that she has just ended.
  assert.deepEqual(blind.sort(), [
    'DELETE /match-requests/:id',
    'GET /me',
    'PATCH /me/settings',
    'POST /introductions/:id/cancel',
    'PUT /me/criteria',
    'PUT /me/profile',
  ]);
});

const REPORT_SOMEONE = ['GET /chat/contacts'];
const BLACKLIST = ['GET /me/blocks', 'GET /me/export'];
// Her copy of a chat stays, under "Former member".
const OLD_CHATS = / \/conversations|\/chat\/|\/me\/export$|^message\.|^frames heard$/;

for (const hiding of Object.keys(HIDINGS)) {
  test(`a member who is ${hiding} appears nowhere, bar the blacklist and "Report someone"`, async () => {
    const { life, got } = await walkOf(hiding);
    const allowed = [...REPORT_SOMEONE, ...(hiding === 'deleted' ? [] : BLACKLIST)];
    assert.deepEqual(routesShowing(got, profilesOf(life)), []);
    assert.deepEqual(routesShowing(got, namesOf(life)), allowed);
    const unexpected = routesShowing(got, [...idsOf(life), '«hao.message»', '«ren.message»'])
      .filter((route) => !allowed.includes(route))
      .filter((route) => !(hiding === 'deleted' && OLD_CHATS.test(route)));
    assert.deepEqual(unexpected, []);
    if (hiding === 'blockedByHer') return;
    for (const route of BLACKLIST) assert.doesNotMatch(got[route], /«(hao|jun|kai|ren|tao)\.name»/);
  });
}

test('to the one blocked, a blocker looks exactly like a suspended account', async () => {
  const blocked = (await walkOf('blockedByThem')).got;
  const suspended = (await walkOf('suspended')).got;
  for (const route of Object.keys(blocked)) assert.equal(blocked[route], suspended[route], route);
});

test('nor does her popularity tell the two apart', async () => {
  const scores = [];
  for (const hide of [() => {}, HIDINGS.blockedByThem, HIDINGS.suspended]) {
    const { life } = await begin();
    const { mei, tao, outsider, booked, unverified } = life;
    // With Hao, exactly the ten viewers that make a point.
    const viewers = [life.jun, life.kai, life.ren, tao, outsider, booked, unverified];
    viewers.push(await world.member(), await world.member());
    for (const viewer of viewers) await viewer.ok.get(`/members/${mei.id}`);
    await hide(life, tao);
    await recomputePopularity(world.ctx);
    scores.push((await mei.ok.get('/me')).profile.popularity);
  }
  assert.deepEqual(scores, [4, 3, 3]);
});

test("no member's route shows a staff note, or another's answer, login or birth date", async () => {
  const { life, got } = await walkOf('nothing');
  const notes = ['«staff.visitNote»', '«staff.matchNote»', '«partner.', '«hao.report»'];
  const personal = MEN.flatMap((name) => [
    life[name].login,
    life[name].memberNo,
    life[name].birthDate,
  ]);
  const secrets = [...notes, ...personal, life.staff.login];
  await life.rewind();
  const stored = JSON.stringify(await dumpTables(world.ctx));
  assert.ok(secrets.every((secret) => stored.includes(secret)));
  assert.deepEqual(routesShowing(got, secrets), []);
});

async function giveFeedback({ calls, perform }) {
  const feedback = calls.find(({ route }) => route.endsWith('/feedback'));
  assert.equal((await perform(feedback)).status, 200);
}

test('"Download my data" has a part for each feature', async () => {
  const walk = await begin();
  await giveFeedback(walk);
  const { activity, profile, criteria } = await walk.life.mei.ok.get('/me/export');
  assert.deepEqual([profile.bio, criteria.ageMin], ['«mei.bio»', 18]);

  const expected = {
    bookings: 'verified',
    conversations: '«hao.message»',
    registrations: '«editor.event»',
    matchRequests: '«mei.wishes»',
    introductions: '«mei.feedback»',
    position: '"lat":25.03',
    visitors: '«hao.name»',
    followers: '«hao.name»',
    following: '«hao.name»',
    favourites: '«hao.name»',
    blocks: '«wei.name»',
    passes: '«tao.name»',
    perkQuestions: '«vendor.reply»',
    tickets: '«agent.reply»',
    notifications: 'ticketAnswered',
  };
  assert.deepEqual(Object.keys(activity).sort(), Object.keys(expected).sort());
  for (const [part, trace] of Object.entries(expected))
    assert.ok(JSON.stringify(activity[part]).includes(trace), `${part} lacks ${trace}`);
});

/** For each table that says anything of Mei: her `id`, her private details, and the tags of her texts. */
async function tracesOf(mei) {
  const details = { id: mei.id, login: mei.login, birthDate: mei.birthDate };
  const traces = {};
  for (const [table, rows] of Object.entries(await dumpTables(world.ctx))) {
    const hers = rows.filter((row) => row.includes(mei.id));
    const tags = [
      ...(rows.join().match(/(?<=«)(mei\.\w+|staff\.(visitNote|matchNote|whyThisPair))/g) ?? []),
      ...Object.keys(details).filter((name) => rows.join().includes(details[name])),
      ...(hers.some((row) => row.includes('"password_hash": "')) ? ['password'] : []),
    ];
    if (tags.length > 0) traces[table] = [...new Set(tags)].sort();
  }
  return traces;
}

async function photosOnDisk(ids) {
  const files = await readdir(path.join(world.ctx.config.dataDir, 'photos'), { recursive: true });
  return ids.filter((id) => files.some((file) => file.includes(id)));
}

// Each line is a sentence of the privacy notice, in mobile/src/locales/*/legal.json.
const KEPT_FOR_GOOD = {
  users: ['id'],
  messages: ['id', 'mei.message'],
  chat_seats: ['id'],
  bookings: ['id'],
  match_requests: ['id'],
  introductions: ['id'],
  introduction_sides: ['id'],
  introduction_events: ['id'],
  audit_log: ['id'],
};
const KEPT_FOR_A_YEAR = {
  ...KEPT_FOR_GOOD,
  reports: ['id', 'mei.bio', 'mei.name', 'mei.report'],
  photos: ['id'],
};
const KEPT_AT_FIRST = {
  ...KEPT_FOR_A_YEAR,
  chat_seats: ['id', 'mei.name'],
  introduction_sides: ['id', 'mei.name'],
  suggestion_lists: ['id'],
};
const NOT_ABOUT_A_MEMBER = [
  ...['allowances', 'barred_logins', 'centres', 'conversations'],
  ...['events', 'job_runs', 'news', 'perks', 'receipts'],
];

test('deletion leaves only what the privacy notice says, for as long as it says', async () => {
  const walk = await begin();
  const { mei } = walk.life;
  await giveFeedback(walk);
  const tables = await dumpTables(world.ctx);
  const before = await tracesOf(mei);
  const untouched = Object.keys(tables).filter((table) => !before[table]);
  assert.deepEqual(untouched.sort(), NOT_ABOUT_A_MEMBER, 'Mei must have a row in every table.');
  const photos = tables.photos
    .filter((row) => row.includes(mei.id))
    .map((row) => JSON.parse(row).id);
  assert.equal((await photosOnDisk(photos)).length, 4);

  await leave(mei);
  const reported = [photoIdIn(mei.photos[0])];
  for (const [wait, kept, photosKept] of [
    [0, KEPT_AT_FIRST, reported],
    [91 * DAY, KEPT_FOR_A_YEAR, reported],
    [274 * DAY, KEPT_FOR_GOOD, []],
  ]) {
    // A job may leave work for another, which runs earlier in the round.
    for (const step of wait ? [wait, HOUR] : []) {
      world.clock.advance(step);
      await world.runDueJobs();
    }
    assert.deepEqual(await tracesOf(mei), kept);
    assert.deepEqual(await photosOnDisk(photos), photosKept);
  }
});

test('the console shows a deleted member only inside a report, and nothing breaks', async () => {
  const { life, calls, attempt } = await begin();
  await leave(life.mei);
  const rewind = await life.checkpoint();
  const got = {};
  for (const call of calls.filter(({ route }) => route.includes(' /staff/'))) {
    const { status, text } = await attempt(call, rewind);
    assert.ok(status < 500, call.route);
    // What this call itself has just written is not a leftover.
    if (!JSON.stringify(call.body ?? '').includes('«mei.')) got[call.route] = text;
  }
  assert.deepEqual(routesShowing(got, ['«mei.', life.mei.login, life.mei.birthDate]), [
    'GET /staff/reports',
    'GET /staff/reports/:id',
    'POST /staff/reports/:id/decision',
  ]);
});

test('a matchmaker is offered nobody who is hidden from the member', async () => {
  for (const [hiding, hide] of Object.entries(HIDINGS)) {
    const { life } = await begin();
    const { staff, request, ren, tao } = life;
    const shortlist = async () =>
      (await staff.ok.get(`/staff/match-requests/${request.id}/shortlist`)).items.map(
        ({ member }) => member.id,
      );
    await staff.ok.put(`/staff/match-requests/${request.id}/saved/${tao.id}`);
    assert.deepEqual(await shortlist(), [ren.id, tao.id]);
    for (const man of [ren, tao]) await hide(life, man);
    assert.deepEqual(await shortlist(), [], hiding);
  }
});
