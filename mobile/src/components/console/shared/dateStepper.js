import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shiftDate } from '#rules/time.js';
import { formatAs, formatDay } from '../../../services/format';
import { i18n } from '../../../services/language';
import { space } from '../../../theme';
import Button from '../../layout/button';
import IconButton from '../../layout/iconButton';
import Row from '../../layout/row';

export const nameOfDay = (date, today) =>
  date === today
    ? i18n.t('dayBoard.today', { date: formatAs(date, 'shortDate') })
    : formatDay(date);

/** `onPick` opens a DateSheet. The screen holds that, since its toolbar moves when a tablet is turned. */
export default function DateStepper({ value, today, onChange, onPick }) {
  const { t } = useTranslation();
  const name = nameOfDay(value, today);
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
        title={name}
        label={`${t('matchmaking.date')}: ${name}`}
        onPress={onPick}
      />
      {step(1, 'chevron-forward', 'dayBoard.nextDay')}
    </Row>
  );
}

// The arrows bring their own margins.
const styles = StyleSheet.create({ stepper: { marginHorizontal: -space.sm } });
