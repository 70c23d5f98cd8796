import PerkScreen from './perkScreen';
import PerksScreen from './perksScreen';

export default {
  screens: [
    { name: 'Perks', path: 'perks', component: PerksScreen },
    { name: 'Perk', path: 'perks/:id', component: PerkScreen },
  ],
  notifications: {
    perkAnswered: {
      icon: 'pricetag',
      refreshes: ['Perks'],
      target: ({ params }) => ['Perk', { id: params.perkId }],
    },
  },
};
