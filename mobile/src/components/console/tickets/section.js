import TicketsScreen from './ticketsScreen';

export default {
  title: 'queues.tickets',
  icon: 'headset-outline',
  order: 40,
  roles: ['staff', 'agent'],
  inHouse: true,
  screens: [{ name: 'ConsoleTickets', path: 'console/tickets/:id?', component: TicketsScreen }],
};
