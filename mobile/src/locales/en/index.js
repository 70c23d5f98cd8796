import auth from './auth.json';
import centres from './centres.json';
import chat from './chat.json';
import common from './common.json';
import criteria from './criteria.json';
import criteriaWords from './criteriaWords.json';
import events from './events.json';
import frontDesk from './frontDesk.json';
import inbox from './inbox.json';
import introductions from './introductions.json';
import legal from './legal.json';
import matchmaking from './matchmaking.json';
import members from './members.json';
import news from './news.json';
import people from './people.json';
import perks from './perks.json';
import phone from './phone.json';
import publishing from './publishing.json';
import settings from './settings.json';
import suggestions from './suggestions.json';
import support from './support.json';
import vocabulary from './vocabulary.json';
import wizard from './wizard.json';

export default [
  auth,
  centres,
  chat,
  common,
  criteria,
  criteriaWords,
  events,
  frontDesk,
  inbox,
  introductions,
  legal,
  matchmaking,
  members,
  news,
  people,
  perks,
  phone,
  publishing,
  settings,
  suggestions,
  support,
  vocabulary,
  wizard,
];
