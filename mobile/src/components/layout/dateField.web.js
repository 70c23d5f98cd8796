import { unstable_createElement as createElement, StyleSheet } from 'react-native';
import { colors, type } from '../../theme';
import Field, { inputBox } from './field';

export default function DateField({
  label,
  hint,
  error,
  grow,
  value,
  onChange,
  disabled,
  mode = 'date',
  min,
  max,
  ref,
}) {
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      {createElement('input', {
        ref,
        type: mode,
        'aria-label': label,
        'aria-invalid': Boolean(error),
        value: value ?? '',
        onChange: (event) => onChange(event.target.value),
        disabled,
        min,
        max,
        style: [inputBox(error), styles.input, disabled && styles.disabled],
      })}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    boxSizing: 'border-box',
    width: '100%',
    borderStyle: 'solid',
    fontFamily: 'System',
    fontSize: type.body.fontSize,
    color: colors.strong,
  },
  disabled: { opacity: 0.5 },
});
