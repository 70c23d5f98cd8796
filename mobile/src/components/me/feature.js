import MeScreen from './meScreen';

export default {
  screens: [
    {
      name: 'Me',
      path: 'me',
      component: MeScreen,
      tab: { order: 5, title: 'tabs.me', icon: 'person' },
    },
  ],
};
