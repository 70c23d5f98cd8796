import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../theme';
import { useReveal } from './hooks/useReveal';
import Row from './row';
import Stack from './stack';
import Text from './text';
import TightText from './tightText';

/** A label above any control, and its hint or error below. */
export default function Field({ label, hint, error, corner, grow, ref, children }) {
  return (
    <Stack ref={useReveal(ref)} grow={grow} style={styles.field}>
      {Boolean(label) && (
        <Row spread>
          <Text variant="small" color="body" bold>
            {label}
          </Text>
          <View>
            <TightText>{corner}</TightText>
          </View>
        </Row>
      )}
      {children}
      {Boolean(error) && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint && !error) && (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}

export const inputBox = (error) => [styles.box, Boolean(error) && styles.wrong];

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  wrong: { borderColor: colors.danger },
});
