import { useAgentQueueInfiniteQuery } from '../../../store/console/queues';
import { countOf } from '../shared/countOf';
import PerkQuestionsScreen from './perkQuestionsScreen';

export default {
  title: 'queues.perkQuestions',
  icon: 'help-circle',
  order: 31,
  roles: ['staff', 'agent'],
  useWaiting: () => countOf(useAgentQueueInfiniteQuery({ queue: 'perk-questions', state: 'open' })),
  screens: [
    {
      name: 'ConsolePerkQuestions',
      path: 'console/perk-questions/:id?',
      component: PerkQuestionsScreen,
    },
  ],
};
