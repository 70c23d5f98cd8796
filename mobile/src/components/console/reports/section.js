import ReportsScreen from './reportsScreen';

export default {
  title: 'reports.title',
  icon: 'flag-outline',
  order: 60,
  roles: ['staff'],
  screens: [{ name: 'ConsoleReports', path: 'console/reports/:id?', component: ReportsScreen }],
};
