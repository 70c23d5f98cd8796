import { useState } from 'react';
import { TAIWAN_ZONE, taiwanDate, taiwanTime } from '#rules/time.js';
import DateField from '../../layout/dateField';
import Field from '../../layout/field';
import Row from '../../layout/row';

/** A date and a time in Taiwan. The value is an ISO string once both are given, and blank until then. */
export default function InstantField({ labels, value, onChange, error }) {
  const [parts, setParts] = useState(() => ({
    date: value && taiwanDate(value),
    time: value && taiwanTime(value),
  }));

  function change(mode, part) {
    const { date, time } = { ...parts, [mode]: part };
    setParts({ date, time });
    onChange(date && time ? `${date}T${time}:00${TAIWAN_ZONE}` : '');
  }

  return (
    <Field error={error}>
      <Row>
        {['date', 'time'].map((mode) => (
          <DateField
            key={mode}
            grow
            mode={mode}
            label={labels[mode]}
            value={parts[mode]}
            onChange={(part) => change(mode, part)}
          />
        ))}
      </Row>
    </Field>
  );
}
