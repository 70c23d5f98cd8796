import DayBoardScreen from './dayBoardScreen';

export default {
  title: 'dayBoard.title',
  icon: 'grid-outline',
  order: 31,
  roles: ['staff'],
  screens: [{ name: 'ConsoleDayBoard', path: 'console/day-board', component: DayBoardScreen }],
};
