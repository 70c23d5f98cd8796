import EventScreen from './eventScreen';
import EventsScreen from './eventsScreen';
import MyRegistrationsScreen from './myRegistrationsScreen';

const ofEvent = (icon) => ({
  icon,
  refreshes: ['Events'],
  target: ({ params }) => ['Event', { id: params.eventId }],
});

export default {
  screens: [
    {
      name: 'Events',
      path: 'events',
      component: EventsScreen,
      tab: { order: 4, title: 'tabs.events', icon: 'calendar' },
    },
    { name: 'Event', path: 'events/:id', component: EventScreen },
    { name: 'MyRegistrations', path: 'registrations', component: MyRegistrationsScreen },
  ],
  notifications: {
    eventChanged: ofEvent('calendar'),
    eventCancelled: ofEvent('close-circle'),
    registrationEnded: ofEvent('close-circle'),
  },
};
