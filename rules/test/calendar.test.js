import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ageAt, birthDatesAged } from '../age.js';
import { isWithinHours, startsOn } from '../hours.js';
import { shiftDate, taiwanDate, taiwanInstant, taiwanTime } from '../time.js';
import { zodiacOf } from '../zodiac.js';

test('someone born on 29 February is a year older on 1 March in a common year', () => {
  assert.equal(ageAt('2008-02-29', taiwanInstant('2026-02-28', '23:59')), 17);
  assert.equal(ageAt('2008-02-29', taiwanInstant('2026-03-01')), 18);
  assert.equal(ageAt('2008-02-29', taiwanInstant('2028-02-29')), 20);
});

test('the birth dates for an age range are exactly those of people that old', () => {
  const anyDay = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2033-01-01'),
    noInvalidDate: true,
  });
  const leapDay = fc
    .constantFrom('2028-02-29', '2027-02-28', '2027-03-01')
    .map((date) => taiwanInstant(date));
  const property = fc.property(
    fc.oneof(anyDay, leapDay),
    fc.integer({ min: 18, max: 60 }),
    fc.nat(20),
    (now, min, spread) => {
      const { earliest, latest } = birthDatesAged(min, min + spread, now);
      const ages = [shiftDate(latest, 1), latest, earliest, shiftDate(earliest, -1)].map((date) =>
        ageAt(date, now),
      );
      assert.deepEqual(ages, [min - 1, min, min + spread, min + spread + 1]);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('each star sign starts on its day', () => {
  const starts = {
    aquarius: '01-20',
    pisces: '02-19',
    aries: '03-21',
    taurus: '04-20',
    gemini: '05-21',
    cancer: '06-22',
    leo: '07-23',
    virgo: '08-23',
    libra: '09-23',
    scorpio: '10-24',
    sagittarius: '11-23',
    capricorn: '12-22',
  };
  let previous = 'capricorn';
  for (const [sign, day] of Object.entries(starts)) {
    assert.deepEqual(
      [zodiacOf(shiftDate(`1995-${day}`, -1)), zodiacOf(`1995-${day}`)],
      [previous, sign],
    );
    previous = sign;
  }
});

test("the day changes at Taiwan's midnight", () => {
  assert.equal(taiwanDate('2027-03-01T15:59:59Z'), '2027-03-01');
  assert.equal(taiwanDate('2027-03-01T16:00:00Z'), '2027-03-02');
});

test('slots fill the opening hours, and a closed day has none', () => {
  const centre = {
    hours: [{ weekday: 1, open: '19:30', close: '21:00' }],
    closedDates: ['2027-03-08'],
  };
  assert.deepEqual(startsOn(centre, '2027-03-01').map(taiwanTime), ['19:30', '20:00', '20:30']);
  assert.deepEqual(startsOn(centre, '2027-03-01', 60).map(taiwanTime), ['19:30', '20:00']);
  assert.deepEqual([startsOn(centre, '2027-03-02'), startsOn(centre, '2027-03-08')], [[], []]);
  assert.equal(isWithinHours(centre, taiwanInstant('2027-03-01', '20:30'), 60), false);
});
