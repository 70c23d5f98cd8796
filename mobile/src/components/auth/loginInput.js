import { useTranslation } from 'react-i18next';
import FormInput from '../layout/formInput';

export default function LoginInput({ form }) {
  const { t } = useTranslation();
  return (
    <FormInput
      form={form}
      name="login"
      label={t('auth.login')}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
