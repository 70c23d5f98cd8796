import chat from './chat.js';
import housekeeping from './housekeeping.js';
import introductions from './introductions.js';
import moderation from './moderation.js';

export default [...chat, ...housekeeping, ...introductions, ...moderation];
