import { useTranslation } from 'react-i18next';
import { formatDay, formatTime } from '../../services/format';
import ChipGroup from '../layout/chipGroup';
import Field from '../layout/field';
import Notice from '../layout/notice';

export default function SlotChoice({ centreId, date, day: { closed, items }, value, onChange }) {
  const { t } = useTranslation();
  const words = { day: formatDay(date), centre: t(`centre.${centreId}`) };
  if (items.length === 0)
    return (
      <Notice tone="waiting" text={t(closed ? 'centres.closedOn' : 'centres.noSlots', words)} />
    );
  const label = t('centres.timesOn', words);
  const choices = items.map(({ slotStart }) => ({
    value: slotStart,
    label: formatTime(slotStart),
  }));
  return (
    <Field label={label} hint={t('centres.bring')}>
      <ChipGroup {...{ label, choices, value, onChange }} />
    </Field>
  );
}
