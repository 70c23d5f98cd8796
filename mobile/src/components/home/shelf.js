import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../theme';

/** A row that scrolls sideways, out to the screen's edges. */
export default function Shelf({ children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.shelf}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  shelf: { marginHorizontal: -space.lg },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
