import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Button from './button';
import Notice from './notice';
import Stack from './stack';
import Text from './text';

/** Saves a useSchemaForm, with the reason above it when that fails. */
export default function SubmitButton({ form, onSave, ...button }) {
  const { t } = useTranslation();
  const { errors, isSubmitting } = useFormState({ control: form.control });
  const { root, ...fieldErrors } = errors;
  return (
    <Stack gap="sm">
      {root && <Notice tone="danger" text={root.message} />}
      {Object.keys(fieldErrors).length > 0 && (
        <Text variant="small" color="danger" center>
          {t('common.checkFields')}
        </Text>
      )}
      <Button loading={isSubmitting} onPress={form.submit(onSave)} {...button} />
    </Stack>
  );
}
