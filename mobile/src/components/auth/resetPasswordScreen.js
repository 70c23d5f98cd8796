import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH, passwordResetSchema } from '#rules/account.js';
import { session } from '../../services/backend';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import SubmitButton from '../layout/submitButton';
import AuthScreen from './authScreen';
import CentrePhones from './centrePhones';
import LoginInput from './loginInput';

export default function ResetPasswordScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(passwordResetSchema, { login: '', code: '', password: '' });
  return (
    <AuthScreen heading={t('auth.reset')} text={t('auth.resetText')}>
      <LoginInput form={form} />
      <FormInput
        form={form}
        name="code"
        label={t('auth.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
      />
      <FormInput
        form={form}
        name="password"
        label={t('auth.newPassword')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        secret
        autoComplete="new-password"
      />
      <SubmitButton
        form={form}
        title={t('auth.resetAndSignIn')}
        onSave={(values) => session.enter('/auth/reset', values)}
      />
      <CentrePhones />
    </AuthScreen>
  );
}
