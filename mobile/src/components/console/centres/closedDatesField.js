import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { plainDate } from '#rules/fields.js';
import { taiwanDate } from '#rules/time.js';
import { now } from '../../../services/backend';
import { formatDay } from '../../../services/format';
import Button from '../../layout/button';
import DateField from '../../layout/dateField';
import Field from '../../layout/field';
import Row from '../../layout/row';
import Sheet from '../../layout/sheet';

export default function ClosedDatesField({ value, onChange, ...field }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(null);
  const today = taiwanDate(now());
  const date = plainDate.safeParse(typed).data ?? '';

  function add() {
    onChange([...new Set([...value, date])].sort());
    setTyped(null);
  }

  return (
    <Field {...field}>
      <Row wrap>
        {value.map((closed) => (
          <Button
            key={closed}
            compact
            variant="secondary"
            icon="close"
            title={formatDay(closed)}
            label={t('centreForm.reopen', { day: formatDay(closed) })}
            onPress={() => onChange(value.filter((other) => other !== closed))}
          />
        ))}
        <Button
          compact
          variant="quiet"
          icon="add"
          title={t('centreForm.addDate')}
          onPress={() => setTyped('')}
        />
      </Row>
      {typed !== null && (
        <Sheet
          title={t('centreForm.addDate')}
          onClose={() => setTyped(null)}
          footer={<Button title={t('common.done')} disabled={date < today} onPress={add} />}
        >
          <DateField
            label={t('centreForm.date')}
            hint={t('centreForm.dateHint')}
            min={today}
            startAt={today}
            value={typed}
            onChange={setTyped}
          />
        </Sheet>
      )}
    </Field>
  );
}
