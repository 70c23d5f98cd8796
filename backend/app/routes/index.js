import auth from './auth.js';
import health from './health.js';
import me from './me.js';
import notifications from './notifications.js';
import photos from './photos.js';
import relations from './relations.js';
import reports from './reports.js';

export default [...auth, ...health, ...me, ...notifications, ...photos, ...relations, ...reports];
