import EventsScreen from './eventsScreen';

export default {
  screens: [
    {
      name: 'Events',
      path: 'events',
      component: EventsScreen,
      tab: { order: 4, title: 'tabs.events', icon: 'calendar' },
    },
  ],
};
