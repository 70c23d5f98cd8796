import { z } from 'zod';
import { AGE } from './age.js';
import { setOf, wholeNumber } from './fields.js';
import { HEIGHT_CM } from './profile.js';
import { CITIES, EDUCATIONS, ZODIACS } from './vocabulary.js';

export const CRITERIA = ['age', 'height', 'education', 'city', 'zodiac'];
export const MUST_HAVES = [...CRITERIA, 'verified'];

/** A criterion is a range, held as `ageMin` and `ageMax`, or a list, where empty means any. */
export const CRITERION_RANGES = { age: AGE, height: HEIGHT_CM };
export const CRITERION_LISTS = { education: 'educations', city: 'cities', zodiac: 'zodiacs' };

export const criteriaFields = {
  ageMin: wholeNumber(AGE),
  ageMax: wholeNumber(AGE),
  heightMin: wholeNumber(HEIGHT_CM),
  heightMax: wholeNumber(HEIGHT_CM),
  educations: setOf(EDUCATIONS).default([]),
  cities: setOf(CITIES).default([]),
  zodiacs: setOf(ZODIACS).default([]),
};

export function withOrderedRanges(schema) {
  return schema
    .refine(({ ageMin, ageMax }) => !(ageMin > ageMax), { path: ['ageMax'], error: 'belowMinimum' })
    .refine(({ heightMin, heightMax }) => !(heightMin > heightMax), {
      path: ['heightMax'],
      error: 'belowMinimum',
    });
}

export const criteriaSchema = withOrderedRanges(
  z.object({ ...criteriaFields, mustHaves: setOf(MUST_HAVES).default([]) }),
);

export const OPEN_CRITERIA = {
  ageMin: AGE.min,
  ageMax: AGE.max,
  heightMin: HEIGHT_CM.min,
  heightMax: HEIGHT_CM.max,
  educations: [],
  cities: [],
  zodiacs: [],
  mustHaves: [],
};
