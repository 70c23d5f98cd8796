import { StyleSheet, View } from 'react-native';
import { colors, space, touchSize } from '../../theme';
import CountBadge from './countBadge';
import Text from './text';
import Touchable from './touchable';

/** Tabs within a screen. `choices` are { value, label, count? }. */
export default function Segmented({ choices, value, onChange }) {
  return (
    <View role="tablist" style={styles.bar}>
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Touchable
            key={choice.value}
            role="tab"
            aria-selected={selected}
            style={[styles.tab, selected && styles.selected]}
            onPress={() => onChange(choice.value)}
          >
            <Text variant="small" color={selected ? 'primaryStrong' : 'muted'} bold center>
              {choice.label}
            </Text>
            <CountBadge count={choice.count} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: touchSize + 2,
    paddingHorizontal: space.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.card,
  },
  selected: { borderBottomColor: colors.primary },
});
