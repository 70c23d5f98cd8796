import dayBoard from './dayBoard/section';
import matchmaking from './matchmaking/section';
import outcomes from './outcomes/section';

export default [dayBoard, matchmaking, outcomes];
