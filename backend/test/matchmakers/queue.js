import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eq } from 'drizzle-orm';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { HOUR, MINUTE, taiwanInstant } from '#rules/time.js';
import { auditLog } from '../../app/models/tables/moderation.js';
import staffIntroductions from '../../app/routes/staffIntroductions.js';
import staffMatchRequests from '../../app/routes/staffMatchRequests.js';
import { addPair, inbox, saturday } from '../support/introductions.js';
import { world } from '../support/sharedWorld.js';
import { assertRefused } from '../support/world.js';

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
