import { useTranslation } from 'react-i18next';
import { useFriendsInfiniteQuery } from '../../../store/chats';
import Icon from '../../layout/icon';
import IconButton from '../../layout/iconButton';
import PagedList from '../../layout/pagedList';
import MemberRow from '../../people/memberRow';
import { useOpenConversation } from '../hooks/useOpenConversation';

export default function FriendList({ whenEmpty }) {
  const { t } = useTranslation();
  const open = useOpenConversation();
  return (
    <PagedList
      query={useFriendsInfiniteQuery()}
      keyOf={({ member }) => member.id}
      empty={{
        icon: 'people-outline',
        title: t('chat.empty.friends.title'),
        text: t('chat.empty.friends.text'),
        action: whenEmpty,
      }}
      renderItem={({ member, favourite }) => (
        <MemberRow
          member={member}
          trailing={favourite && <Icon name="heart" size={16} color="accent" />}
          action={
            <IconButton
              icon="chatbubble-outline"
              label={t('chat.chatWith', { nickname: member.nickname })}
              color="primary"
              onPress={() => open(member.id)}
            />
          }
        />
      )}
    />
  );
}
