import FeedbackScreen from './feedbackScreen';
import IntroductionScreen from './introductionScreen';
import IntroductionsScreen from './introductionsScreen';
import RequestScreen from './requestScreen';

const ofIntroduction = (icon) => ({
  icon,
  target: ({ params }) => ['Introduction', { id: params.introductionId }],
});
const ofRequest = (icon) => ({ icon, target: () => ['Introductions'] });

export default {
  screens: [
    { name: 'Introductions', path: 'introductions', component: IntroductionsScreen },
    { name: 'MatchRequest', path: 'match-request', component: RequestScreen },
    { name: 'Introduction', path: 'introductions/:id', component: IntroductionScreen },
    { name: 'MeetingFeedback', path: 'introductions/:id/feedback', component: FeedbackScreen },
  ],
  notifications: {
    introductionProposed: ofIntroduction('mail'),
    introductionMoved: ofIntroduction('time'),
    introductionRoomChanged: ofIntroduction('swap-horizontal'),
    introductionDisplaced: ofIntroduction('time'),
    introductionTimeKept: ofIntroduction('calendar'),
    introductionConfirmed: ofIntroduction('calendar'),
    introductionTomorrow: ofIntroduction('alarm'),
    introductionSoon: ofIntroduction('alarm'),
    introductionEnded: ofIntroduction('leaf'),
    introductionFeedbackDue: ofIntroduction('create'),
    introductionMutual: { ...ofIntroduction('heart'), refreshes: ['Relations'] },
    matchRequestClaimed: ofRequest('person'),
    matchRequestEdited: ofRequest('create'),
    matchRequestClosed: ofRequest('archive'),
    criteriaRecorded: {
      icon: 'options',
      refreshes: ['Me', 'Members'],
      target: () => ['EditCriteria'],
    },
  },
};
