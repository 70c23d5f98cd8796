import { StyleSheet } from 'react-native';
import { colors, space, touchSize } from '../../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

export default function Chip({ label, icon, selected = false, role = 'checkbox', ...props }) {
  const ink = selected ? 'primaryStrong' : 'body';
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Text variant="small" color={ink}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: touchSize,
    paddingHorizontal: 14,
    borderRadius: touchSize / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  // No wider than before, or the chips after it could move to another line under the finger.
  selected: {
    paddingHorizontal: 13,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
});
