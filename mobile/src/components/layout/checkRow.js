import { StyleSheet } from 'react-native';
import { space, touchSize } from '../../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

export default function CheckRow({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={Boolean(value)}
      style={styles.row}
      onPress={() => onChange(!value)}
    >
      <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color="primary" />
      <Text variant="small" color="body">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: touchSize },
});
