import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../theme';
import { useIsWide } from '../../layout/hooks/useIsWide';
import Row from '../../layout/row';
import Screen from '../../layout/screen';

/** A Screen whose `tools` sit beside the title when there is room, and otherwise beneath it. */
export default function ToolbarScreen({ tools, actions, pinned, ...screen }) {
  const isWide = useIsWide();
  return (
    <Screen
      actions={
        <Row gap={isWide ? 'sm' : 'none'} style={isWide && styles.beside}>
          {isWide && tools}
          {actions}
        </Row>
      }
      pinned={
        <View style={styles.pinned}>
          {!isWide && tools && (
            <Row wrap gap="xs" style={styles.beneath}>
              {tools}
            </Row>
          )}
          {pinned}
        </View>
      }
      {...screen}
    />
  );
}

const styles = StyleSheet.create({
  beside: { paddingRight: space.md },
  beneath: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.sm },
  pinned: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
});
