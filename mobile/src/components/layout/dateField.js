import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { DAY } from '#rules/time.js';
import { formatDate } from '../../services/format';
import Button from './button';
import Field from './field';
import PickerBox from './pickerBox';
import Sheet from './sheet';

// The picker works in the phone's own zone, so its Date is read and written there and never converted.
const MODES = {
  date: {
    icon: 'calendar-outline',
    pattern: 'yyyy-MM-dd',
    read: (date) => parseISO(`${date}T12:00`),
    show: formatDate,
  },
  time: {
    icon: 'time-outline',
    pattern: 'HH:mm',
    read: (time) => parseISO(`2000-01-01T${time}`),
    show: (time) => time,
  },
};

/** `value` is 'YYYY-MM-DD', or 'HH:mm' in time mode. `startAt` is where an empty picker opens. */
export default function DateField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  disabled,
  mode = 'date',
  startAt,
  min = '1900-01-01',
  max,
  ref,
}) {
  const { t, i18n } = useTranslation();
  const [draft, setDraft] = useState(null);
  const { icon, pattern, read, show } = MODES[mode];
  // Android's picker stops at 1970 unless it is given a minimum.
  const bounds = mode === 'date' ? { minimumDate: read(min), maximumDate: max && read(max) } : {};

  function choose(picked) {
    setDraft(null);
    onChange(format(picked, pattern));
  }

  function open() {
    const start = value || startAt ? read(value || startAt) : new Date();
    if (Platform.OS !== 'android') return setDraft(start);
    DateTimePickerAndroid.open({
      value: start,
      mode,
      is24Hour: true,
      // Android's calendar pages by the month, and a birth date is decades away.
      startOnYearSelection: mode === 'date' && Date.now() - start > 365 * DAY,
      ...bounds,
      onValueChange: (_, picked) => choose(picked),
    });
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={error} grow={grow}>
      <PickerBox
        label={label}
        text={value && show(value)}
        icon={icon}
        error={error}
        disabled={disabled}
        onPress={open}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(null)}
          footer={<Button title={t('common.done')} onPress={() => choose(draft)} />}
        >
          <DateTimePicker
            value={draft}
            mode={mode}
            display="spinner"
            themeVariant="light"
            style={styles.wheels}
            locale={i18n.language}
            {...bounds}
            onValueChange={(_, picked) => setDraft(picked)}
          />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
