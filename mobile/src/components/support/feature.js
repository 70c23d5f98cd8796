import NewTicketScreen from './newTicketScreen';
import SupportScreen from './supportScreen';
import SuspendedScreen from './suspendedScreen';
import TicketScreen from './ticketScreen';

const audiences = ['newcomer', 'member', 'suspended'];

export default {
  screens: [
    {
      name: 'Support',
      path: 'support',
      component: SupportScreen,
      audiences: ['newcomer', 'member'],
    },
    {
      name: 'Suspended',
      path: 'support',
      component: SuspendedScreen,
      audiences: ['suspended'],
      first: true,
    },
    { name: 'NewTicket', path: 'support/new', component: NewTicketScreen, audiences },
    { name: 'Ticket', path: 'support/tickets/:id', component: TicketScreen, audiences },
  ],
  notifications: {
    ticketAnswered: {
      icon: 'headset',
      refreshes: ['Tickets'],
      target: ({ params }) => ['Ticket', { id: params.ticketId }],
    },
  },
};
