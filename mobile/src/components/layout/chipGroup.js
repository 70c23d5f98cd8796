import Chip from './chip';
import Row from './row';

/** `choices` are { value, label }. With `multiple`, `value` is an array. */
export default function ChipGroup({ label, choices, value, onChange, multiple, disabled }) {
  const isChosen = (choice) => (multiple ? value.includes(choice) : value === choice);
  const toggled = (choice) =>
    isChosen(choice) ? value.filter((other) => other !== choice) : [...value, choice];
  return (
    <Row wrap role={multiple ? 'group' : 'radiogroup'} aria-label={label}>
      {choices.map((choice) => (
        <Chip
          key={choice.value}
          label={choice.label}
          role={multiple ? 'checkbox' : 'radio'}
          selected={isChosen(choice.value)}
          disabled={disabled || choice.disabled}
          onPress={() => onChange(multiple ? toggled(choice.value) : choice.value)}
        />
      ))}
    </Row>
  );
}
