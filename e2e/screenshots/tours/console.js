import { screens } from '../shots.js';

export default {
  console: {
    as: 'staff',
    wide: true,
    shots: screens(`
      console console/members console/members/:me console/bookings console/matchmaking
      console/matchmaking/:request console/match-files/:me console/introductions/:introduction
      console/day-board console/outcomes console/tickets/:ticket console/perk-questions/:question
      console/events/:event console/edit-events/:event console/perks/:perk console/edit-perks
      console/news/:news console/edit-news console/reports/:report console/centres/taipei
      console/audit`),
  },
};
