import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { taiwanDate } from '#rules/time.js';
import { formatDay, formatDayTime, formatTime } from '../../../../services/format';
import { touchSize } from '../../../../theme';
import Chip from '../../../layout/chip';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';

export const suitsBoth = (slot) => slot.suitsMember && slot.suitsPartner;

/** Start times, a day to a row. One outside a member's usual free times carries a mark. */
export default function SlotChoices({ slots, value, onChoose }) {
  const { t } = useTranslation();
  const dates = [...new Set(slots.map(({ at }) => taiwanDate(at)))];
  return (
    <Stack gap="sm" role="radiogroup" aria-label={t('matchmaking.slots.time')}>
      {dates.map((date) => (
        <Row key={date} wrap gap="xs" align="flex-start">
          <Text variant="small" style={styles.day}>
            {formatDay(date)}
          </Text>
          <Row wrap style={styles.times}>
            {slots
              .filter(({ at }) => taiwanDate(at) === date)
              .map((slot) => (
                <Chip
                  key={slot.at}
                  role="radio"
                  label={formatTime(slot.at)}
                  aria-label={formatDayTime(slot.at)}
                  icon={suitsBoth(slot) ? undefined : 'alert-circle-outline'}
                  selected={slot.at === value}
                  onPress={() => onChoose(slot)}
                />
              ))}
          </Row>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 96, paddingTop: (touchSize - 20) / 2 },
  times: { flexShrink: 1, gap: 6 },
});
