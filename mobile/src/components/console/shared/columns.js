import { StyleSheet } from 'react-native';
import Row from '../../layout/row';
import Stack from '../../layout/stack';

/** Each child is a column: side by side when they fit, and otherwise one above another. */
export default function Columns({ children }) {
  return (
    <Row wrap gap="lg" align="stretch">
      {children.map((column, index) => (
        <Stack key={index} gap="lg" style={styles.column}>
          {column}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
