import chat from './chat.js';
import housekeeping from './housekeeping.js';

export default [...chat, ...housekeeping];
