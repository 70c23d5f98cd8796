import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, space, touchSize } from '../../theme';
import Icon from '../layout/icon';
import Text from '../layout/text';
import Touchable from '../layout/touchable';

const useNothingWaiting = () => 0;

export default function MenuItem({ section, selected, onPress }) {
  const { t } = useTranslation();
  const { title, icon, useWaiting = useNothingWaiting } = section;
  const waiting = useWaiting();
  return (
    <Touchable
      aria-current={selected ? 'page' : undefined}
      style={[styles.item, selected && styles.selected]}
      onPress={onPress}
    >
      <Icon name={selected ? icon : `${icon}-outline`} color="primary" />
      <Text color={selected ? 'primaryStrong' : 'strong'} bold={selected} style={styles.title}>
        {t(title)}
      </Text>
      {Boolean(waiting) && (
        <Text variant="small" color="primaryStrong" mono style={styles.count}>
          {waiting}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchSize,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.tint },
  title: { flex: 1, paddingLeft: space.xs },
  count: { flexShrink: 0 },
});
