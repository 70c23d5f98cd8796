import audit from './audit/section';
import bookings from './bookings/section';
import centres from './centres/section';
import dayBoard from './dayBoard/section';
import events from './events/section';
import matchmaking from './matchmaking/section';
import members from './members/section';
import news from './news/section';
import outcomes from './outcomes/section';
import perkQuestions from './perkQuestions/section';
import perks from './perks/section';
import reports from './reports/section';
import tickets from './tickets/section';

export default [
  audit,
  bookings,
  centres,
  dayBoard,
  events,
  matchmaking,
  members,
  news,
  outcomes,
  perkQuestions,
  perks,
  reports,
  tickets,
];
