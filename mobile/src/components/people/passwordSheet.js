import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH, passwordChangeSchema } from '#rules/account.js';
import { changePassword } from '../../store/account';
import FormInput from '../layout/formInput';
import FormSheet from '../layout/formSheet';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';

export default function PasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordChangeSchema, { password: '', newPassword: '' });
  return (
    <FormSheet
      title={t('settings.changePassword')}
      form={form}
      guarded={[]}
      button={{ title: t('common.save') }}
      onSave={changePassword}
      done={t('settings.passwordChanged')}
      onClose={onClose}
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
    </FormSheet>
  );
}
