import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { firstBookableDate, isSlot, slotRefusal, walkInSlot } from '../booking.js';
import { centreSchema } from '../centre.js';
import { isWithinHours, SLOT_MINUTES } from '../hours.js';
import { maskLogin, readMemberNo } from '../moderation.js';
import { later, MINUTE, taiwanDate, taiwanInstant, weekdayOf } from '../time.js';

const centre = {
  phone: '',
  address: '',
  hours: [2, 3, 4, 5, 6].map((weekday) => ({ weekday, open: '13:30', close: '21:15' })),
  closedDates: ['2027-03-10'],
  rooms: ['A'],
  slotCapacity: 2,
};
const instants = fc
  .integer({ min: 0, max: 70 * 24 * 4 })
  .map((quarters) => later(taiwanInstant('2027-03-01'), quarters * 15 * MINUTE));
const runs = { seed: 1, numRuns: 1000 };

test('exactly the coming half hours inside opening hours and 60 days can be booked', () => {
  const now = taiwanInstant('2027-03-04', '15:00');
  const property = fc.property(instants, (start) => {
    const expected =
      start > now &&
      start < taiwanInstant('2027-05-04') &&
      start.getUTCMinutes() % 30 === 0 &&
      isWithinHours(centre, start, SLOT_MINUTES);
    return (slotRefusal(centre, start, now) === null) === expected;
  });
  fc.assert(property, runs);
});

test("a walk-in gets one of the day's slots, unless the centre is closed", () => {
  const property = fc.property(instants, (now) => {
    const [slot, date] = [walkInSlot(centre, now), taiwanDate(now)];
    if (weekdayOf(date) < 2 || date === '2027-03-10') return slot === undefined;
    return isSlot(centre, slot) && taiwanDate(slot) === date;
  });
  fc.assert(property, runs);
});

test("a centre's form reads what staff type, and names what is wrong", () => {
  const typed = { phone: '（０２）0000-0001', rooms: '梅、蘭， 竹,', slotCapacity: '３' };
  const { phone, rooms, slotCapacity } = centreSchema.parse({ ...centre, ...typed });
  assert.deepEqual([phone, rooms, slotCapacity], ['(02)0000-0001', ['梅', '蘭', '竹'], 3]);
  for (const [fields, message] of [
    [{ phone: '02-0000-0001 #12' }, 'centrePhone'],
    [{ rooms: 'A, A' }, 'repeatedRoom'],
    [{ rooms: ' ' }, 'required'],
    [{ hours: [{ weekday: 1, open: '21:00', close: '14:00' }] }, 'hoursTooShort:30'],
    [{ hours: [centre.hours[0], centre.hours[0]] }, 'invalid'],
  ])
    assert.equal(centreSchema.safeParse({ ...centre, ...fields }).error.issues[0].message, message);
});

test('member numbers are read however they arrive, and logins are masked', () => {
  for (const typed of ['VS10000001\r', 'ｖｓ１００００００１', 'vs 1000-0001', '10000001'])
    assert.equal(readMemberNo(typed), 'VS10000001');
  assert.equal(readMemberNo('小晴1000'), null);
  assert.deepEqual(['+886912345678', 'meiling@example.com', 'a@example.com'].map(maskLogin), [
    '091••••678',
    'me•••@example.com',
    '•••@example.com',
  ]);
});

test('booking opens on the first day that has a time ahead', () => {
  const from = (date, time, place = centre) => firstBookableDate(place, taiwanInstant(date, time));
  assert.equal(from('2027-03-01', '10:00'), '2027-03-02');
  assert.equal(from('2027-03-09', '20:29'), '2027-03-09');
  assert.equal(from('2027-03-09', '20:30'), '2027-03-11');
  assert.equal(from('2027-03-09', '10:00', { ...centre, hours: [] }), '2027-03-09');
});
