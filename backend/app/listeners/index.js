import candidates from './candidates.js';
import centres from './centres.js';
import chat from './chat.js';
import events from './events.js';
import introductions from './introductions.js';
import members from './members.js';
import notifications from './notifications.js';
import perks from './perks.js';
import suggestions from './suggestions.js';
import tickets from './tickets.js';

export default [
  candidates,
  centres,
  chat,
  events,
  introductions,
  members,
  notifications,
  perks,
  suggestions,
  tickets,
];
