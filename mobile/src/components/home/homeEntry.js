import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';
import ListRow from '../layout/listRow';
import Stack from '../layout/stack';

/** A tinted row that leads to the member's next step. Takes ListRow's props. */
export default function HomeEntry(row) {
  return (
    <Stack style={styles.entry}>
      <ListRow flush chevron selected {...row} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  entry: { paddingHorizontal: space.lg, borderRadius: radii.card, backgroundColor: colors.tint },
});
