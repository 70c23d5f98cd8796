import BookVisitScreen from './bookVisitScreen';
import CentresScreen from './centresScreen';

const refreshes = ['Me', 'Members', 'Bookings', 'Centres'];
const ofVisit = (icon) => ({ icon, refreshes, target: () => ['Centres'] });
const ofProfile = (icon) => ({ icon, refreshes, target: () => ['EditProfile'] });

export default {
  screens: [
    { name: 'Centres', path: 'centres', component: CentresScreen },
    { name: 'BookVisit', path: 'centres/:id/book', component: BookVisitScreen },
  ],
  notifications: {
    visitConfirmed: ofVisit('calendar'),
    visitCancelled: ofVisit('close-circle'),
    visitDisplaced: ofVisit('time'),
    visitMissed: ofVisit('time'),
    badgeGranted: ofVisit('shield-checkmark'),
    badgeRefused: ofVisit('shield'),
    badgeRevoked: ofVisit('shield'),
    detailsCorrected: ofProfile('create'),
    photoRemoved: ofProfile('image'),
    accountSuspended: { icon: 'pause-circle' },
    accountReinstated: { icon: 'play-circle' },
    resetCodeIssued: { icon: 'key' },
    reportReviewed: { icon: 'flag' },
  },
};
