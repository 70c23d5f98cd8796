import candidates from './candidates.js';
import chat from './chat.js';
import introductions from './introductions.js';

export default [candidates, chat, introductions];
