import auth from './auth.json';
import common from './common.json';
import criteriaWords from './criteriaWords.json';
import inbox from './inbox.json';
import introductions from './introductions.json';
import legal from './legal.json';
import matchmaking from './matchmaking.json';
import news from './news.json';
import people from './people.json';
import settings from './settings.json';
import vocabulary from './vocabulary.json';
import wizard from './wizard.json';

export default [
  auth,
  common,
  criteriaWords,
  inbox,
  introductions,
  legal,
  matchmaking,
  news,
  people,
  settings,
  vocabulary,
  wizard,
];
