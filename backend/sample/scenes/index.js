import chat from './chat.js';
import events from './events.js';
import introductions from './introductions.js';
import members from './members.js';
import news from './news.js';
import perks from './perks.js';
import suggestions from './suggestions.js';
import tickets from './tickets.js';

export default [chat, events, introductions, members, news, perks, suggestions, tickets];
