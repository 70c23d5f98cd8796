import MembersScreen from './membersScreen';

export default {
  title: 'records.title',
  icon: 'people',
  order: 10,
  roles: ['staff'],
  screens: [{ name: 'ConsoleMembers', path: 'console/members/:id?', component: MembersScreen }],
};
