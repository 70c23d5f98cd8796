import { StyleSheet } from 'react-native';
import { space } from '../../../../theme';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';

/** `facts` are [label, value] pairs; those with no value are left out. */
export default function Particulars({ facts }) {
  return (
    <Row wrap gap="md" align="flex-start" style={styles.facts}>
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

const styles = StyleSheet.create({
  facts: { columnGap: space.xl },
  fact: { minWidth: 128, maxWidth: '100%' },
});
