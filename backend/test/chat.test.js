import './chat/busyMembers.js';
import './chat/edits.js';
import './chat/hiding.js';
import './chat/history.js';
import './chat/requests.js';
import './chat/safety.js';
import './chat/sending.js';
