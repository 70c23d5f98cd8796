import chat from './chat.js';
import housekeeping from './housekeeping.js';
import introductions from './introductions.js';

export default [...chat, ...housekeeping, ...introductions];
