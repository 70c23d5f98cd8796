import dayBoard from './dayBoard/section';
import events from './events/section';
import matchmaking from './matchmaking/section';
import news from './news/section';
import outcomes from './outcomes/section';
import perkQuestions from './perkQuestions/section';
import perks from './perks/section';
import tickets from './tickets/section';

export default [dayBoard, events, matchmaking, news, outcomes, perkQuestions, perks, tickets];
