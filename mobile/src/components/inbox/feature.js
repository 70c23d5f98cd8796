import InboxScreen from './inboxScreen';

export default {
  screens: [{ name: 'Inbox', path: 'notifications', component: InboxScreen }],
  notifications: {
    becameFriends: {
      icon: 'people',
      refreshes: ['Relations'],
      target: ({ memberId }) => ['Member', { id: memberId }],
    },
  },
};
