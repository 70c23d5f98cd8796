import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH, passwordChangeSchema } from '#rules/account.js';
import { toast } from '../../services/dialogs';
import { changePassword } from '../../store/account';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Sheet from '../layout/sheet';
import SubmitButton from '../layout/submitButton';

export default function PasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { password: '', newPassword: '' });

  async function save(values) {
    await changePassword(values);
    onClose();
    toast(t('settings.passwordChanged'));
  }

  return (
    <Sheet
      title={t('settings.changePassword')}
      onClose={onClose}
      footer={<SubmitButton form={form} title={t('common.save')} onSave={save} />}
    >
      <FormInput
        form={form}
        name="password"
        label={t('settings.currentPassword')}
        secret
        autoComplete="current-password"
      />
      <FormInput
        form={form}
        name="newPassword"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        secret
        autoComplete="new-password"
      />
    </Sheet>
  );
}
