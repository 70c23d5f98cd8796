import ChatsScreen from './chatsScreen';

export default {
  screens: [
    {
      name: 'Chats',
      path: 'chats',
      component: ChatsScreen,
      tab: { order: 3, title: 'tabs.chats', icon: 'chatbubbles' },
    },
  ],
};
