import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MEETING_MINUTES } from '#rules/introduction.js';
import { openCells } from '#rules/introductionSlots.js';
import { cellOf, CELLS, PERIODS } from '#rules/matchRequest.js';
import { WEEK } from '#rules/time.js';
import { colors, radii, touchSize } from '../../theme';
import Field from '../layout/field';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import Touchable from '../layout/touchable';

function Cell({ label, isChosen, isClosed, onPress }) {
  const { t } = useTranslation();
  const look = [
    styles.cell,
    onPress && styles.touch,
    isClosed && styles.closed,
    isChosen && styles.chosen,
  ];
  const mark = isChosen ? (
    <Icon name="checkmark" size={18} color="inverse" />
  ) : (
    isClosed && (
      <Text variant="caption" color="muted">
        {t('availability.closed')}
      </Text>
    )
  );
  if (!onPress) {
    return (
      <View style={look} {...(isChosen && { accessible: true, role: 'img', 'aria-label': label })}>
        {mark}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChosen}
      disabled={isClosed && !isChosen}
      style={look}
      onPress={onPress}
    >
      {mark}
    </Touchable>
  );
}

/** When someone is usually free. Read-only without `onChange`; `centre` rules out its closed times. */
export default function AvailabilityGrid({ value, onChange, centre, ...field }) {
  const { t } = useTranslation();
  const open = centre ? openCells(centre, MEETING_MINUTES.usual) : new Set(CELLS);
  const matters = (cell) => value.includes(cell) || (Boolean(onChange) && open.has(cell));
  const periods = PERIODS.filter((period) => WEEK.some((day) => matters(cellOf(day, period))));
  const toggle = (cell) =>
    onChange(value.includes(cell) ? value.filter((other) => other !== cell) : [...value, cell]);

  if (!onChange && value.length === 0) {
    return (
      <Field {...field}>
        <Text color="body">{t('availability.anyTime')}</Text>
      </Field>
    );
  }
  return (
    <Field {...field}>
      <TightText>
        <Stack gap="xs" role="group" aria-label={field.label}>
          <Row gap="xs" style={styles.headings}>
            {periods.map((period) => (
              <Text key={period} variant="caption" color="body" center style={styles.heading}>
                {t(`period.${period}`)}
              </Text>
            ))}
          </Row>
          {WEEK.map((day) => (
            <Row key={day} gap="xs">
              <Text variant="small" color="body" style={styles.day}>
                {t(`weekday.${day}`)}
              </Text>
              {periods.map((period) => {
                const cell = cellOf(day, period);
                return (
                  <Cell
                    key={cell}
                    label={`${t(`weekday.${day}`)} ${t(`period.${period}`)}`}
                    isChosen={value.includes(cell)}
                    isClosed={!open.has(cell)}
                    onPress={onChange && (() => toggle(cell))}
                  />
                );
              })}
            </Row>
          ))}
        </Stack>
      </TightText>
    </Field>
  );
}

const DAY_WIDTH = 48;

const styles = StyleSheet.create({
  headings: { paddingLeft: DAY_WIDTH },
  heading: { flex: 1 },
  day: { width: DAY_WIDTH, flexShrink: 0 },
  cell: {
    flex: 1,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  touch: { minHeight: touchSize },
  closed: { borderColor: colors.fill, backgroundColor: colors.fill },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
