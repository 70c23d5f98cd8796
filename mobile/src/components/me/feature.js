import BlacklistScreen from './blacklistScreen';
import FavouritesScreen from './favouritesScreen';
import MemberCardScreen from './memberCardScreen';
import MeScreen from './meScreen';
import VisitorsScreen from './visitorsScreen';

export default {
  screens: [
    {
      name: 'Me',
      path: 'me',
      component: MeScreen,
      tab: { order: 5, title: 'tabs.me', icon: 'person' },
    },
    { name: 'MemberCard', path: 'me/card', component: MemberCardScreen },
    { name: 'Visitors', path: 'me/visitors', component: VisitorsScreen },
    { name: 'Favourites', path: 'me/favourites', component: FavouritesScreen },
    { name: 'Blacklist', path: 'me/blacklist', component: BlacklistScreen },
  ],
};
