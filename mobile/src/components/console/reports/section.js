import { useReportQueueInfiniteQuery } from '../../../store/console/records';
import { countOf } from '../shared/countOf';
import ReportsScreen from './reportsScreen';

export default {
  title: 'reports.title',
  icon: 'flag',
  order: 32,
  roles: ['staff'],
  useWaiting: () => countOf(useReportQueueInfiniteQuery({ state: 'open' })),
  screens: [{ name: 'ConsoleReports', path: 'console/reports/:id?', component: ReportsScreen }],
};
