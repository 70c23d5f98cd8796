import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, monoFont, type } from '../../theme';

const HEADINGS = ['title', 'heading', 'subheading'];

/** `variant` is a key of the theme's `type`, and `color` one of its `colors`. */
export default function Text({
  variant = 'body',
  color = 'strong',
  bold,
  mono,
  center,
  style,
  ...props
}) {
  return (
    <NativeText
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      style={[
        styles.text,
        type[variant],
        { color: colors[color] },
        bold && styles.bold,
        mono && styles.mono,
        center && styles.center,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  bold: { fontWeight: '600' },
  mono: { fontFamily: monoFont },
  center: { textAlign: 'center' },
});
