import assert from 'node:assert/strict';
import { test } from 'node:test';
import { criteriaSchema, OPEN_CRITERIA } from '../criteria.js';
import { countingUnit, roundCount, singleChanges } from '../criteriaCounts.js';

test('open criteria cannot be widened, and no change leaves the limits', () => {
  assert.deepEqual(singleChanges(OPEN_CRITERIA), []);
  const criteria = { ...OPEN_CRITERIA, ageMin: 19, heightMax: 180, mustHaves: ['age', 'verified'] };
  const changes = singleChanges(criteria).map((change) => change.criteria);
  assert.deepEqual(changes, [{ ageMin: 18 }, { heightMax: 183 }, { mustHaves: ['age'] }]);
  for (const change of changes) criteriaSchema.parse({ ...criteria, ...change });
});

test('counts keep two figures, and never show fewer than ten or than a sample can tell', () => {
  assert.deepEqual(
    [0, 1, 9, 10, 14, 15, 1234, 98765].map((count) => roundCount(count, 10)),
    [0, 0, 0, 10, 10, 20, 1200, 99000],
  );
  assert.deepEqual([1, 6.25, 62.5].map(countingUnit), [10, 10, 100]);
});
