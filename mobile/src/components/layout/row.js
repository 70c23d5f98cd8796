import { StyleSheet } from 'react-native';
import Stack from './stack';

/** Children side by side. */
export default function Row({ gap = 'sm', align = 'center', wrap, spread, style, ...props }) {
  return (
    <Stack
      gap={gap}
      align={align}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
