import { StyleSheet } from 'react-native';
import { touchSize } from '../../theme';
import CountBadge from './countBadge';
import Icon from './icon';
import Touchable from './touchable';

export default function IconButton({
  icon,
  label,
  color = 'strong',
  size = 24,
  count,
  style,
  ...props
}) {
  return (
    <Touchable
      label={count ? `${label} (${count})` : label}
      style={[styles.button, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={color} />
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touchSize,
    height: touchSize,
    borderRadius: touchSize / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 1, right: -1 },
});
