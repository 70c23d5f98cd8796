import heartbeat from './heartbeat.js';

export default [...heartbeat];
