import MemberFileScreen from './file/memberFileScreen';
import MeetingScreen from './meetingScreen';
import QueueScreen from './queue/queueScreen';

const ofIntroduction = (icon) => ({
  icon,
  target: ({ params }) => ['ConsoleIntroduction', { id: params.introductionId }],
});

export default {
  title: 'matchmaking.title',
  icon: 'heart-circle',
  order: 20,
  roles: ['staff'],
  screens: [
    { name: 'ConsoleMatchQueue', path: 'console/matchmaking/:id?', component: QueueScreen },
    { name: 'ConsoleMatchFile', path: 'console/match-files/:id', component: MemberFileScreen },
    { name: 'ConsoleIntroduction', path: 'console/introductions/:id', component: MeetingScreen },
  ],
  notifications: {
    matchmakerConfirmed: ofIntroduction('calendar'),
    matchmakerEnded: ofIntroduction('leaf'),
    matchmakerAnotherTime: ofIntroduction('time'),
    matchmakerDisplaced: ofIntroduction('warning'),
    matchmakerMutual: ofIntroduction('heart'),
    matchmakerHandedOver: {
      icon: 'person',
      target: ({ params }) => ['ConsoleMatchQueue', { id: params.requestId }],
    },
  },
};
