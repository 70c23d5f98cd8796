import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { HOUR, MINUTE, taiwanDate, taiwanInstant, taiwanTime } from '#rules/time.js';
import { centres } from '../app/models/tables/centres.js';
import { auditLog } from '../app/models/tables/moderation.js';
import staffIntroductions from '../app/routes/staffIntroductions.js';
import staffMatchRequests from '../app/routes/staffMatchRequests.js';
import { announce } from '../app/services/announce.js';
import { addPair, inbox, saturday } from './support/introductions.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();
const addMan = (fields) => world.member({ gender: 'male', verified: true, ...fields });
const tasks = async (staff, query = '') =>
  (await staff.ok.get(`/staff/match-queue?${query}`)).items.map(({ task }) => task);

test('only staff reach the matchmaker’s routes', async () => {
  const { mei, request } = await addPair(world);
  const outsiders = [mei, await world.employee('agent'), await world.employee('editor')];
  for (const { method, url } of [...staffMatchRequests, ...staffIntroductions]) {
    const call = (actor) => actor[method.toLowerCase()](url.replace(/:\w+/g, request.id));
    assertRefused(await call(world.guest), 401, 'signInNeeded');
    for (const outsider of outsiders) assertRefused(await call(outsider), 403, 'forbidden');
  }
});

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

test('the queue puts the most pressing first, then the longest waiting, and pages and filters', async () => {
  const staff = await world.employee('staff');
  const next = (request) => {
    world.clock.advance(MINUTE);
    return addPair(world, { staff, request });
  };
  const [older, newer] = [await next(), await next({ centreId: 'tainan' })];
  await staff.ok.post(`/staff/match-requests/${(await next()).request.id}/claim`);
  await (await next()).confirm();
  await (await next()).confirm({ at: taiwanInstant('2027-03-02', '14:00') });
  await (await next()).propose({ room: 'B' });
  const picky = await next();
  await picky.propose({ room: 'C' });
  await picky.answer(picky.hao, 'anotherTime');
  world.clock.advance(49 * HOUR);
  await (await next()).propose({ at: saturday('18:00') });

  const all = await staff.ok.get('/staff/match-queue');
  assert.deepEqual(
    all.items.map(({ task }) => task),
    [
      'anotherTime',
      'aboutToLapse',
      'outcomeDue',
      'new',
      'new',
      'needsPartner',
      'awaitingAnswers',
      'booked',
    ],
  );
  assert.deepEqual(
    all.items.slice(3, 5).map(({ id }) => id),
    [older.request.id, newer.request.id],
  );
  assert.deepEqual([all.counts.new, all.counts.booked, all.counts.displaced], [2, 1, 0]);

  const paged = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await staff.ok.get(`/staff/match-queue?limit=1&cursor=${cursor}`);
    paged.push(...page.items);
    cursor = page.nextCursor;
  }
  assert.deepEqual(paged, all.items);
  assert.deepEqual(await tasks(staff, 'centreId=tainan'), ['new']);
  assert.deepEqual(await tasks(staff, 'owner=none'), ['new', 'new']);
  assert.deepEqual(await tasks(staff, 'owner=me&task=needsPartner'), ['needsPartner']);
  assert.deepEqual(await tasks(await world.employee('staff'), 'owner=me'), []);
});

test('a request is claimed once, handed over and closed, and colleagues see it live', async () => {
  const { mei, staff, request } = await addPair(world);
  const colleague = await world.employee('staff', { staffName: '張淑芬' });
  const url = `/staff/match-requests/${request.id}`;
  const socket = await colleague.connect();
  await staff.ok.post(`${url}/claim`);
  await socket.next('changed', ({ topics }) => topics.includes('Matchmaking'));
  await staff.ok.post(`${url}/claim`);
  assertRefused(await colleague.post(`${url}/claim`), 409, 'requestClaimed');
  assertRefused(await staff.post(`${url}/hand-over`, { ownerId: mei.id }), 400, 'invalidInput');
  assert.equal((await staff.ok.get('/staff/matchmakers')).items.length, 2);
  assert.equal(
    (await staff.ok.post(`${url}/hand-over`, { ownerId: colleague.id })).owner.name,
    '張淑芬',
  );
  assert.deepEqual(await inbox(colleague), ['matchmakerHandedOver']);
  assert.equal((await staff.ok.post(`${url}/close`, { reason: 'matched' })).state, 'closed');
  assert.deepEqual(await inbox(mei), [
    'matchRequestClaimed',
    'matchRequestClaimed',
    'matchRequestClosed',
  ]);
});

test('staff open a request, keep notes and record criteria; it is audited and the member is told', async () => {
  const { hao, staff } = await addPair(world);
  const { id } = await staff.ok.post('/staff/match-requests', {
    memberId: hao.id,
    centreId: 'taipei',
  });
  await staff.ok.put(`/staff/match-requests/${id}`, { centreId: 'hsinchu', notes: '面談時補充' });
  await staff.ok.post(`/staff/members/${hao.id}/match-notes`, { text: '慢熟' });
  const criteria = { ...OPEN_CRITERIA, ageMax: 35 };
  await staff.ok.put(`/staff/members/${hao.id}/criteria`, criteria);
  await staff.ok.put(`/staff/members/${hao.id}/criteria`, criteria);

  const file = await staff.ok.get(`/staff/match-requests/${id}`);
  assert.deepEqual(
    [file.request.centreId, file.criteria.ageMax, file.notes[0].authorName],
    ['hsinchu', 35, '王美玲'],
  );
  assert.deepEqual((await hao.ok.get('/me')).criteria, criteria);
  assert.deepEqual(await inbox(hao), [
    'matchRequestClaimed',
    'matchRequestEdited',
    'criteriaRecorded',
  ]);
  const entries = await world.ctx.db.select().from(auditLog).where(eq(auditLog.memberId, hao.id));
  assert.deepEqual(entries.map(({ action }) => action).sort(), [
    'addMatchNote',
    'assignRequest',
    'editRequest',
    'readMatchFile',
    'recordCriteria',
  ]);
});

test('the shortlist leaves out whom it must, and puts the asked-about and the saved first', async () => {
  const pair = await addPair(world, { mei: { criteria: { heightMin: 175, cities: ['taipei'] } } });
  const { mei, hao, staff } = pair;
  await pair.propose();
  await pair.answer(hao, 'decline');
  await addMan({ verified: false });
  await world.member({ verified: true });
  await (await addMan()).ok.put(`/blocks/${mei.id}`);
  await mei.ok.put(`/blocks/${(await addMan()).id}`);
  await mei.ok.put(
    `/match-requests/asked/${(await addMan({ settings: { openToIntroductions: false } })).id}`,
  );
  await addMan({ settings: { openToIntroductions: false } });

  const best = await addMan({ heightCm: 180 });
  const far = await addMan({ heightCm: 180, city: 'tainan' });
  const asked = await addMan({ city: 'tainan', criteria: { ageMax: 20 } });
  const saved = await addMan({ city: 'hualien' });
  const url = `/staff/match-requests/${pair.request.id}`;
  await mei.ok.put(`/match-requests/asked/${asked.id}`);
  await staff.ok.put(`${url}/saved/${saved.id}`);
  await far.ok.post('/match-requests', { centreId: 'tainan' });
  await (await addPair(world, { staff, hao: { verified: false } })).propose({ partnerId: best.id });

  const { items } = await staff.ok.get(`${url}/shortlist`);
  assert.deepEqual(
    items.map((item) => [item.member.id, item.score, item.liveInvitations, item.request?.centreId]),
    [
      [asked.id, 9, 0, undefined],
      [saved.id, 10, 0, undefined],
      [best.id, 12, 1, undefined],
      [far.id, 11, 0, 'tainan'],
    ],
  );
  const allMet = { age: true, height: true, education: true, city: true, zodiac: true };
  assert.deepEqual(items[0].meetsMember, { ...allMet, height: false, city: false });
  assert.deepEqual(items[0].metByMember, { ...allMet, age: false });

  await staff.ok.delete(`${url}/saved/${saved.id}`);
  for (const filter of ['cities=tainan', 'withRequest=true']) {
    const filtered = await staff.ok.get(`${url}/shortlist?${filter}`);
    assert.deepEqual(
      filtered.items.map(({ member }) => member.id),
      [asked.id, far.id],
    );
  }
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
