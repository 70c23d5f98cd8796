import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { QUEUE_COUNT_CAP, QUEUE_TASKS } from '#rules/matchRequest.js';
import { colors, radii, space, tones, touchSize } from '../../../../theme';
import { useIsWide } from '../../../layout/hooks/useIsWide';
import Text from '../../../layout/text';
import Touchable from '../../../layout/touchable';
import { TASK_TONES } from './tasks';

/** How much of each kind of work there is. Pressing one shows only that; pressing it again, all. */
export default function TaskTiles({ counts, value, onChange }) {
  const { t } = useTranslation();
  // A mouse cannot drag the row sideways, so at a desk it wraps.
  const isWide = useIsWide();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={[styles.row, isWide && styles.wrapped]}
    >
      {QUEUE_TASKS.map((task) => {
        const count = counts?.[task];
        const shown = count >= QUEUE_COUNT_CAP ? `${count}+` : (count ?? '–');
        const label = t(`matchmaking.task.${task}`);
        const { text, tint } = tones[count ? TASK_TONES[task] : 'neutral'];
        const isChosen = task === value;
        const color = isChosen ? colors.inverse : text;
        return (
          <Touchable
            key={task}
            role="checkbox"
            label={`${label}: ${shown}`}
            aria-checked={isChosen}
            style={[styles.tile, { backgroundColor: isChosen ? text : tint }]}
            onPress={() => onChange(isChosen ? undefined : task)}
          >
            <Text mono style={[styles.count, { color }]}>
              {shown}
            </Text>
            <Text variant="caption" bold={count > 0} style={{ color }}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, gap: 6, paddingHorizontal: space.lg, paddingBottom: space.sm },
  wrapped: { width: '100%', flexWrap: 'wrap' },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: touchSize,
    paddingHorizontal: space.sm,
    borderRadius: radii.control,
  },
  count: { fontSize: 18 },
});
