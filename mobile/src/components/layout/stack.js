import { View } from 'react-native';
import { space } from '../../theme';

/** Children one above another. `gap` and `padding` are keys of the theme's `space`. */
export default function Stack({ gap = 'md', padding, grow, align, style, ...props }) {
  return (
    <View
      style={[
        { gap: space[gap], padding: space[padding], alignItems: align },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
