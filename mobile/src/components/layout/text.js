import { useContext } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import { colors, monoFont, type } from '../../theme';
import { TextScaleLimit } from './tightText';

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
      maxFontSizeMultiplier={useContext(TextScaleLimit)}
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
  // Without minWidth, a browser lets one long word push its neighbours out of a row.
  text: { flexShrink: 1, minWidth: 0 },
  bold: { fontWeight: '600' },
  mono: { fontFamily: monoFont },
  center: { textAlign: 'center' },
});
