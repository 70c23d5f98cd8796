import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { plainDate } from '#rules/fields.js';
import { shiftDate } from '#rules/time.js';
import { formatAs, formatDay } from '../../../services/format';
import { space } from '../../../theme';
import Button from '../../layout/button';
import ChipGroup from '../../layout/chipGroup';
import DateField from '../../layout/dateField';
import IconButton from '../../layout/iconButton';
import Row from '../../layout/row';
import Sheet from '../../layout/sheet';

const DAYS_OFFERED = 14;

export default function DateStepper({ value, today, onChange }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const typedDate = plainDate.safeParse(typed).data;
  const nameOfDay = (date) =>
    date === today ? t('dayBoard.today', { date: formatAs(date, 'shortDate') }) : formatDay(date);
  const coming = Array.from({ length: DAYS_OFFERED }, (_, days) => shiftDate(today, days));

  function choose(date) {
    setTyped(null);
    onChange(date);
  }

  const step = (days, icon, label) => (
    <IconButton
      icon={icon}
      size={20}
      color="primary"
      label={t(label)}
      onPress={() => onChange(shiftDate(value, days))}
    />
  );

  return (
    <Row gap="none" style={styles.stepper}>
      {step(-1, 'chevron-back', 'dayBoard.previousDay')}
      <Button
        compact
        variant="secondary"
        title={nameOfDay(value)}
        label={`${t('matchmaking.date')}: ${nameOfDay(value)}`}
        onPress={() => setTyped(value)}
      />
      {step(1, 'chevron-forward', 'dayBoard.nextDay')}
      {typed !== null && (
        <Sheet
          title={t('matchmaking.date')}
          onClose={() => setTyped(null)}
          footer={
            <Button
              title={t('common.done')}
              disabled={!typedDate}
              onPress={() => choose(typedDate)}
            />
          }
        >
          <ChipGroup
            label={t('matchmaking.date')}
            choices={coming.map((date) => ({ value: date, label: nameOfDay(date) }))}
            value={value}
            onChange={choose}
          />
          <DateField label={t('dayBoard.anotherDate')} value={typed} onChange={setTyped} />
        </Sheet>
      )}
    </Row>
  );
}

// The arrows bring their own margins.
const styles = StyleSheet.create({ stepper: { marginHorizontal: -space.sm } });
