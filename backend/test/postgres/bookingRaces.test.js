import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'drizzle-orm';
import { taiwanInstant } from '#rules/time.js';
import { lockCentre } from '../../app/models/centres.js';
import { lockUser } from '../../app/models/users.js';
import { inTransaction } from '../../app/services/transaction.js';
import { until } from '../support/cluster.js';
import { serverForTests } from '../support/world.js';

const world = serverForTests();

const book = (member, time = '14:00') =>
  member.post('/bookings', { centreId: 'tainan', slotStart: taiwanInstant('2027-03-03', time) });
const addMembers = (length) => Promise.all(Array.from({ length }, () => world.member()));
const outcomes = (responses) => responses.map(({ body }) => body.code ?? body.state).sort();

test("30 members race for a slot's last place, and one gets it", async () => {
  const [early, ...members] = await addMembers(31);
  await book(early);
  const responses = await Promise.all(members.map((member) => book(member)));
  assert.deepEqual(outcomes(responses), ['requested', ...Array(29).fill('slotFull')]);
});

test('one member booking three times at once has one booking', async () => {
  const member = await world.member();
  const responses = await Promise.all(['14:00', '15:00', '16:00'].map((at) => book(member, at)));
  assert.deepEqual(outcomes(responses), ['alreadyBooked', 'alreadyBooked', 'requested']);
});

test('no booking slips into a day while it is being closed', async () => {
  const staff = await world.employee('staff');
  const members = await addMembers(6);
  const tainan = (await staff.ok.get('/centres')).items.find(({ id }) => id === 'tainan');
  const closing = { ...tainan, closedDates: ['2027-03-03'], cancelVisits: true };
  await book(members[0]);
  const [, ...responses] = await Promise.all([
    staff.ok.put('/staff/centres/tainan', closing),
    ...members.map((member, index) => book(member, `${14 + index}:00`)),
  ]);
  assert.ok(responses.every(({ status }) => [201, 409].includes(status)));
  const { items } = await staff.ok.get('/staff/bookings?date=2027-03-03');
  assert.deepEqual([...new Set(items.map(({ state }) => state))], ['cancelled']);
});

test('when a booking deadlocks with another change, both are made', async () => {
  const member = await world.member();
  const waitingOnMe = sql`select 1 from pg_locks
    where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  let booking;
  await inTransaction(world.ctx, async (ctx) => {
    await lockCentre(ctx, 'tainan');
    if (!booking) {
      booking = book(member);
      await until(async () => (await ctx.db.execute(waitingOnMe)).rows.length > 0, 'the booking');
    }
    await lockUser(ctx, member.id);
  });
  assert.deepEqual(outcomes([await booking]), ['requested']);
});
