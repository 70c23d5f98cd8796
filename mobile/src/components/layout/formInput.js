import { useController } from 'react-hook-form';
import { describeFieldError } from '../../services/wording';
import TextField from './textField';

/**
 * Binds any control that takes `value`, `onChange` and `error` to a field of a useSchemaForm. If it
 * takes `ref` too, a refused form brings it into view.
 */
export default function FormInput({ form, name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange } = field;
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.invalid ? describeFieldError(message ?? 'invalid') : undefined}
      {...props}
    />
  );
}
