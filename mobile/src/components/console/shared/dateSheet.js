import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { plainDate } from '#rules/fields.js';
import { shiftDate } from '#rules/time.js';
import Button from '../../layout/button';
import ChipGroup from '../../layout/chipGroup';
import DateField from '../../layout/dateField';
import Sheet from '../../layout/sheet';
import { nameOfDay } from './dateStepper';

const DAYS_OFFERED = 14;

export default function DateSheet({ value, today, onChange, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(value);
  const typedDate = plainDate.safeParse(typed).data;
  const coming = Array.from({ length: DAYS_OFFERED }, (_, days) => shiftDate(today, days));

  function choose(date) {
    onClose();
    onChange(date);
  }

  return (
    <Sheet
      title={t('matchmaking.date')}
      onClose={onClose}
      footer={
        <Button title={t('common.done')} disabled={!typedDate} onPress={() => choose(typedDate)} />
      }
    >
      <ChipGroup
        label={t('matchmaking.date')}
        choices={coming.map((date) => ({ value: date, label: nameOfDay(date, today) }))}
        value={value}
        onChange={choose}
      />
      <DateField label={t('dayBoard.anotherDate')} value={typed} onChange={setTyped} />
    </Sheet>
  );
}
