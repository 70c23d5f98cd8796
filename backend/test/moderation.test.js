import assert from 'node:assert/strict';
import { test } from 'node:test';
import { REPORT_LIFE } from '#rules/moderation.js';
import { HOUR, MINUTE } from '#rules/time.js';
import { describeOwnPhoto } from '../app/services/photos.js';
import { fileReport } from '../app/services/reports.js';
import { PROFILE } from './support/people.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const search = (staff, query) => staff.ok.get(`/staff/members?${new URLSearchParams(query)}`);
const namesFor = async (staff, q) =>
  (await search(staff, { q })).items.map(({ nickname }) => nickname);

test('any part of a nickname finds it once, exact names first', async () => {
  const staff = await world.employee('staff');
  for (const nickname of ['林小晴', '小晴小晴', '小晴', '臺北Amy', '100%真心', '小雨'])
    await world.member({ nickname });
  assert.deepEqual(await namesFor(staff, ' 小晴 '), ['小晴', '林小晴', '小晴小晴']);
  assert.deepEqual(await namesFor(staff, '台北ａＭ'), ['臺北Amy']);
  assert.deepEqual(await namesFor(staff, '%'), ['100%真心']);
  assert.deepEqual(await namesFor(staff, '晴天'), []);

  for (const [q, expected] of [
    ['小', 4],
    ['', 6],
  ]) {
    const firstPage = await search(staff, { q, limit: 3 });
    const rest = await search(staff, { q, cursor: firstPage.nextCursor });
    const ids = [...firstPage.items, ...rest.items].map(({ id }) => id);
    assert.deepEqual([ids.length, new Set(ids).size], [expected, expected]);
  }
});

test('a changed or deleted nickname is no longer found or stored', async () => {
  const [staff, member] = [await world.employee('staff'), await world.member()];
  await member.ok.put('/me/profile', { ...PROFILE, nickname: '阿雨', photos: member.photos });
  assert.deepEqual([await namesFor(staff, '小晴'), await namesFor(staff, '阿雨')], [[], ['阿雨']]);
  await member.ok.delete('/me', { password: member.password });
  assert.deepEqual(await world.ctx.db.execute('table name_endings').then(({ rows }) => rows), []);
});

test('a member number or login finds its member in any spelling, masked and logged', async () => {
  const staff = await world.employee('staff');
  const { id, memberNo } = await world.member({ login: '+886912345678' });
  await world.member({ nickname: memberNo });
  const spellings = [`${memberNo}\r\n`, memberNo.toLowerCase(), memberNo.slice(2)];
  for (const q of [...spellings, '０９１２-345-678', '+886 912 345 678']) {
    const { items } = await search(staff, { q });
    assert.deepEqual(
      items.map((row) => [row.id, row.maskedLogin, row.login]),
      [[id, '091••••678', undefined]],
    );
  }
  assert.deepEqual(await namesFor(staff, staff.login), []);
  assertRefused(await staff.get(`/staff/members/${staff.id}`), 404, 'notFound');

  for (const wait of [0, MINUTE, 10 * MINUTE]) {
    world.clock.advance(wait + 1);
    assert.equal((await staff.ok.get(`/staff/members/${id}`)).login, '+886912345678');
  }
  const { items } = await staff.ok.get(`/staff/audit?memberId=${id}`);
  assert.deepEqual(
    items.map(({ action, staffName }) => `${staffName} ${action}`),
    ['王美玲 recordRead', '王美玲 recordRead', '王美玲 membersSearched'],
  );
});

test("staff correct a verified member's locked details", async () => {
  const [staff, member] = [await world.employee('staff'), await world.member({ verified: true })];
  const correct = (birthDate) =>
    staff.post(`/staff/members/${member.id}/correct`, {
      ...PROFILE,
      birthDate,
      reason: '依身分證',
    });
  assert.deepEqual((await correct('2012-01-01')).body.fields, { birthDate: 'underAge:18' });
  const { profile, history } = (await correct('民國86年8月1日')).body;
  assert.deepEqual(
    [profile.birthDate, profile.zodiac, profile.verification],
    ['1997-08-01', 'leo', 'verified'],
  );
  assert.deepEqual(history[0].details, { reason: '依身分證', fields: ['birthDate'] });
});

async function reported() {
  const [staff, reporter] = [await world.employee('staff'), await world.member()];
  const target = await world.member({ nickname: '阿豪', gender: 'male' });
  const { id } = await reporter.ok.post(`/members/${target.id}/reports`, { reason: 'scam' });
  const url = `/staff/reports/${id}`;
  const decide = (action, more) =>
    staff.post(`${url}/decision`, { action, reason: '查證屬實', ...more });
  return { staff, reporter, target, url, decide };
}

test('a report suspends and later reinstates, and neither side learns of the other', async () => {
  const { staff, reporter, target, decide } = await reported();
  assert.equal((await staff.ok.get('/staff/reports')).items[0].nickname, '阿豪');
  assert.equal((await decide('suspend')).body.target.status, 'suspended');
  assertRefused(await target.get('/centres'), 403, 'suspended');
  assertRefused(await decide('dismiss'), 409, 'reportClosed');
  assert.deepEqual((await staff.ok.get('/staff/reports')).items, []);

  const { decisions } = (await decide('reinstate')).body;
  assert.deepEqual(
    decisions.map(({ action }) => action),
    ['suspend', 'reinstate'],
  );
  const { items } = await reporter.ok.get('/notifications');
  assert.deepEqual(
    items.map(({ kind, params, memberId }) => [kind, params, memberId]),
    [['reportReviewed', {}, null]],
  );
  for (const url of ['/notifications', '/me/export'])
    assert.doesNotMatch(
      JSON.stringify(await target.ok.get(url)),
      RegExp(`${reporter.id}|查證屬實`),
    );
});

test('a removed photo leaves the profile and stays in the evidence', async () => {
  const { staff, target, url, decide } = await reported();
  const [photo] = (await staff.ok.get(url)).evidence.photos;
  assertRefused(await decide('removePhoto'), 400, 'invalidInput');
  assertRefused(await decide('removePhoto', { photoId: target.id }), 409, 'photoNotOnProfile');
  const { evidence } = (await decide('removePhoto', { photoId: photo.id })).body;
  assert.deepEqual(evidence.photos, [{ ...photo, onProfile: false }]);
  assert.ok(!(await target.ok.get('/me')).profile.photos.includes(photo.url));
  await world.runDueJobs();
  assert.equal((await world.guest.get(photo.url)).status, 200);
});

test('only a profile that loses its last photo gets an outline, which the member can replace', async () => {
  const [member, viewer] = [await world.member(), await world.member()];
  const staff = await world.employee('staff');
  const upload = async () => (await member.upload()).body;
  const save = (photos) => member.ok.put('/me/profile', { ...PROFILE, photos });
  const shown = async () => (await viewer.ok.get(`/members/${member.id}`)).photos;
  const remove = ({ id: photoId }) =>
    staff.ok.post(`/staff/members/${member.id}/remove-photo`, { photoId, reason: 'Not her' });
  const [one, other] = [await upload(), await upload()];
  await save([one.url, other.url]);
  await remove(one);
  assert.deepEqual(await shown(), [other.url]);

  await remove(other);
  await world.runDueJobs();
  const [outline, ...more] = await shown();
  const statusOf = async (url) => (await world.guest.get(url)).status;
  assert.deepEqual([await statusOf(outline), await statusOf(other.url), more], [200, 404, []]);
  const { url } = await upload();
  await save([url]);
  assert.deepEqual(await shown(), [url]);
});

test('evidence outlives the account, and is erased with its photos after a year', async () => {
  const { staff, reporter, target, url } = await reported();
  const photo = await describeOwnPhoto(world.ctx, target.id, (await target.upload()).body.id);
  const { id } = await fileReport(world.ctx, {
    ...{ reporterId: reporter.id, targetId: target.id, source: 'chat', reason: 'scam' },
    messages: [{ fromReported: true, text: null, photo, sentAt: world.clock.now() }],
  });
  await target.ok.delete('/me', { password: target.password });

  world.clock.advance(REPORT_LIFE - HOUR);
  await world.runDueJobs();
  const { nickname, evidence } = await staff.ok.get(`/staff/reports/${id}`);
  const statuses = () =>
    Promise.all(
      [evidence.photos[0].url, evidence.messages[0].photoUrl].map(
        async (address) => (await world.guest.get(address)).status,
      ),
    );
  assert.deepEqual([nickname, await statuses()], ['阿豪', [200, 200]]);

  for (const wait of [HOUR, MINUTE]) {
    world.clock.advance(wait);
    await world.runDueJobs();
  }
  assertRefused(await staff.get(url), 404, 'notFound');
  assert.deepEqual(await statuses(), [404, 404]);
});

async function forgetful() {
  const staff = await world.employee('staff');
  const member = await world.member({ login: '+886912345678' });
  return {
    staff,
    member,
    issue: () => staff.ok.post(`/staff/members/${member.id}/reset-code`),
    reset: (code, login = '0912 345 678') =>
      world.guest.post('/auth/reset', { login, code, password: 'a new password' }),
  };
}

test('a reset code works once, and signs other devices out', async () => {
  const { staff, member, issue, reset } = await forgetful();
  const { code, login } = await issue();
  assert.equal(login, member.login);
  const answers = await Promise.all([reset(code.replace(/\d{4}/, '$& ')), reset(`${code} `)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 400]);
  assertRefused(await member.get('/me'), 401, 'signInNeeded');
  await world.guest.ok.post('/auth/login', { login, password: 'a new password' });
  assertRefused(await staff.post(`/staff/members/${staff.id}/reset-code`), 404, 'notFound');
});

test('a replaced, expired or guessed code is refused like an unknown login', async () => {
  const { issue, reset } = await forgetful();
  const [replaced, latest] = [await issue(), await issue()];
  const unknown = await reset(latest.code, 'nobody@example.com');
  assert.deepEqual(unknown.body.fields, { code: 'wrongResetCode' });
  assert.deepEqual((await reset(replaced.code)).body, unknown.body);
  world.clock.advance(30 * MINUTE);
  assert.deepEqual((await reset(latest.code)).body, unknown.body);

  const { code } = await issue();
  for (let guess = 1; guess < 10; guess++) await reset(String(guess));
  assertRefused(await reset(code), 429, 'tooManyAttempts');
});
