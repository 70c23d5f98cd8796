import { useTranslation } from 'react-i18next';
import { showMenu } from '../../services/dialogs';
import { useUnreadMessagesQuery } from '../../store/chats';
import IconButton from '../layout/iconButton';
import Screen from '../layout/screen';
import Segmented from '../layout/segmented';
import ConversationList from './lists/conversationList';
import FriendList from './lists/friendList';
import RequestList from './lists/requestList';

const PANES = ['chats', 'friends', 'requests'];

export default function ChatsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const unread = useUnreadMessagesQuery().data;
  const pane = PANES.includes(route.params?.pane) ? route.params.pane : PANES[0];

  const link = (label, icon, screen) => ({
    label: t(label),
    icon,
    onPress: () => navigation.navigate(screen),
  });
  const actions = [
    link('chat.box.archived', 'archive-outline', 'ChatArchive'),
    link('chat.reportSomeone.title', 'flag-outline', 'ReportSomeone'),
  ];
  const findPeople = {
    title: t('chat.findPeople'),
    onPress: () => navigation.navigate('Discover'),
  };

  return (
    <Screen
      title={t('tabs.chats')}
      ground="card"
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('chat.searchAll')}
            onPress={() => navigation.navigate('ChatSearch')}
          />
          <IconButton
            icon="ellipsis-vertical"
            label={t('common.more')}
            onPress={() => showMenu({ title: t('tabs.chats'), actions })}
          />
        </>
      }
      pinned={
        <Segmented
          choices={PANES.map((value) => ({
            value,
            label: t(`chat.box.${value}`),
            count: unread?.[value],
          }))}
          value={pane}
          onChange={(next) => navigation.setParams({ pane: next })}
        />
      }
    >
      {pane === 'chats' && <ConversationList box="chats" whenEmpty={findPeople} />}
      {pane === 'friends' && <FriendList whenEmpty={findPeople} />}
      {pane === 'requests' && <RequestList whenEmpty={findPeople} />}
    </Screen>
  );
}
