import HomeScreen from './homeScreen';

export default {
  screens: [
    {
      name: 'Home',
      path: 'home',
      component: HomeScreen,
      tab: { order: 1, title: 'tabs.home', icon: 'home' },
    },
  ],
};
