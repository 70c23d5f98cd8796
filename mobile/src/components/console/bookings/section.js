import BookingsScreen from './bookingsScreen';

export default {
  title: 'visits.title',
  icon: 'calendar',
  order: 11,
  roles: ['staff'],
  screens: [{ name: 'ConsoleBookings', path: 'console/bookings/:id?', component: BookingsScreen }],
};
