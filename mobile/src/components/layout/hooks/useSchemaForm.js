import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { describeFailure } from '../../../services/wording';

/**
 * A form checked by one of the schemas in rules/. `submit(save)` gives a press handler; when `save`
 * rejects, the server's refusal appears beside its field, or else above the SubmitButton.
 */
export function useSchemaForm(schema, defaultValues) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });

  function showFailure(failure) {
    const fields = Object.entries(failure.fields ?? {}).filter(
      ([name]) => name.split('.')[0] in form.getValues(),
    );
    fields.forEach(([name, message], index) =>
      form.setError(name, { message }, { shouldFocus: index === 0 }),
    );
    if (fields.length === 0) form.setError('root', { message: describeFailure(failure) });
  }

  const submit = (save) => () =>
    form.handleSubmit((values) => Promise.resolve(save(values)).catch(showFailure))();
  const setFields = (fields) =>
    Object.entries(fields).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted }),
    );
  // The same object every render, as useForm's is.
  return Object.assign(form, { submit, setFields, showFailure });
}
