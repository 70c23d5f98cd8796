import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../theme';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import { useChat } from '../hooks/useChat';
import { nameOf } from '../utils/words';

export default function Reactions({ reactions, member, onPress }) {
  const { t } = useTranslation();
  const { accountId } = useChat();
  const describe = ({ memberId, emoji }) =>
    t(memberId === accountId ? 'chat.youReacted' : 'chat.theyReacted', {
      nickname: nameOf(member),
      emoji,
    });
  return (
    <Touchable
      label={reactions.map(describe).join(', ')}
      hitSlop={space.md}
      style={[styles.pill, reactions.some(({ memberId }) => memberId === accountId) && styles.mine]}
      onPress={onPress}
    >
      <Text variant="small">{reactions.map(({ emoji }) => emoji).join(' ')}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginTop: -6,
    marginHorizontal: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { borderColor: colors.primary, backgroundColor: colors.tint },
});
