import account from './account.js';
import auth from './auth.js';
import bookings from './bookings.js';
import centres from './centres.js';
import chatReports from './chatReports.js';
import conversations from './conversations.js';
import events from './events.js';
import health from './health.js';
import introductions from './introductions.js';
import matchRequests from './matchRequests.js';
import me from './me.js';
import members from './members.js';
import messages from './messages.js';
import news from './news.js';
import notifications from './notifications.js';
import ownLists from './ownLists.js';
import passwordReset from './passwordReset.js';
import perks from './perks.js';
import photos from './photos.js';
import relations from './relations.js';
import reports from './reports.js';
import staffIntroductions from './staffIntroductions.js';
import staffMatchRequests from './staffMatchRequests.js';
import staffMembers from './staffMembers.js';
import staffReports from './staffReports.js';
import suggestions from './suggestions.js';
import tickets from './tickets.js';

export default [
  ...account,
  ...auth,
  ...bookings,
  ...centres,
  ...chatReports,
  ...conversations,
  ...events,
  ...health,
  ...introductions,
  ...matchRequests,
  ...me,
  ...members,
  ...messages,
  ...news,
  ...notifications,
  ...ownLists,
  ...passwordReset,
  ...perks,
  ...photos,
  ...relations,
  ...reports,
  ...staffIntroductions,
  ...staffMatchRequests,
  ...staffMembers,
  ...staffReports,
  ...suggestions,
  ...tickets,
];
