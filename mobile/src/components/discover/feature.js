import DiscoverScreen from './discoverScreen';
import PassesScreen from './suggested/passesScreen';

export default {
  screens: [
    {
      name: 'Discover',
      path: 'discover',
      component: DiscoverScreen,
      tab: { order: 2, title: 'tabs.discover', icon: 'compass' },
    },
    { name: 'Passes', path: 'passes', component: PassesScreen },
  ],
  notifications: {
    suggestionsReady: {
      icon: 'sparkles',
      refreshes: ['SuggestionProgress'],
      target: () => ['Tabs', { screen: 'Discover', params: { pane: 'suggested' } }],
    },
  },
};
