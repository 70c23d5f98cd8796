import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../../services/format';
import Icon from '../../layout/icon';
import Text from '../../layout/text';

/** Beside a bubble: how far it has got, and when it was sent. */
export default function Receipt({ message, entry, isMine, isRead, showsTime }) {
  const { t } = useTranslation();
  if (entry?.failure) return <Icon name="alert-circle" size={20} color="danger" />;
  if (!entry && !showsTime) return null;
  const state = entry ? 'sending' : isRead ? 'read' : 'sent';
  return (
    <View style={[styles.receipt, isMine && styles.mine]}>
      {isMine && (
        <Text variant="caption" color={state === 'read' ? 'primaryStrong' : 'muted'}>
          {t(`chat.state.${state}`)}
        </Text>
      )}
      {!entry && (
        <Text variant="caption" color="muted" mono>
          {formatTime(message.sentAt)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  receipt: { flexShrink: 0 },
  mine: { alignItems: 'flex-end' },
});
