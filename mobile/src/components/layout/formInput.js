import { useController } from 'react-hook-form';
import { describeFieldError } from '../../services/wording';
import TextField from './textField';

/** Binds any control that takes `value`, `onChange` and `error` to a field of a useSchemaForm. */
export default function FormInput({ form, name, as: Control = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const message = fieldState.error?.message ?? fieldState.error?.root?.message;
  return (
    <Control
      value={field.value}
      onChange={field.onChange}
      error={fieldState.invalid ? describeFieldError(message ?? 'invalid') : undefined}
      {...props}
    />
  );
}
