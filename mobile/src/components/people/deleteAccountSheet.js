import { useTranslation } from 'react-i18next';
import { passwordCheckSchema } from '#rules/account.js';
import { toast } from '../../services/dialogs';
import { deleteAccount } from '../../store/account';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Sheet from '../layout/sheet';
import SubmitButton from '../layout/submitButton';
import Text from '../layout/text';

export default function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordCheckSchema, { password: '' });
  const remove = (values) => deleteAccount(values).then(() => toast(t('settings.deleted')));
  return (
    <Sheet
      title={t('settings.deleteAccount')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          title={t('settings.deleteForGood')}
          onSave={remove}
        />
      }
    >
      <Text color="body">{t('settings.deleteText')}</Text>
      <FormInput
        form={form}
        name="password"
        label={t('auth.password')}
        secret
        autoComplete="current-password"
      />
    </Sheet>
  );
}
