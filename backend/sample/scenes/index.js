import centres from './centres.js';
import chat from './chat.js';
import events from './events.js';
import introductions from './introductions.js';
import members from './members.js';
import news from './news.js';
import perks from './perks.js';
import reports from './reports.js';
import suggestions from './suggestions.js';
import tickets from './tickets.js';

export default [
  centres,
  chat,
  events,
  introductions,
  members,
  news,
  perks,
  reports,
  suggestions,
  tickets,
];
