import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, earlier, HOUR } from '#rules/time.js';
import { announce } from '../app/services/announce.js';
import { setStatus, setVerification } from '../app/services/standing.js';
import { eventBody } from './support/community.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();

async function publish(changes) {
  const editor = await world.employee('editor');
  const event = await editor.ok.post('/staff/events', eventBody(changes));
  const url = `/events/${event.id}`;
  return {
    ...event,
    url,
    editor,
    seats: `${url}/registrations`,
    edit: (edits) => editor.put(`/staff${url}`, { ...event, ...edits }),
    read: () => editor.ok.get(`/staff${url}`),
  };
}

const kindsTold = async (member) =>
  (await member.ok.get('/notifications')).items.map(({ kind }) => kind);
const titles = ({ items }) => items.map((item) => (item.event ?? item).title);

test('members see upcoming events, soonest first, and no draft', async () => {
  const member = await world.member();
  await publish({ title: 'Later', startsIn: 9 * DAY });
  await publish({ title: 'Sooner', state: 'closed' });
  await publish({ title: 'Started', startsIn: HOUR });
  const draft = await publish({ state: 'draft' });
  world.clock.advance(HOUR);

  const page = await member.ok.get('/events?limit=1');
  assert.deepEqual(titles(page), ['Sooner']);
  assert.deepEqual(titles(await member.ok.get(`/events?cursor=${page.nextCursor}`)), ['Later']);
  assertRefused(await member.get(draft.url), 404, 'notFound');
  assertRefused(await member.post(draft.seats), 404, 'notFound');
  assert.equal((await draft.editor.ok.get('/staff/events')).items.length, 4);
});

test('each gender has its own quota, and the event is full when both are', async () => {
  const event = await publish({ capacityMale: 1 });
  const [mei, yun, hao] = await Promise.all([{}, {}, { gender: 'male' }].map(world.member));
  await mei.ok.post(event.seats);
  assertRefused(await yun.post(event.seats), 409, 'quotaFull');
  const seen = await yun.ok.get(event.url);
  assert.deepEqual([seen.state, seen.seatsLeft, seen.registration], ['open', 1, null]);

  await hao.ok.post(event.seats);
  const { state, taken, registration } = await hao.ok.get(event.url);
  assert.deepEqual(
    [state, taken, registration.state],
    ['full', { male: 1, female: 1 }, 'registered'],
  );
});

test('a retry gives the same registration, even for the last seat after the start', async () => {
  const [event, member] = [await publish(), await world.member()];
  const first = await member.post(event.seats);
  world.clock.set(event.startAt);
  const retry = await member.post(event.seats);
  assert.deepEqual([first.status, retry.status, retry.body], [201, 201, first.body]);
});

test('registration is refused to the unverified, when closed, and from the start', async () => {
  const [member, verified] = [await world.member(), await world.member({ verified: true })];
  const select = await publish({ verifiedOnly: true });
  assertRefused(await member.post(select.seats), 409, 'eventVerifiedOnly');
  await verified.ok.post(select.seats);
  assertRefused(await member.post((await publish({ state: 'closed' })).seats), 409, 'eventClosed');
  const event = await publish();
  world.clock.set(event.startAt);
  assertRefused(await member.post(event.seats), 409, 'eventStarted');
});

test('cancelling frees the seat until exactly 24 hours before, and registering again works', async () => {
  const [event, mei, yun] = [await publish(), await world.member(), await world.member()];
  const url = `/registrations/${(await mei.ok.post(event.seats)).id}`;
  assertRefused(await yun.delete(url), 404, 'notFound');

  world.clock.set(earlier(event.startAt, DAY));
  assert.equal((await mei.ok.delete(url)).state, 'cancelled');
  assert.equal((await event.read()).taken.female, 0);
  assert.deepEqual(titles(await mei.ok.get('/registrations')), []);
  assert.deepEqual(titles(await mei.ok.get('/registrations?box=past')), [event.title]);

  world.clock.advance(1);
  assert.equal((await mei.ok.delete(url)).state, 'cancelled');
  assert.equal((await mei.ok.post(event.seats)).state, 'registered');
  assertRefused(await mei.delete(url), 409, 'tooLateToCancel');
  assert.deepEqual(titles(await mei.ok.get('/registrations')), [event.title]);
  assert.deepEqual(titles(await yun.ok.get('/registrations?box=past')), []);
});

test('an edit cannot take a seat from anyone, or start in the past', async () => {
  const event = await publish();
  await (await world.member()).ok.post(event.seats);
  const { body } = await event.edit({ capacityFemale: 0, verifiedOnly: true, state: 'draft' });
  assert.deepEqual(body.fields, {
    capacityFemale: 'belowRegistrations:1',
    verifiedOnly: 'hasUnverifiedRegistrations',
    state: 'hasRegistrations',
  });
  const past = eventBody({ startsIn: -HOUR });
  for (const refused of [await event.edit(past), await event.editor.post('/staff/events', past)])
    assert.deepEqual(refused.body.fields, { startAt: 'startsInPast' });
});

test('registrants are told of a new place and of a cancellation, which is final', async () => {
  const [event, member] = [await publish(), await world.member()];
  await member.ok.post(event.seats);
  await event.edit({ description: 'Now with snacks.' });
  assert.deepEqual(await kindsTold(member), []);
  await event.edit({ venue: 'Daan Park' });
  await event.edit({ state: 'cancelled' });
  assert.deepEqual(await kindsTold(member), ['eventCancelled', 'eventChanged']);
  assert.equal((await member.ok.get(event.url)).registration.state, 'cancelled');
  assertRefused(await member.post(event.seats), 409, 'eventCancelled');
  assertRefused(await event.edit({ state: 'open' }), 409, 'eventCancelled');
});

test('an editor sees who has a seat, and takes attendance from the day', async () => {
  const [event, mei, hao] = [
    await publish(),
    await world.member(),
    await world.member({ gender: 'male' }),
  ];
  const [kept, dropped] = [await mei.ok.post(event.seats), await hao.ok.post(event.seats)];
  await hao.ok.delete(`/registrations/${dropped.id}`);
  const { items } = await event.editor.ok.get(`/staff${event.seats}`);
  assert.deepEqual(items, [{ ...kept, nickname: '小晴', memberNo: mei.memberNo, verified: false }]);

  const mark = ({ id }, attended) =>
    event.editor.put(`/staff/registrations/${id}/attendance`, { attended });
  assertRefused(await mark(kept, true), 409, 'tooEarlyForAttendance');
  world.clock.set(earlier(event.startAt, HOUR));
  assert.equal((await mark(kept, true)).body.state, 'attended');
  assert.equal((await event.read()).taken.female, 1);
  assert.equal((await mark(kept, false)).body.state, 'registered');
  assertRefused(await mark(dropped, true), 409, 'registrationCancelled');
});

test('a revoked badge frees verified-only seats, and a suspension frees the rest', async () => {
  const [select, open] = [await publish({ verifiedOnly: true }), await publish({ title: 'Open' })];
  const member = await world.member({ verified: true });
  for (const event of [select, open]) await member.ok.post(event.seats);
  await setVerification(world.ctx, member.id, 'unverified');
  assert.deepEqual(titles(await member.ok.get('/registrations')), ['Open']);
  assert.deepEqual(await kindsTold(member), ['registrationEnded']);
  await setStatus(world.ctx, member.id, 'suspended');
  assert.equal((await open.read()).taken.female, 0);
});

test('a change of gender moves a seat to the other quota, or frees it', async () => {
  const [roomy, womenOnly] = [await publish(), await publish({ capacityMale: 0 })];
  const member = await world.member();
  for (const event of [roomy, womenOnly]) await member.ok.post(event.seats);
  const { profile } = await member.ok.get('/me');
  await member.ok.put('/me/profile', { ...profile, gender: 'male' });
  assert.deepEqual((await roomy.read()).taken, { male: 1, female: 0 });
  assert.deepEqual((await womenOnly.read()).taken, { male: 0, female: 0 });
});

test('registrations are exported, and deletion frees a seat inside 24 hours', async () => {
  const [event, member] = [await publish({ startsIn: HOUR }), await world.member()];
  await member.ok.post(event.seats);
  const parts = await announce(world.ctx, 'exporting', { userId: member.id });
  assert.deepEqual(titles({ items: Object.assign({}, ...parts).registrations }), [event.title]);
  await member.ok.delete('/me', { password: member.password });
  assert.equal((await event.read()).taken.female, 0);
});

test('only editors and staff organise events, and only members register', async () => {
  const event = await publish();
  for (const outsider of [await world.member(), await world.employee('agent')]) {
    assertRefused(await outsider.post('/staff/events', eventBody()), 403, 'forbidden');
    assertRefused(await outsider.get(`/staff${event.seats}`), 403, 'forbidden');
  }
  await (await world.employee('staff')).ok.put(`/staff${event.url}`, eventBody());
  assertRefused(await event.editor.post(event.seats), 403, 'forbidden');
});
