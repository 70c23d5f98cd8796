import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR } from '#rules/time.js';
import { peopleMet } from '../app/models/introductions/introductions.js';
import { findRelation } from '../app/models/relations.js';
import { reports } from '../app/models/tables/moderation.js';
import { exportMine, lapseAndRemind } from '../app/services/introductions/upkeep.js';
import { setStatus, setVerification } from '../app/services/standing.js';
import { TEST_START } from './support/clock.js';
import { addPair, inbox, saturday } from './support/introductions.js';
import { assertRefused, serverForTests } from './support/world.js';

const world = serverForTests();
const YES = { tookPlace: true, meetAgain: true };

async function allSeenBy(member, url) {
  const notices = (await member.ok.get('/notifications')).items;
  return {
    one: await member.ok.get(url),
    list: await member.ok.get('/introductions'),
    requests: await member.ok.get('/match-requests'),
    notices: notices.map(({ id, createdAt, ...notice }) => notice),
    exported: await exportMine(world.ctx, member.id),
  };
}

for (const answer of ['accept', 'anotherTime']) {
  test(`the other member cannot tell that one has answered ${answer}`, async () => {
    const pair = await addPair(world);
    await pair.propose();
    const before = await allSeenBy(pair.mei, pair.url);
    const socket = await pair.mei.connect();
    await socket.settle();
    socket.frames.length = 0;
    await pair.answer(pair.hao, answer);
    await socket.settle();
    assert.deepEqual(socket.frames, []);
    assert.deepEqual(await allSeenBy(pair.mei, pair.url), before);
  });
}

const ENDINGS = {
  decline: (pair) => pair.answer(pair.hao, 'decline', { reason: '不是我的型' }),
  cancellation: ({ hao, url }) => hao.ok.post(`${url}/cancel`),
  staff: ({ staff, staffUrl }) => staff.ok.post(`${staffUrl}/cancel`, { reason: '他來電取消' }),
  block: ({ hao, mei }) => hao.ok.put(`/blocks/${mei.id}`),
  suspension: ({ hao }) => setStatus(world.ctx, hao.id, 'suspended'),
  revocation: ({ hao }) => setVerification(world.ctx, hao.id, 'unverified'),
  deletion: ({ hao }) => hao.ok.delete('/me', { password: hao.password }),
  lapse() {
    world.clock.advance(72 * HOUR);
    return lapseAndRemind(world.ctx);
  },
};

for (const hasAccepted of [false, true]) {
  test(`every ending looks the same to a member who ${hasAccepted ? 'accepted' : 'has not answered'}`, async () => {
    const looks = {};
    for (const [cause, end] of Object.entries(ENDINGS)) {
      world.clock.set(TEST_START);
      // The same room every time, which also shows that each ending frees it.
      const pair = await addPair(world);
      const { mei } = pair;
      const { id } = await pair.propose();
      if (hasAccepted) await pair.answer(mei, 'accept');
      await end(pair);
      const seen = await allSeenBy(mei, pair.url);
      const late = await mei.post(`${pair.url}/answer`, { answer: 'accept', version: 1 });
      const own = new RegExp([id, mei.id, pair.request.id].join('|'), 'g');
      looks[cause] = JSON.parse(JSON.stringify({ ...seen, late: late.body }).replace(own, 'own'));
    }
    const { one, requests, notices } = looks.decline;
    assert.deepEqual([one.state, one.partner, one.note], ['cancelled', undefined, '']);
    assert.deepEqual([requests.items[0].state, notices[0].kind], ['open', 'introductionEnded']);
    for (const cause of Object.keys(ENDINGS)) assert.deepEqual(looks[cause], looks.decline, cause);
  });
}

test('the one who declined sees that, and strangers see nothing', async () => {
  const pair = await addPair(world);
  await pair.propose();
  const stranger = await world.member({ verified: true });
  assertRefused(await stranger.get(pair.url), 404, 'notFound');
  assertRefused(
    await stranger.post(`${pair.url}/answer`, { answer: 'decline', version: 1 }),
    404,
    'notFound',
  );
  const { state, endedByMe } = await pair.answer(pair.hao, 'decline');
  assert.deepEqual([state, endedByMe], ['declined', true]);
  assert.deepEqual(await inbox(pair.hao), ['introductionProposed']);
});

test('a no is never revealed, and feedback cannot be changed to probe for a yes', async () => {
  const pair = await addPair(world);
  await pair.meet();
  await pair.mei.ok.post(`${pair.url}/feedback`, YES);
  const waiting = await allSeenBy(pair.mei, pair.url);
  await pair.hao.ok.post(`${pair.url}/feedback`, { ...YES, meetAgain: false });
  assertRefused(await pair.hao.post(`${pair.url}/feedback`, YES), 409, 'feedbackGiven');
  assert.deepEqual(await allSeenBy(pair.mei, pair.url), waiting);
  assert.equal((await findRelation(world.ctx, pair.mei.id, pair.hao.id)).following, false);
});

test('a safety flag reaches the report queue once, even after the other has blocked', async () => {
  const pair = await addPair(world);
  const { mei, hao } = pair;
  await pair.meet();
  await hao.ok.post(`${pair.url}/feedback`, YES);
  await hao.ok.put(`/blocks/${mei.id}`);
  const feedback = { ...YES, safetyConcern: true, comments: '他一直問我住哪裡' };
  await mei.ok.post(`${pair.url}/feedback`, feedback);
  const { step, partner } = await mei.ok.post(`${pair.url}/feedback`, feedback);
  assert.deepEqual([step, partner], ['feedbackSent', undefined]);
  assert.deepEqual(
    (await world.ctx.db.select().from(reports)).map((row) => [
      row.targetId,
      row.source,
      row.details,
    ]),
    [[hao.id, 'meeting', feedback.comments]],
  );
});

test('someone who blocks during the meeting can be reported for 90 days', async () => {
  const pair = await addPair(world);
  await pair.confirm();
  assert.deepEqual(await peopleMet(world.ctx, pair.mei.id), []);
  world.clock.set(saturday('14:50'));
  await pair.hao.ok.put(`/blocks/${pair.mei.id}`);
  assert.deepEqual(await peopleMet(world.ctx, pair.mei.id), [
    { memberId: pair.hao.id, nickname: '阿豪', at: saturday() },
  ]);
  world.clock.advance(90 * DAY);
  assert.deepEqual(await peopleMet(world.ctx, pair.mei.id), []);
});

test('deletion closes the request and erases the member’s words and the notes about them', async () => {
  const pair = await addPair(world, { request: { notes: '私密條件' } });
  const { mei, staff } = pair;
  await pair.propose({ note: '私密介紹' });
  await pair.answer(mei, 'anotherTime', { reason: '私密原因' });
  await staff.ok.post(`/staff/members/${mei.id}/match-notes`, { text: '私密筆記' });
  await mei.ok.delete('/me', { password: mei.password });
  for (const table of [
    'match_requests',
    'matchmaker_notes',
    'introductions',
    'introduction_sides',
    'introduction_events',
  ]) {
    const { rows } = await world.ctx.db.execute(`select * from ${table}`);
    assert.doesNotMatch(JSON.stringify(rows), /私密/, table);
  }
  assert.deepEqual((await staff.ok.get('/staff/match-queue')).items, []);
  assert.equal((await staff.ok.get(pair.staffUrl)).sides[0].member, null);
});
