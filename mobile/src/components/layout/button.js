import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, space, touchSize } from '../../theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const VARIANTS = {
  primary: { ground: 'primary', ink: 'inverse' },
  secondary: { ground: 'tint', ink: 'primaryStrong' },
  quiet: { ink: 'primaryStrong' },
  danger: { ground: 'danger', ink: 'inverse' },
  quietDanger: { ink: 'danger' },
};

/** `grow` shares a row equally. `fill` takes what is left of a wrapping row, or a line of its own. */
export default function Button({
  title,
  variant = 'primary',
  icon,
  compact,
  grow,
  fill,
  loading,
  disabled,
  style,
  ...props
}) {
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        compact && styles.compact,
        grow && styles.grow,
        fill && styles.fill,
        { backgroundColor: colors[ground] },
        style,
      ]}
      {...props}
    >
      {loading ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'small' : 'body'} color={ink} bold center>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: touchSize, paddingHorizontal: space.md },
  grow: { flex: 1 },
  fill: { flexGrow: 1, maxWidth: '100%' },
});
