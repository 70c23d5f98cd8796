import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../theme';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import { menuGestures } from '../utils/gestures';
import PhotoBubble from './photoBubble';

export default function Bubble({ hasTail, ...row }) {
  const { t } = useTranslation();
  const { message, isMine, onMenu } = row;
  if (message.photoUrl) return <PhotoBubble {...row} />;
  const tail = isMine ? styles.myTail : styles.theirTail;
  return (
    <Touchable
      accessibilityHint={t('chat.messageHint')}
      style={[styles.bubble, isMine ? styles.mine : styles.theirs, hasTail && tail]}
      onPress={onMenu}
      {...menuGestures(onMenu)}
    >
      <Text color={isMine ? 'inverse' : 'strong'}>{message.text ?? t('chat.photoRemoved')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    maxWidth: '78%',
    minWidth: 44,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.card,
    borderWidth: 1,
  },
  mine: { backgroundColor: colors.primary, borderColor: colors.primary },
  theirs: { backgroundColor: colors.card, borderColor: colors.border },
  myTail: { borderTopRightRadius: space.xs },
  theirTail: { borderTopLeftRadius: space.xs },
});
