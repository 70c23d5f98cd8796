import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NEW_CHATS_A_DAY, REQUEST_MESSAGES } from '#rules/chat.js';
import { toastFailure } from '../../../services/dialogs';
import { useAnswerChatRequestMutation } from '../../../store/chats';
import { colors, space } from '../../../theme';
import Button from '../../layout/button';
import Notice from '../../layout/notice';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';

const FEW_NEW_CHATS = 3;

function IncomingRequest({ conversation: { id, member }, onReport, onDismissed }) {
  const { t } = useTranslation();
  const [sendAnswer, { isLoading }] = useAnswerChatRequestMutation();

  async function answer(choice, onDone) {
    const { error } = await sendAnswer({ id, answer: choice });
    if (error) toastFailure(error);
    else onDone?.();
  }

  const button = { compact: true, disabled: isLoading };
  return (
    <Stack gap="sm" style={[styles.panel, styles.request]}>
      <Text variant="small" color="body" center>
        {t('chat.request.incoming', { nickname: member.nickname })}
      </Text>
      <Row wrap>
        <Button
          {...button}
          variant="quietDanger"
          title={t('chat.request.blockAndReport')}
          onPress={() => onReport({ block: true })}
        />
        <Button
          {...button}
          grow
          variant="secondary"
          title={t('chat.request.dismiss')}
          onPress={() => answer('dismiss', onDismissed)}
        />
        <Button
          {...button}
          grow
          title={t('chat.request.accept')}
          onPress={() => answer('accept')}
        />
      </Row>
    </Stack>
  );
}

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

/** Above the composer: a request to answer, or the limit that applies to this chat. */
export default function Standing({ view, ...actions }) {
  const { t } = useTranslation();
  if (view.member && view.conversation?.request === 'incoming')
    return <IncomingRequest conversation={view.conversation} {...actions} />;
  const limit = limitOf(view, t);
  return (
    limit && (
      <Stack style={styles.panel}>
        <Notice {...limit} />
      </Stack>
    )
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.md, paddingVertical: space.sm, backgroundColor: colors.page },
  request: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
