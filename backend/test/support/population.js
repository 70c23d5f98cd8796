// Random small populations, with few distinct values, so that ties and boundaries are common.
import fc from 'fast-check';
import { MUST_HAVES } from '#rules/criteria.js';
import { EDUCATIONS, GENDERS } from '#rules/vocabulary.js';
import { zodiacOf } from '#rules/zodiac.js';

const BIRTH_DATES = [
  '1996-02-29',
  '1997-03-01',
  '1997-03-02',
  '1997-03-03',
  '1998-02-28',
  '1998-12-25',
  '2000-07-23',
];
const CITIES = ['taipei', 'tainan', 'yilan', 'lienchiang'];

const range = (values) =>
  fc.tuple(values, values).map((ends) => ends.sort((one, other) => one - other));
const someOrAny = (codes) => fc.oneof(fc.constant([]), fc.subarray([...new Set(codes)]));
const height = fc.constantFrom(140, 160, 161, 175, 220);

const criteria = fc
  .record({
    ages: range(fc.constantFrom(18, 26, 28, 29, 30, 31, 99)),
    heights: range(height),
    educations: someOrAny(EDUCATIONS),
    cities: someOrAny(CITIES),
    zodiacs: someOrAny(BIRTH_DATES.map(zodiacOf)),
    mustHaves: fc.oneof(
      { weight: 3, arbitrary: fc.constant([]) },
      { weight: 1, arbitrary: fc.subarray(MUST_HAVES, { maxLength: 2 }) },
    ),
  })
  .map(({ ages: [ageMin, ageMax], heights: [heightMin, heightMax], ...lists }) => ({
    ...{ ageMin, ageMax, heightMin, heightMax },
    ...lists,
  }));

export const anyPerson = fc.record({
  gender: fc.constantFrom(...GENDERS),
  birthDate: fc.constantFrom(...BIRTH_DATES),
  heightCm: height,
  education: fc.constantFrom(...EDUCATIONS),
  city: fc.constantFrom(...CITIES),
  verified: fc.boolean(),
  criteria: fc.oneof(
    criteria,
    criteria.map((some) => ({ ...some, ageMin: 18, heightMin: 140, heightMax: 220, zodiacs: [] })),
  ),
});

/** Someone else, and how they stand to the member under test. */
export const anyOther = fc.record({
  person: anyPerson,
  standing: fc.oneof(
    { weight: 3, arbitrary: fc.constant('stranger') },
    {
      weight: 1,
      arbitrary: fc.constantFrom(
        ...['blocked', 'blocker', 'friend', 'followed', 'passed', 'dormant', 'suspended'],
      ),
    },
  ),
});
