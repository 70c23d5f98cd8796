import DayBoardScreen from './dayBoardScreen';

export default {
  title: 'dayBoard.title',
  icon: 'grid',
  order: 21,
  roles: ['staff'],
  screens: [{ name: 'ConsoleDayBoard', path: 'console/day-board', component: DayBoardScreen }],
};
