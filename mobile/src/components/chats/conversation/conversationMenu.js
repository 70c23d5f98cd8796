import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showMenu } from '../../../services/dialogs';
import IconButton from '../../layout/iconButton';
import { useBlock } from '../../people/hooks/useBlock';
import { useChat } from '../hooks/useChat';
import { useConversationSettings } from '../hooks/useConversationSettings';
import { nameOf } from '../utils/words';

export default function ConversationMenu({ view: { member, conversation }, onReport, onBlocked }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const chat = useChat();
  const block = useBlock();
  const settingsOf = useConversationSettings();
  if (!member && !conversation) return null;

  async function blockAndLeave() {
    if (!(await block(member))) return;
    chat.forget(member.id);
    onBlocked();
  }

  const actions = [
    member && {
      label: t('chat.viewProfile'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('Member', { id: member.id }),
    },
    ...(conversation ? settingsOf(conversation) : []),
    conversation && {
      label: t('people.report'),
      icon: 'flag-outline',
      danger: true,
      onPress: () => onReport({}),
    },
    member && {
      label: t('people.block'),
      icon: 'ban-outline',
      danger: true,
      onPress: blockAndLeave,
    },
  ];
  return (
    <>
      {conversation && (
        <IconButton
          icon="search-outline"
          size={22}
          label={t('chat.searchThis')}
          onPress={() => navigation.navigate('ChatSearch', { conversationId: conversation.id })}
        />
      )}
      <IconButton
        icon="ellipsis-vertical"
        size={22}
        label={t('common.more')}
        onPress={() => showMenu({ title: nameOf(member), actions })}
      />
    </>
  );
}
