import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

/** A scrolling column of cards, no wider than is easy to read. */
export default function Pane(scroll) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scroll}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 960,
    gap: space.lg,
    padding: space.lg,
  },
});
