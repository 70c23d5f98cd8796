import OutcomesScreen from './outcomesScreen';

export default {
  title: 'outcomes.title',
  icon: 'stats-chart-outline',
  order: 32,
  roles: ['staff'],
  screens: [{ name: 'ConsoleOutcomes', path: 'console/outcomes', component: OutcomesScreen }],
};
