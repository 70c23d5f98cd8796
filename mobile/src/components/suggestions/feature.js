import PassesScreen from './passesScreen';

export default {
  screens: [{ name: 'Passes', path: 'passes', component: PassesScreen }],
  notifications: {
    suggestionsReady: {
      icon: 'sparkles',
      refreshes: ['SuggestionProgress'],
      target: () => ['Tabs', { screen: 'Discover', params: { pane: 'suggested' } }],
    },
  },
};
