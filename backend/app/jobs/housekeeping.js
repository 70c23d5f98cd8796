import { DAY, HOUR, MINUTE } from '#rules/time.js';
import { forgetEndedAllowances } from '../models/allowances.js';
import { vacuumEmbedded } from '../models/jobRuns.js';
import { forgetOldNotifications } from '../models/notifications.js';
import { forgetOldReceipts } from '../models/receipts.js';
import { forgetIdleSessions } from '../models/sessions.js';
import { purgePhotos } from '../services/photos.js';

export default [
  { name: 'purgePhotos', every: MINUTE, run: purgePhotos },
  { name: 'forgetAllowances', every: HOUR, run: forgetEndedAllowances },
  { name: 'forgetReceipts', every: HOUR, run: forgetOldReceipts },
  { name: 'forgetSessions', every: DAY, offset: 4 * HOUR, run: forgetIdleSessions },
  { name: 'forgetNotifications', every: DAY, offset: 4 * HOUR, run: forgetOldNotifications },
  { name: 'vacuum', every: HOUR, run: vacuumEmbedded },
];
