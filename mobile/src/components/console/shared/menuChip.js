import { StyleSheet } from 'react-native';
import { showMenu } from '../../../services/dialogs';
import { colors, radii, space, touchSize } from '../../../theme';
import Icon from '../../layout/icon';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';

/** Shows the current one of `choices` ({ value, label }) and opens a menu of them all. */
export default function MenuChip({ label, icon, choices, value, onChange }) {
  const current = choices.find((choice) => choice.value === value)?.label ?? label;
  const open = () =>
    showMenu({
      title: label,
      actions: choices.map((choice) => ({
        label: choice.label,
        icon: choice.value === value ? 'radio-button-on' : 'radio-button-off',
        onPress: () => onChange(choice.value),
      })),
    });
  return (
    <Touchable label={`${label}: ${current}`} style={styles.chip} onPress={open}>
      <Icon name={icon} size={16} color="primary" />
      <Text variant="small" numberOfLines={1}>
        {current}
      </Text>
      <Icon name="chevron-down" size={14} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: touchSize,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.card,
  },
});
