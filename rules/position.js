import { z } from 'zod';
import { DAY } from './time.js';

export const RADII_KM = [5, 10, 25];
export const POSITION_LIFETIME = DAY;

const EARTH_RADIUS_KM = 6371;
// Each is about 500 m long.
const STEPS_ROUND_THE_EARTH = 80_000;

const radians = (degrees) => (degrees * Math.PI) / 180;

function snap(degrees, stepsPerHalfTurn) {
  const snapped = (Math.round((degrees / 180) * stepsPerHalfTurn) / stepsPerHalfTurn) * 180;
  return Number(snapped.toFixed(6));
}

/** The nearest point of the 500 m grid. Parallels shorten towards the poles, and get fewer steps. */
export function snapToGrid(position) {
  const halfTurn = STEPS_ROUND_THE_EARTH / 2;
  const lat = snap(position.lat, halfTurn);
  const alongParallel = Math.max(1, Math.round(halfTurn * Math.cos(radians(lat))));
  return { lat, lng: snap(position.lng, alongParallel) };
}

export function haversineKm(from, to) {
  const haversine = (degrees) => Math.sin(radians(degrees) / 2) ** 2;
  const share =
    haversine(to.lat - from.lat) +
    Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * haversine(to.lng - from.lng);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, share)));
}

/** Never 0, which would say that two people are in the same street. */
export const shownDistanceKm = (from, to) => Math.max(1, Math.round(haversineKm(from, to)));

export const nearbySchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  radiusKm: z.literal(RADII_KM),
});
