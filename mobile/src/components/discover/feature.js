import DiscoverScreen from './discoverScreen';

export default {
  screens: [
    {
      name: 'Discover',
      path: 'discover',
      component: DiscoverScreen,
      tab: { order: 2, title: 'tabs.discover', icon: 'compass' },
    },
  ],
};
