import { StyleSheet } from 'react-native';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';

/** `facts` are [label, value] pairs; those with no value are left out. */
export default function Facts({ facts }) {
  return (
    <Row wrap gap="md" align="flex-start">
      {facts
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <Stack key={label} gap="none" style={styles.fact}>
            <Text variant="caption" color="muted">
              {label}
            </Text>
            <Text selectable>{value}</Text>
          </Stack>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fact: { minWidth: 140, maxWidth: '100%' } });
