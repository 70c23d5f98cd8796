import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, earlier, HOUR, MINUTE } from '#rules/time.js';
import { findRelation } from '../app/models/relations.js';
import { addPair, inbox, saturday } from './support/introductions.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();
const YES = { tookPlace: true, meetAgain: true };
const requestOf = async (member) => (await member.ok.get('/match-requests')).items[0];

test('a request needs the badge, is one at a time, and is its member’s alone', async () => {
  const { mei, hao, request } = await addPair(world);
  const fields = {
    centreId: 'tainan',
    notes: ' 不抽菸 ',
    availability: ['6-evening', '1-evening'],
  };
  const url = `/match-requests/${request.id}`;
  assertRefused(
    await (await world.member()).post('/match-requests', fields),
    403,
    'verificationNeeded',
  );
  assertRefused(await mei.post('/match-requests', fields), 409, 'requestExists');
  assertRefused(await hao.put(url, fields), 404, 'notFound');
  assertRefused(await hao.delete(url), 404, 'notFound');

  const edited = await mei.ok.put(url, fields);
  assert.deepEqual([edited.notes, edited.availability], ['不抽菸', ['1-evening', '6-evening']]);
  assert.equal((await mei.ok.delete(url)).closedReason, 'withdrawn');
  assertRefused(await mei.put(url, fields), 409, 'requestClosed');
  world.clock.advance(MINUTE);
  await mei.ok.post('/match-requests', fields);
  assert.equal((await requestOf(mei)).state, 'open');
});

test('asking about someone opens a request, and shows nobody who is hidden', async () => {
  const { mei, hao } = await addPair(world);
  const [unverified, man] = [
    await world.member(),
    await world.member({ gender: 'male', verified: true }),
  ];
  const ask = (who, about) => who.put(`/match-requests/asked/${about.id}`);
  assertRefused(await ask(hao, unverified), 409, 'partnerUnverified');
  assertRefused(await ask(hao, man), 409, 'partnerSameGender');
  assertRefused(await ask(unverified, hao), 403, 'verificationNeeded');
  assert.equal(await requestOf(hao), undefined);

  await ask(hao, mei);
  const { body } = await ask(hao, mei);
  assert.deepEqual([body.state, body.asked.map(({ id }) => id)], ['open', [mei.id]]);
  await mei.ok.put(`/blocks/${hao.id}`);
  assert.deepEqual((await requestOf(hao)).asked, []);
  assertRefused(await ask(hao, mei), 404, 'notFound');
});

test('request, another time, moved, accepted, held, mutual yes; each told once', async () => {
  const pair = await addPair(world);
  const { mei, hao, staff } = pair;
  assert.equal(pair.request.stage, 'received');
  await pair.propose();
  const { state, stage, matchmakerName } = await requestOf(mei);
  assert.deepEqual([state, stage, matchmakerName], ['arranging', 'invited', '王美玲']);
  const [invitation] = (await hao.ok.get('/introductions')).items;
  assert.deepEqual(
    [invitation.step, invitation.partner.id, invitation.note],
    ['answer', mei.id, '你們都喜歡爬山。'],
  );

  await pair.answer(mei, 'accept');
  await pair.answer(hao, 'anotherTime', { reason: '晚上比較方便' });
  const moved = await staff.ok.post(`${pair.staffUrl}/move`, { at: saturday('19:00') });
  assert.deepEqual([moved.version, moved.sides.map(({ answer }) => answer)], [2, [null, null]]);
  assert.deepEqual(
    moved.history.map(({ kind, version, reason }) => [kind, version, reason]),
    [
      ['propose', 1, ''],
      ['accept', 1, ''],
      ['anotherTime', 1, '晚上比較方便'],
      ['move', 2, ''],
    ],
  );
  assertRefused(
    await mei.post(`${pair.url}/answer`, { answer: 'accept', version: 1 }),
    409,
    'staleVersion',
  );
  await pair.answer(mei, 'accept', { version: 2 });
  assertRefused(await staff.post(`${pair.staffUrl}/held`), 409, 'notBothAccepted');
  await pair.answer(hao, 'accept', { version: 2 });
  assert.equal((await pair.answer(hao, 'accept', { version: 2 })).step, 'meet');
  assertRefused(await staff.post(`${pair.staffUrl}/held`), 409, 'notStarted');
  assertRefused(await mei.post(`${pair.url}/feedback`, YES), 409, 'notStarted');

  world.clock.set(saturday('19:00'));
  await staff.ok.post(`${pair.staffUrl}/held`);
  assert.equal((await requestOf(mei)).state, 'open');
  assert.equal((await mei.ok.post(`${pair.url}/feedback`, YES)).step, 'feedbackSent');
  assert.equal((await hao.ok.post(`${pair.url}/feedback`, YES)).step, 'mutual');
  const { following, followsMe } = await findRelation(world.ctx, mei.id, hao.id);
  assert.deepEqual([following, followsMe], [true, true]);
  assert.equal((await mei.ok.get('/conversations')).items[0].member.id, hao.id);
  assert.deepEqual(
    await inbox(hao),
    ['Proposed', 'Moved', 'Confirmed', 'FeedbackDue', 'Mutual'].map(
      (kind) => `introduction${kind}`,
    ),
  );
  assert.deepEqual(await inbox(staff), [
    'matchmakerAnotherTime',
    'matchmakerConfirmed',
    'matchmakerMutual',
  ]);
});

test('a proposal lapses two hours before a near meeting, even if no job has run', async () => {
  const pair = await addPair(world);
  world.clock.set(earlier(saturday(), DAY));
  await pair.propose();
  world.clock.set(earlier(saturday(), 2 * HOUR + 1));
  assert.equal((await pair.answer(pair.mei, 'accept')).step, 'waiting');
  world.clock.advance(1);
  assert.equal((await pair.hao.ok.get(pair.url)).state, 'cancelled');
  assertRefused(
    await pair.hao.post(`${pair.url}/answer`, { answer: 'accept', version: 1 }),
    409,
    'introductionOver',
  );
  await pair.propose({ at: saturday('14:30') });
});

test('reminders come a day and two hours before, once each', async () => {
  const pair = await addPair(world);
  await pair.confirm();
  const reminders = [];
  for (const before of [DAY + MINUTE, DAY, 23 * HOUR, 2 * HOUR, HOUR]) {
    world.clock.set(earlier(saturday(), before));
    await world.runDueJobs();
    reminders.push((await inbox(pair.hao)).slice(2));
  }
  const [first, both] = [['introductionTomorrow'], ['introductionTomorrow', 'introductionSoon']];
  assert.deepEqual(reminders, [[], first, first, both, both]);
});

test('what fell due while no server ran is done at the next start, once, and nothing stale', async () => {
  const [unanswered, distant, near, past] = await Promise.all(
    Array.from({ length: 4 }, () => addPair(world)),
  );
  await unanswered.propose({ at: saturday('20:00') });
  await distant.confirm({ at: saturday('18:30') });
  await near.confirm({ at: saturday('17:00') });
  await past.confirm({ at: saturday('14:00') });
  await world.runDueJobs();

  world.clock.set(saturday('15:30'));
  for (let run = 0; run < 2; run++) {
    await world.runDueJobs();
    for (const side of ['mei', 'hao']) {
      const news = async (pair) =>
        (await inbox(pair[side])).filter((kind) => !/Claimed|Proposed|Confirmed/.test(kind));
      assert.deepEqual(await Promise.all([unanswered, distant, near, past].map(news)), [
        ['introductionEnded'],
        ['introductionTomorrow'],
        ['introductionSoon'],
        [],
      ]);
    }
    world.clock.advance(MINUTE);
  }
  assert.equal((await unanswered.staff.ok.get(unanswered.staffUrl)).endReason, 'lapsed');
  assert.deepEqual(await inbox(unanswered.staff), ['matchmakerEnded']);
  assert.equal((await requestOf(unanswered.mei)).state, 'open');
});

test('the calendar file needs no sign-in, names nobody, and goes with the meeting', async () => {
  const pair = await addPair(world);
  const { calendarUrl } = await pair.confirm();
  const { body, headers } = await world.guest.get(calendarUrl);
  assert.match(headers['content-type'], /^text\/calendar/);
  assert.match(body, /DTSTART:20270306T060000Z/);
  assert.match(body, /DURATION:PT60M/);
  assert.match(body, /LOCATION:台北中心 包廂 A/);
  assert.doesNotMatch(body, /小美|阿豪/);
  assert.match((await world.guest.get(`${calendarUrl}&language=en`)).body, /Taipei centre/);
  assertRefused(await world.guest.get(calendarUrl.slice(0, -1)), 404, 'notFound');
  await pair.mei.ok.post(`${pair.url}/cancel`);
  assertRefused(await world.guest.get(calendarUrl), 404, 'notFound');
});

test('asking to move keeps the meeting, unseen by the other, until staff decide', async () => {
  const pair = await addPair(world);
  const before = await pair.confirm();
  const asked = await pair.mei.ok.post(`${pair.url}/ask-to-move`, { version: 1, reason: '要加班' });
  assert.deepEqual([asked.state, asked.moveAsked], ['accepted', true]);
  assert.deepEqual(await pair.hao.ok.get(pair.url), before);
  await pair.staff.ok.post(`${pair.staffUrl}/keep-time`);
  assert.equal((await inbox(pair.mei)).at(-1), 'introductionTimeKept');
  world.clock.set(saturday());
  assertRefused(await pair.mei.post(`${pair.url}/cancel`), 409, 'alreadyStarted');
});

test('withdrawing a request cancels its introduction', async () => {
  const pair = await addPair(world);
  await pair.confirm();
  await pair.mei.ok.delete(`/match-requests/${pair.request.id}`);
  assert.equal((await pair.hao.ok.get(pair.url)).state, 'cancelled');
  assert.equal((await requestOf(pair.mei)).state, 'closed');
});

test('two yeses given before staff mark the meeting held are revealed when they do', async () => {
  const pair = await addPair(world);
  await pair.confirm();
  world.clock.set(saturday('15:00'));
  await pair.mei.ok.post(`${pair.url}/feedback`, YES);
  assert.equal((await pair.hao.ok.post(`${pair.url}/feedback`, YES)).step, 'feedbackSent');
  await pair.staff.ok.post(`${pair.staffUrl}/held`);
  assert.equal((await pair.hao.ok.get(pair.url)).step, 'mutual');
  const count = async (box) => (await pair.hao.ok.get(`/introductions?box=${box}`)).items.length;
  assert.deepEqual([await count('current'), await count('past')], [0, 1]);
});
