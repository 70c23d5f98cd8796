import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { forgetOldNicknames } from '../models/introductions/introductions.js';
import { lapseAndRemind } from '../services/introductions/upkeep.js';

export default [
  { name: 'lapseAndRemind', every: MINUTE, run: lapseAndRemind },
  { name: 'forgetMetNicknames', every: DAY, offset: 4 * HOUR, run: forgetOldNicknames },
];
