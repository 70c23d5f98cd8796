import { HOUR } from '#rules/time.js';
import { forgetExpiredResetCodes } from '../models/resetCodes.js';
import { eraseOldReports } from '../services/moderation/queue.js';

export default [
  { name: 'eraseOldReports', every: HOUR, run: eraseOldReports },
  { name: 'forgetResetCodes', every: HOUR, run: forgetExpiredResetCodes },
];
