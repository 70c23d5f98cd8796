import HomeScreen from './homeScreen';
import MembersScreen from './membersScreen';
import NewThisWeekScreen from './newThisWeekScreen';
import RankingScreen from './rankingScreen';

export default {
  screens: [
    {
      name: 'Home',
      path: 'home',
      component: HomeScreen,
      tab: { order: 1, title: 'tabs.home', icon: 'home' },
    },
    { name: 'Members', path: 'members', component: MembersScreen },
    { name: 'Ranking', path: 'ranking', component: RankingScreen },
    { name: 'NewThisWeek', path: 'new-this-week', component: NewThisWeekScreen },
  ],
};
