import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { WEEK } from '#rules/time.js';
import CheckRow from '../../layout/checkRow';
import DateField from '../../layout/dateField';
import Field from '../../layout/field';
import Row from '../../layout/row';
import Stack from '../../layout/stack';

const USUAL_HOURS = { open: '14:00', close: '21:00' };

export default function HoursField({ value, onChange, ...field }) {
  const { t } = useTranslation();
  const hoursOn = (weekday) => value.find((day) => day.weekday === weekday);
  const change = (changed, hours) =>
    onChange(
      WEEK.map((weekday) => (weekday === changed ? hours : hoursOn(weekday))).filter(Boolean),
    );

  return (
    <Field {...field}>
      {WEEK.map((weekday) => {
        const hours = hoursOn(weekday);
        const day = t(`weekday.${weekday}`);
        return (
          <Row key={weekday} wrap align="flex-end">
            <Stack style={styles.day}>
              <CheckRow
                label={day}
                value={hours}
                onChange={(isOpen) => change(weekday, isOpen && { ...USUAL_HOURS, weekday })}
              />
            </Stack>
            {hours && (
              <Row wrap style={styles.times}>
                {['open', 'close'].map((end) => (
                  <Stack key={end} style={styles.time}>
                    <DateField
                      mode="time"
                      label={t(`centreForm.${end}`, { day })}
                      value={hours[end]}
                      onChange={(time) => change(weekday, { ...hours, [end]: time })}
                    />
                  </Stack>
                ))}
              </Row>
            )}
          </Row>
        );
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 90 },
  times: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  time: { flexGrow: 1 },
});
