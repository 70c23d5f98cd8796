import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space, touchSize } from '../../../theme';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import { useChat } from '../hooks/useChat';
import { nameOf, summaryOf } from '../utils/words';

/** The message that a reply answers: above its bubble with `onPress`, and otherwise in the composer. */
export default function Quote({ quote, member, onPress }) {
  const { t } = useTranslation();
  const isMine = quote.senderId === useChat().accountId;
  const Frame = onPress ? Touchable : View;
  return (
    <Frame style={[styles.quote, onPress ? styles.inList : styles.inComposer]} onPress={onPress}>
      <Text variant="caption" color="primaryStrong" bold numberOfLines={1}>
        {t(isMine ? 'chat.replyToMe' : 'chat.replyTo', { nickname: nameOf(member) })}
      </Text>
      <Text variant="small" color="body" numberOfLines={onPress ? 2 : 1}>
        {summaryOf(quote)}
      </Text>
    </Frame>
  );
}

const styles = StyleSheet.create({
  quote: {
    minHeight: touchSize,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderLeftWidth: 3,
    borderLeftColor: colors.primary,
    backgroundColor: colors.tint,
  },
  inList: { maxWidth: '78%', marginTop: space.xs },
  inComposer: { flex: 1 },
});
