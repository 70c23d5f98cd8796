import chat from './chat.js';
import heartbeat from './heartbeat.js';

export default [...chat, ...heartbeat];
