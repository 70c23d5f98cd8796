import LegalScreen from './legalScreen';

export default {
  screens: [
    {
      name: 'Legal',
      path: 'legal/:page',
      component: LegalScreen,
      audiences: ['guest', 'newcomer', 'member', 'suspended'],
    },
  ],
};
