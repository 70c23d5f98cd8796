import PerkQuestionsScreen from './perkQuestionsScreen';

export default {
  title: 'queues.perkQuestions',
  icon: 'help-circle-outline',
  order: 45,
  roles: ['staff', 'agent'],
  screens: [
    {
      name: 'ConsolePerkQuestions',
      path: 'console/perk-questions/:id?',
      component: PerkQuestionsScreen,
    },
  ],
};
