import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NEW_CHATS_A_DAY, REQUEST_MESSAGES } from '#rules/chat.js';
import { colors, space } from '../../../theme';
import Notice from '../../layout/notice';

const FEW_NEW_CHATS = 3;

function limitOf({ member, conversation, newChats }, t) {
  if (conversation && !member) return { text: t('chat.theyLeft') };
  if (conversation?.request === 'outgoing') {
    const facts = {
      nickname: member.nickname,
      count: conversation.messagesLeft,
      limit: REQUEST_MESSAGES,
    };
    return facts.count > 0
      ? { text: t('chat.request.outgoing', facts) }
      : { tone: 'waiting', text: t('chat.request.full', facts) };
  }
  if (conversation || !newChats || newChats.left > FEW_NEW_CHATS) return null;
  if (newChats.left > 0) return { text: t('chat.newChatsLeft', { count: newChats.left }) };
  return {
    tone: 'waiting',
    title: t('errors.tooManyNewChats', newChats),
    text:
      newChats.limit < NEW_CHATS_A_DAY.verified &&
      t('chat.verifyForMore', { limit: NEW_CHATS_A_DAY.verified }),
  };
}

/** Above the composer: the limit that applies to this chat, if one does. */
export default function LimitNotice({ view }) {
  const { t } = useTranslation();
  const limit = limitOf(view, t);
  return (
    limit && (
      <View style={styles.panel}>
        <Notice {...limit} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.page },
});
