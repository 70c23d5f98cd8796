import { useUnreadMessagesQuery } from '../../store/chats';
import ChatProvider from './chatProvider';
import ChatsScreen from './chatsScreen';
import ConversationScreen from './conversation/conversationScreen';
import ArchiveScreen from './lists/archiveScreen';
import ReportSomeoneScreen from './lists/reportSomeoneScreen';
import SearchScreen from './lists/searchScreen';

const useBadge = () =>
  useUnreadMessagesQuery(undefined, { refetchOnMountOrArgChange: false }).data?.total;

export default {
  Provider: ChatProvider,
  screens: [
    {
      name: 'Chats',
      path: 'chats',
      component: ChatsScreen,
      tab: { order: 3, title: 'tabs.chats', icon: 'chatbubbles', useBadge },
    },
    { name: 'Conversation', path: 'chats/with/:memberId', component: ConversationScreen },
    { name: 'ChatArchive', path: 'chats/archive', component: ArchiveScreen },
    { name: 'ChatSearch', path: 'chats/search/:conversationId?', component: SearchScreen },
    { name: 'ReportSomeone', path: 'chats/report', component: ReportSomeoneScreen },
  ],
};
