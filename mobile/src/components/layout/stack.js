import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

// Not inline: in a browser, an inline `gap` would beat a caller's `rowGap`, unlike on a phone.
const stylesOf = (property) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(space).map(([key, size]) => [key, { [property]: size }])),
  );
const gaps = stylesOf('gap');
const paddings = stylesOf('padding');

/** Children one above another. `gap` and `padding` are keys of the theme's `space`. */
export default function Stack({ gap = 'md', padding, grow, align, style, ...props }) {
  return (
    <View
      style={[gaps[gap], paddings[padding], { alignItems: align }, grow && { flex: 1 }, style]}
      {...props}
    />
  );
}
