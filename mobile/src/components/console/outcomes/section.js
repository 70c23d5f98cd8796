import OutcomesScreen from './outcomesScreen';

export default {
  title: 'outcomes.title',
  icon: 'stats-chart',
  order: 22,
  roles: ['staff'],
  screens: [{ name: 'ConsoleOutcomes', path: 'console/outcomes', component: OutcomesScreen }],
};
