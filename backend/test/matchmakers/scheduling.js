import assert from 'node:assert/strict';
import { test } from 'node:test';
import { taiwanDate, taiwanInstant, taiwanTime } from '#rules/time.js';
import { centres } from '../../app/models/tables/centres.js';
import { announce } from '../../app/services/announce.js';
import { addPair, inbox, saturday } from '../support/introductions.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

const addMan = (fields) => world.member({ gender: 'male', verified: true, ...fields });
const tasks = async (staff, query = '') =>
  (await staff.ok.get(`/staff/match-queue?${query}`)).items.map(({ task }) => task);

test('a proposal is refused, by name, for an unfit partner, place or time', async () => {
  const { mei, staff, proposal } = await addPair(world);
  const blocker = await addMan();
  await blocker.ok.put(`/blocks/${mei.id}`);
  const refusals = {
    partnerUnverified: { partnerId: (await addMan({ verified: false })).id },
    partnerSameGender: { partnerId: mei.id },
    partnerUnavailable: { partnerId: blocker.id },
    partnerOptedOut: { partnerId: (await addMan({ settings: { openToIntroductions: false } })).id },
    unknownRoom: { room: 'D' },
    meetingOutsideHours: { at: saturday('20:31') },
    tooSoon: { centreId: 'tainan', at: taiwanInstant('2027-02-28', '14:00') },
    meetingTooFarAhead: { centreId: 'tainan', at: taiwanInstant('2028-03-06', '14:00') },
  };
  for (const [code, changes] of Object.entries(refusals))
    assertRefused(await staff.post('/staff/introductions', proposal(changes)), 409, code);
  await staff.ok.post('/staff/introductions', proposal({ at: saturday('20:30') }));
  assertRefused(await staff.post('/staff/introductions', proposal()), 409, 'alreadyIntroduced');
});

test('a room is held 15 minutes beyond its meeting, a member is in one place, and clashes are named', async () => {
  const first = await addPair(world);
  const { staff } = first;
  const second = await addPair(world, { staff });
  const { id } = await first.propose();
  const attempt = (changes) => staff.post('/staff/introductions', second.proposal(changes));

  const room = await attempt({ at: saturday('15:14') });
  assertRefused(room, 409, 'roomClash');
  assert.equal(room.body.message, 'Room A is taken from 2027-03-06 14:00 until 15:15.');
  const member = await attempt({
    partnerId: first.hao.id,
    centreId: 'tainan',
    at: saturday('14:30'),
  });
  assertRefused(member, 409, 'memberClash');
  assert.deepEqual(
    [member.body.details.nickname, member.body.details.introductionId],
    ['阿豪', id],
  );

  await second.propose({ partnerId: first.hao.id, at: saturday('15:15') });
  const move = (to) => staff.post(`${second.staffUrl}/move`, to);
  assertRefused(await move({ at: saturday('15:00') }), 409, 'roomClash');
  assertRefused(await move({ at: saturday('14:30'), room: 'B' }), 409, 'memberClash');
  assert.equal((await staff.ok.get(second.staffUrl)).version, 1);
});

test('a new room keeps the answers and only notifies', async () => {
  const pair = await addPair(world);
  await pair.confirm();
  const move = () => pair.staff.ok.post(`${pair.staffUrl}/move`, { at: saturday(), room: 'B' });
  await move();
  const { state, version, room } = await move();
  assert.deepEqual([state, version, room], ['accepted', 1, 'B']);
  assert.deepEqual((await inbox(pair.hao)).slice(2), ['introductionRoomChanged']);
});

test('slots suit both members, a free room and the hours', async () => {
  const { hao, staff, request } = await addPair(world, {
    request: { availability: ['1-evening', '3-evening', '6-evening'] },
  });
  await hao.ok.post('/match-requests', {
    centreId: 'taipei',
    availability: ['1-evening', '6-afternoon', '6-evening'],
  });
  await (await addPair(world, { staff })).propose({ partnerId: hao.id, at: saturday('18:00') });
  const url = `/staff/match-requests/${request.id}/slots?partnerId=${hao.id}`;
  const { items } = await staff.ok.get(url);
  assert.deepEqual(
    items.slice(0, 3).map(({ at, rooms }) => `${taiwanDate(at)} ${taiwanTime(at)} ${rooms}`),
    ['2027-03-06 19:00 B,C', '2027-03-06 20:30 A,B,C', '2027-03-13 18:00 A,B,C'],
  );
  const [firstThatDay] = (await staff.ok.get(`${url}&date=2027-03-06`)).items;
  assert.deepEqual(
    [taiwanTime(firstThatDay.at), firstThatDay.suitsMember, firstThatDay.suitsPartner],
    ['13:30', false, true],
  );
});

test('closing a day puts its meetings in the queue until they are moved', async () => {
  const pair = await addPair(world);
  const { staff } = pair;
  await pair.confirm();
  await world.ctx.db.update(centres).set({ closedDates: ['2027-03-06'] });
  await announce(world.ctx, 'centreChanged', { centreId: 'taipei' });
  assert.deepEqual(await tasks(staff), ['displaced']);
  assert.equal((await pair.hao.ok.get(pair.url)).step, 'rearranging');
  assert.equal((await inbox(pair.hao)).at(-1), 'introductionDisplaced');
  const [slot] = (await staff.ok.get(`${pair.staffUrl}/slots`)).items;
  await staff.ok.post(`${pair.staffUrl}/move`, { at: slot.at, room: slot.rooms[0] });
  assert.deepEqual(await tasks(staff), ['awaitingAnswers']);
});

test('the day board, the file and the funnel follow arrivals, no-shows and meetings', async () => {
  const met = await addPair(world);
  const { staff } = met;
  const [missed, lapsed] = [await addPair(world, { staff }), await addPair(world, { staff })];
  await missed.confirm({ room: 'B' });
  await lapsed.propose({ centreId: 'tainan' });
  const act = (path, body) => staff.post(`${missed.staffUrl}/${path}`, body);
  assertRefused(await act('no-show', { memberIds: [missed.hao.id] }), 409, 'notStarted');
  await met.meet({ at: saturday('14:30') });
  for (const member of [met.mei, met.hao])
    await member.ok.post(`${met.url}/feedback`, { tookPlace: true, meetAgain: true });
  assertRefused(await act('arrived', { memberId: met.mei.id }), 400, 'invalidInput');
  await act('arrived', { memberId: missed.mei.id });
  assertRefused(await act('no-show', { memberIds: [missed.mei.id] }), 409, 'markedArrived');
  await act('no-show', { memberIds: [missed.hao.id] });

  const board = await staff.ok.get('/staff/day-board?centreId=taipei');
  assert.deepEqual(
    board.items.map(({ room, state, sides }) => [room, state, sides.map(({ noShow }) => noShow)]),
    [
      ['B', 'cancelled', [false, true]],
      ['A', 'held', [false, false]],
    ],
  );
  const noShows = async ({ id }) => (await staff.ok.get(`/staff/members/${id}/match-file`)).noShows;
  assert.deepEqual([await noShows(missed.mei), await noShows(missed.hao)], [0, 1]);

  const { total, byCentre, byMatchmaker } = await staff.ok.get('/staff/introduction-outcomes');
  assert.deepEqual(total, {
    proposed: 3,
    accepted: 2,
    held: 1,
    mutual: 1,
    daysToFirstMeeting: 5.2,
  });
  assert.deepEqual(
    byCentre.map((row) => [row.centreId, row.proposed]),
    [
      ['taipei', 2],
      ['tainan', 1],
    ],
  );
  assert.deepEqual(byMatchmaker, [{ ...total, matchmakerId: staff.id, name: '王美玲' }]);
  assert.equal(
    (await staff.ok.get('/staff/introduction-outcomes?from=2027-03-02')).total.proposed,
    0,
  );
});

test('the wait for a first meeting runs to the earliest, in whatever order they are marked held', async () => {
  const { staff, confirm, ...pair } = await addPair(world);
  const { id: earlier } = await confirm();
  const other = await addMan();
  const laterAt = taiwanInstant('2027-03-09', '14:00');
  const proposal = pair.proposal({ partnerId: other.id, at: laterAt });
  const { id: later } = await staff.ok.post('/staff/introductions', proposal);
  for (const member of [pair.mei, other])
    await member.ok.post(`/introductions/${later}/answer`, { answer: 'accept', version: 1 });
  world.clock.set(laterAt);

  const waits = [];
  for (const id of [later, earlier]) {
    await staff.ok.post(`/staff/introductions/${id}/held`);
    waits.push((await staff.ok.get('/staff/introduction-outcomes')).total.daysToFirstMeeting);
  }
  assert.deepEqual(waits, [8.2, 5.2]);
});

test('the day board lists a confirmed meeting that was called off, and no mere proposal', async () => {
  const confirmed = await addPair(world);
  const { staff } = confirmed;
  const proposed = await addPair(world, { staff });
  await confirmed.confirm();
  await proposed.propose({ room: 'B' });
  for (const { staffUrl } of [confirmed, proposed]) await staff.ok.post(`${staffUrl}/cancel`, {});
  const board = await staff.ok.get('/staff/day-board?centreId=taipei&date=2027-03-06');
  assert.deepEqual([board.items, board.calledOff.map(({ room }) => room)], [[], ['A']]);
});
