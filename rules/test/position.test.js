import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { haversineKm, nearbySchema, shownDistanceKm, snapToGrid } from '../position.js';

const degrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((millionths) => millionths / 1e6);
const anywhere = fc.record({ lat: degrees(90), lng: degrees(180) });
const always = (check) => fc.assert(fc.property(anywhere, check), { seed: 1, numRuns: 2000 });

test('snapping moves a position by less than a grid step, to a valid one', () => {
  always((position) => {
    const snapped = snapToGrid(position);
    return (
      haversineKm(position, snapped) < 0.4 &&
      nearbySchema.safeParse({ ...snapped, radiusKm: 5 }).success
    );
  });
});

test('the server’s snapping leaves the app’s as it is', () => {
  always((position) => haversineKm(snapToGrid(position), snapToGrid(snapToGrid(position))) === 0);
});

test('a walk of 5 km passes about ten grid points', () => {
  for (const [north, east] of [
    [0.00045, 0],
    [0, 0.0005],
  ]) {
    const points = Array.from({ length: 100 }, (_, step) =>
      snapToGrid({ lat: 25 + step * north, lng: 121.5 + step * east }),
    );
    const count = new Set(points.map((point) => (north ? point.lat : point.lng))).size;
    assert.ok(count === 10 || count === 11, `${count} points`);
  }
});

test('a distance is shown in whole kilometres, and at least 1', () => {
  const here = { lat: 25, lng: 121.5 };
  assert.equal(shownDistanceKm(here, here), 1);
  assert.equal(shownDistanceKm(here, { lat: 24, lng: 121.5 }), 111);
  assert.equal(shownDistanceKm(here, { lat: 25, lng: 120.5 }), 101);
});
