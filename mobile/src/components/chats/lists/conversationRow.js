import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { showMenu } from '../../../services/dialogs';
import { formatRecent } from '../../../services/format';
import { colors } from '../../../theme';
import CountBadge from '../../layout/countBadge';
import { useSignal } from '../../layout/hooks/useSignal';
import Icon from '../../layout/icon';
import ListRow from '../../layout/listRow';
import Row from '../../layout/row';
import Text from '../../layout/text';
import TightText from '../../layout/tightText';
import MemberName from '../../people/memberName';
import Portrait from '../../people/portrait';
import { useChat } from '../hooks/useChat';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { nameOf, summaryOf } from '../utils/words';

function Preview({ thread, lastMessage, queued, isUnread }) {
  const { t } = useTranslation();
  const draft = useSignal(thread.draft);
  const isTyping = useSignal(thread.typing);

  function parts() {
    if (queued?.failure) return [t('chat.state.failed'), summaryOf(queued), 'danger'];
    if (isTyping) return [t('chat.typing'), ''];
    if (queued) return [t('chat.state.sending'), summaryOf(queued)];
    if (draft.text.trim() && !isUnread) return [t('chat.draft'), summaryOf(draft)];
    if (!lastMessage) return [null, t('chat.sayHelloShort')];
    const text = summaryOf(lastMessage);
    const isMine = lastMessage.senderId !== thread.memberId;
    return [null, isMine ? t('chat.youSaid', { text }) : text];
  }

  const [label, text, color = 'primaryStrong'] = parts();
  return (
    <Text variant="small" color={isUnread ? 'strong' : 'muted'} numberOfLines={1}>
      {label && (
        <Text variant="small" color={color} bold>
          {`${label}  `}
        </Text>
      )}
      {text}
    </Text>
  );
}

function Mark({ icon, label, color }) {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={icon} size={14} color={color} />
    </View>
  );
}

/** A listed `conversation`, or only a `queued` message to someone who is not listed. */
export default function ConversationRow({ conversation, queued, actions }) {
  const { t } = useTranslation();
  const open = useOpenConversation();
  const chat = useChat();
  const { memberId } = conversation ?? queued;
  const thread = chat.threadWith(memberId);
  const view = useSignal(thread.view);
  const member = conversation
    ? conversation.member
    : !view.isGone && (view.member ?? queued.member);
  // This device may have read further than the server has heard.
  const unread = view.conversation?.readSeq >= conversation?.lastSeq ? 0 : conversation?.unread;
  const name = conversation ? nameOf(member) : t('people.chat');

  return (
    <ListRow
      leading={<Portrait member={member} />}
      onPress={() => open(memberId, conversation)}
      onLongPress={actions && (() => showMenu({ title: name, actions }))}
    >
      <Row spread>
        <Row gap="xs" style={styles.name}>
          {member ? <MemberName member={member} showAge={false} /> : <Text bold>{name}</Text>}
          {conversation?.favourite && <Mark icon="heart" label={t('chat.pinned')} color="accent" />}
          {conversation?.muted && (
            <Mark icon="notifications-off" label={t('chat.muted')} color="muted" />
          )}
        </Row>
        {conversation && (
          <TightText>
            <Text variant="caption" color="muted" style={styles.time}>
              {formatRecent(conversation.activeAt)}
            </Text>
          </TightText>
        )}
      </Row>
      <Row spread>
        <Preview
          thread={thread}
          lastMessage={conversation?.lastMessage}
          queued={queued}
          isUnread={unread > 0}
        />
        <CountBadge count={unread} style={conversation?.muted && styles.quiet} />
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  time: { flexShrink: 0 },
  quiet: { backgroundColor: colors.muted },
});
