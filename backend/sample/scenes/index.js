import chat from './chat.js';
import introductions from './introductions.js';

export default [chat, introductions];
