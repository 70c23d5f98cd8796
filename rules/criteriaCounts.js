import { CRITERION_LISTS, CRITERION_RANGES } from './criteria.js';
import { CITIES, EDUCATIONS, ZODIACS } from './vocabulary.js';

const RANGE_STEPS = { age: 2, height: 3 };
const LIST_CODES = { education: EDUCATIONS, city: CITIES, zodiac: ZODIACS };
const FINEST_COUNT = 10;

/** Every small way to widen the criteria, as { criterion, kind, code, criteria: the fields it changes }. */
export function singleChanges(criteria) {
  const ranges = Object.entries(CRITERION_RANGES).flatMap(([criterion, { min, max }]) => {
    const [low, high] = [`${criterion}Min`, `${criterion}Max`];
    return [
      [low, Math.max(min, criteria[low] - RANGE_STEPS[criterion])],
      [high, Math.min(max, criteria[high] + RANGE_STEPS[criterion])],
    ]
      .filter(([end, value]) => value !== criteria[end])
      .map(([end, value]) => ({ criterion, kind: end, code: null, criteria: { [end]: value } }));
  });
  const lists = Object.entries(CRITERION_LISTS)
    .filter(([, list]) => criteria[list].length > 0)
    .flatMap(([criterion, list]) =>
      LIST_CODES[criterion]
        .filter((code) => !criteria[list].includes(code))
        .map((code) => ({
          criterion,
          kind: criterion,
          code,
          criteria: { [list]: [...criteria[list], code] },
        })),
    );
  const mustHaves = criteria.mustHaves.filter((name) => name !== 'verified');
  const badge = { criterion: 'verified', kind: 'verified', code: null, criteria: { mustHaves } };
  return [...ranges, ...lists, ...(criteria.mustHaves.includes('verified') ? [badge] : [])];
}

/** The unit of counts when each member counted stands for `scale` members: a power of ten. */
export const countingUnit = (scale) => Math.max(FINEST_COUNT, 10 ** Math.ceil(Math.log10(scale)));

/** Two figures at most, in whole units. Less than one unit is 0. */
export const roundCount = (count, unit) =>
  count < unit ? 0 : Number((Math.round(count / unit) * unit).toPrecision(2));
