import BookingsScreen from './bookingsScreen';

export default {
  title: 'visits.title',
  icon: 'calendar-outline',
  order: 20,
  roles: ['staff'],
  screens: [{ name: 'ConsoleBookings', path: 'console/bookings/:id?', component: BookingsScreen }],
};
