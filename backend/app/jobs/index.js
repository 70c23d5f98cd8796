import chat from './chat.js';
import housekeeping from './housekeeping.js';
import introductions from './introductions.js';
import members from './members.js';
import moderation from './moderation.js';
import suggestions from './suggestions.js';

export default [
  ...chat,
  ...housekeeping,
  ...introductions,
  ...members,
  ...moderation,
  ...suggestions,
];
