import { useState } from 'react';
import ChipGroup from './chipGroup';
import Field from './field';
import PickerBox from './pickerBox';
import Sheet from './sheet';

const CHIPS_IN_PLACE = 8;

/** Chips, or a sheet of them when one is to be chosen from many. */
export default function ChoiceField({ label, hint, error, grow, ref, onChange, ...group }) {
  const [isOpen, setOpen] = useState(false);
  const { choices, value, multiple, disabled } = group;

  function chooseAndClose(choice) {
    setOpen(false);
    onChange(choice);
  }

  return (
    <Field ref={ref} label={label} hint={hint} error={error} grow={grow}>
      {multiple || choices.length <= CHIPS_IN_PLACE ? (
        <ChipGroup label={label} onChange={onChange} {...group} />
      ) : (
        <PickerBox
          label={label}
          text={choices.find((choice) => choice.value === value)?.label}
          icon="chevron-down"
          error={error}
          disabled={disabled}
          onPress={() => setOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <ChipGroup label={label} onChange={chooseAndClose} {...group} />
        </Sheet>
      )}
    </Field>
  );
}
