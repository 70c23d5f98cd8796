import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRecent } from '../../../services/format';
import { colors, space } from '../../../theme';
import IconButton from '../../layout/iconButton';
import ListRow from '../../layout/listRow';
import Row from '../../layout/row';
import Tag from '../../layout/tag';
import Text from '../../layout/text';
import MemberName from '../../people/memberName';
import Portrait from '../../people/portrait';
import { useOpenConversation } from '../hooks/useOpenConversation';
import { factsOf, summaryOf } from '../utils/words';

/** Says enough of a stranger and their words to dismiss them without opening the chat. */
export default function RequestRow({ conversation, onDismiss }) {
  const { t } = useTranslation();
  const open = useOpenConversation();
  const { memberId, member, lastMessage, activeAt, unread, caution } = conversation;
  return (
    <ListRow
      leading={
        <View>
          <Portrait member={member} />
          {unread > 0 && (
            <View accessible role="img" aria-label={t('chat.unread')} style={styles.unread} />
          )}
        </View>
      }
      onPress={() => open(memberId, conversation)}
      action={
        <IconButton
          icon="close"
          size={20}
          color="body"
          label={t('chat.request.dismissWho', { nickname: member.nickname })}
          style={styles.dismiss}
          onPress={() => onDismiss(conversation)}
        />
      }
    >
      <MemberName member={member} />
      <Text variant="caption" color="muted">
        {factsOf(member, formatRecent(activeAt))}
      </Text>
      <Text variant="small" color={unread > 0 ? 'strong' : 'muted'} numberOfLines={2}>
        {summaryOf(lastMessage)}
      </Text>
      {Boolean(caution) && (
        <Row>
          <Tag tone="waiting" icon="shield-half" label={t('chat.caution.tag')} />
        </Row>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  dismiss: { backgroundColor: colors.fill },
  unread: {
    position: 'absolute',
    right: 0,
    width: space.lg,
    height: space.lg,
    borderRadius: space.sm,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.danger,
  },
});
