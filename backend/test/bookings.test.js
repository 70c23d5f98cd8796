import assert from 'node:assert/strict';
import { test } from 'node:test';
import { taiwanInstant, taiwanTime } from '#rules/time.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

const MONDAY = '2027-03-01';
const visit = (time = '14:00', date = MONDAY, centreId = 'tainan') => ({
  centreId,
  slotStart: taiwanInstant(date, time).toISOString(),
});
const profileOf = async (member) => (await member.ok.get('/me')).profile;
const kindsFor = async (member) =>
  (await member.ok.get('/notifications')).items.map(({ kind }) => kind);
const timesAt = async (member, centreId, date) =>
  (await member.ok.get(`/centres/${centreId}/slots?date=${date}`)).items.map(({ slotStart }) =>
    taiwanTime(slotStart),
  );

async function booked(when = visit()) {
  const [member, staff] = [await world.member(), await world.employee('staff')];
  const booking = await member.ok.post('/bookings', when);
  return {
    member,
    staff,
    booking,
    desk: `/staff/bookings/${booking.id}`,
    record: `/staff/members/${member.id}`,
  };
}

test('slots lie inside the hours, ahead of now and within 60 days', async () => {
  const member = await world.member();
  const times = await timesAt(member, 'tainan', MONDAY);
  assert.deepEqual([times[0], times.at(-1), times.length], ['14:00', '20:30', 14]);
  assert.deepEqual(
    await member.ok.get('/centres/taipei/slots'),
    await member.ok.get('/centres/taipei/slots?date=2027-03-02'),
  );
  assert.deepEqual(await member.ok.get(`/centres/taipei/slots?date=${MONDAY}`), {
    closed: true,
    items: [],
  });
  assert.equal((await timesAt(member, 'tainan', '2027-04-30')).length, 14);
  assert.deepEqual(await timesAt(member, 'tainan', '2027-05-01'), []);
  world.clock.set(taiwanInstant(MONDAY, '20:00'));
  assert.deepEqual(await timesAt(member, 'tainan', MONDAY), ['20:30']);
});

test('a time that is not offered is refused by name', async () => {
  const member = await world.member();
  for (const [code, when] of [
    ['slotOnClosedDay', visit('14:00', MONDAY, 'taipei')],
    ['notASlot', visit('14:15')],
    ['notASlot', visit('21:00')],
    ['slotPassed', visit('14:00', '2027-02-28')],
    ['slotTooFar', visit('14:00', '2027-05-01')],
  ])
    assertRefused(await member.post('/bookings', when), 409, code);
  assert.equal((await profileOf(member)).verification, 'unverified');
  const verified = await world.member({ verified: true });
  assertRefused(await verified.post('/bookings', visit()), 409, 'alreadyVerified');
});

test('a member has one active booking, and a retry gives it again', async () => {
  const { member, booking } = await booked();
  assert.equal(booking.state, 'requested');
  assert.equal((await profileOf(member)).verification, 'pending');
  assert.equal((await member.ok.post('/bookings', visit())).id, booking.id);
  assertRefused(await member.post('/bookings', visit('15:00')), 409, 'alreadyBooked');

  const [second, third] = [await world.member(), await world.member()];
  assertRefused(await second.delete(`/bookings/${booking.id}`), 404, 'notFound');
  await second.ok.post('/bookings', visit());
  assertRefused(await third.post('/bookings', visit()), 409, 'slotFull');
  assert.equal((await timesAt(third, 'tainan', MONDAY))[0], '14:30');

  await member.ok.delete(`/bookings/${booking.id}`);
  assert.equal((await profileOf(member)).verification, 'unverified');
  await third.ok.post('/bookings', visit());
  await member.ok.post('/bookings', visit('15:00'));
  await member.ok.delete(`/bookings/${booking.id}`);
  assert.equal((await profileOf(member)).verification, 'pending');
});

test('staff confirm and mark a no-show, and their note stays theirs', async () => {
  const { member, staff, desk } = await booked();
  const count = async (query) => (await staff.ok.get(`/staff/bookings?${query}`)).items.length;
  assert.deepEqual([await count('view=unconfirmed'), await count('centreId=taipei')], [1, 0]);
  await staff.ok.post(`${desk}/confirm`);
  await staff.ok.post(`${desk}/confirm`);
  assert.deepEqual([await count('view=unconfirmed'), await count('centreId=tainan')], [0, 1]);
  assertRefused(await staff.post(`${desk}/no-show`), 409, 'visitNotStarted');

  world.clock.set(taiwanInstant('2027-03-02', '00:00'));
  assert.deepEqual([await count('view=overdue'), await count('view=day')], [1, 0]);
  await staff.ok.post(`${desk}/no-show`, { staffNote: '電話未接' });
  assertRefused(await staff.post(`${desk}/cancel`), 409, 'bookingEnded');
  assert.equal((await profileOf(member)).verification, 'unverified');
  assert.deepEqual(await kindsFor(member), ['visitMissed', 'visitConfirmed']);
  assert.equal(
    (await staff.ok.get(`/staff/bookings?date=${MONDAY}`)).items[0].staffNote,
    '電話未接',
  );
  for (const url of ['/bookings', '/me/export']) {
    const shown = JSON.stringify(await member.ok.get(url));
    assert.match(shown, /noShow/);
    assert.doesNotMatch(shown, /電話未接/);
  }
});

test('verifying completes the visit, and revoking gives its reason', async () => {
  const { member, staff, record } = await booked();
  const document = 'householdTranscript';
  const checked = { gender: 'female', birthDate: '1990-01-01' };
  assertRefused(await staff.post(`${record}/verify`, { document, checked }), 409, 'detailsChanged');
  const { bookings, history } = await staff.ok.post(`${record}/verify`, { document });
  assert.deepEqual([bookings[0].state, bookings[0].outcome], ['completed', 'verified']);
  assert.deepEqual(history[0].details, { document, centreId: 'tainan' });
  assert.equal((await profileOf(member)).verifiedCentreId, 'tainan');
  assertRefused(await staff.post(`${record}/verify`, { document }), 409, 'alreadyVerified');

  await staff.ok.post(`${record}/revoke`, { reason: '已登記結婚' });
  const { verification, verificationReason } = await profileOf(member);
  assert.deepEqual([verification, verificationReason], ['unverified', '已登記結婚']);
  assert.deepEqual((await kindsFor(member)).sort(), ['badgeGranted', 'badgeRevoked']);
  assertRefused(await staff.post(`${record}/revoke`, { reason: '重複' }), 409, 'memberNotVerified');
  assertRefused(await staff.post(`${record}/verify`, { document }), 409, 'memberNotPending');
});

test('a rejected member sees why, and may book again', async () => {
  const { member, staff, record } = await booked();
  assertRefused(await staff.post(`${record}/reject`, { reason: ' ' }), 400, 'invalidInput');
  await staff.ok.post(`${record}/reject`, { reason: '未帶證件' });
  const { verification, verificationReason } = await profileOf(member);
  assert.deepEqual([verification, verificationReason], ['rejected', '未帶證件']);
  assert.equal((await member.ok.post('/bookings', visit())).state, 'requested');
});

test('a walk-in takes the slot under way, in place of a later booking', async () => {
  const { member, staff, record } = await booked(visit('14:00', '2027-03-05'));
  world.clock.set(taiwanInstant(MONDAY, '15:40'));
  const walkIn = (centreId) => staff.post(`${record}/walk-in`, { centreId });
  assertRefused(await walkIn('taipei'), 409, 'slotOnClosedDay');
  const { body } = await walkIn('hsinchu');
  assert.deepEqual([taiwanTime(body.slotStart), body.state], ['15:30', 'confirmed']);
  assert.equal((await walkIn('hsinchu')).body.id, body.id);
  const { items } = await member.ok.get('/bookings');
  assert.deepEqual(
    items.map(({ state }) => state),
    ['confirmed', 'cancelled'],
  );
});

test('closing a day asks first, then cancels its visits and tells their members', async () => {
  const { member, staff } = await booked(visit('14:00', '2027-03-03'));
  const { member: unaffected } = await booked(visit('14:00', '2027-03-04'));
  const tainan = async () => (await member.ok.get('/centres')).items[3];
  const closing = { ...(await tainan()), closedDates: ['2027/3/3'] };
  const refused = await staff.put('/staff/centres/tainan', closing);
  assertRefused(refused, 409, 'visitsAffected');
  assert.deepEqual([refused.body.details, (await tainan()).closedDates], [{ count: 1 }, []]);

  await staff.ok.put('/staff/centres/tainan', { ...closing, cancelVisits: true });
  assert.deepEqual(await kindsFor(member), ['visitDisplaced']);
  assert.equal((await profileOf(member)).verification, 'unverified');
  assert.equal((await profileOf(unaffected)).verification, 'pending');
  assert.deepEqual(await timesAt(member, 'tainan', '2027-03-03'), []);
});

test('suspension and deletion give the place back', async () => {
  const [one, other] = [await booked(), await booked()];
  await one.staff.ok.post(`${one.record}/suspend`, { reason: '詐騙' });
  await other.staff.ok.post(`${other.desk}/confirm`, { staffNote: '陳小姐' });
  await other.member.ok.delete('/me', { password: other.member.password });
  const { items } = await one.staff.ok.get('/staff/bookings');
  assert.deepEqual(
    items.map(({ state, staffNote }) => state + staffNote),
    ['cancelled', 'cancelled'],
  );
  const walkIn = await one.staff.post(`${one.record}/walk-in`, { centreId: 'tainan' });
  assertRefused(walkIn, 409, 'memberCannotBook');
});

test('the desk is for centre staff alone', async () => {
  const { member, staff, desk, record } = await booked();
  const calls = [
    ...['bookings', 'members', 'reports', 'audit'].map((list) => ['get', `/staff/${list}`]),
    ...['confirm', 'no-show', 'cancel'].map((move) => ['post', `${desk}/${move}`]),
    ...['verify', 'reject', 'revoke', 'walk-in', 'correct', 'suspend', 'reinstate']
      .concat('remove-photo', 'reset-code')
      .map((action) => ['post', `${record}/${action}`]),
    ['get', record],
    ['put', '/staff/centres/tainan'],
  ];
  const outsiders = [member, await world.employee('agent'), await world.employee('editor')];
  for (const [method, url] of calls) {
    assertRefused(await world.guest[method](url), 401, 'signInNeeded');
    for (const outsider of outsiders) assertRefused(await outsider[method](url), 403, 'forbidden');
  }
  assertRefused(await staff.post('/bookings', visit()), 403, 'forbidden');
});
