import { useAgentQueueInfiniteQuery } from '../../../store/console/queues';
import { countOf } from '../shared/countOf';
import TicketsScreen from './ticketsScreen';

export default {
  title: 'queues.tickets',
  icon: 'headset',
  order: 30,
  roles: ['staff', 'agent'],
  inHouse: true,
  useWaiting: () => countOf(useAgentQueueInfiniteQuery({ queue: 'tickets', state: 'open' })),
  screens: [{ name: 'ConsoleTickets', path: 'console/tickets/:id?', component: TicketsScreen }],
};
