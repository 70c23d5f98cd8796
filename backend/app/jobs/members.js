import { HOUR, MINUTE } from '#rules/time.js';
import { recomputePopularity } from '../models/browsing/popularity.js';
import { deleteOldPositions } from '../models/browsing/positions.js';

export default [
  { name: 'popularity', every: HOUR, run: recomputePopularity },
  { name: 'forgetPositions', every: MINUTE, run: deleteOldPositions },
];
