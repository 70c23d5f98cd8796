import candidates from './candidates.js';
import chat from './chat.js';
import events from './events.js';
import introductions from './introductions.js';
import perks from './perks.js';
import tickets from './tickets.js';

export default [candidates, chat, events, introductions, perks, tickets];
