import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { PASSWORD_LENGTH, signUpSchema } from '#rules/account.js';
import { session } from '../../services/backend';
import CheckRow from '../layout/checkRow';
import Field from '../layout/field';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import LegalLinks from '../layout/legalLinks';
import SubmitButton from '../layout/submitButton';
import AuthScreen from './authScreen';
import LoginInput from './loginInput';

const Consent = ({ error, ...check }) => (
  <Field error={error}>
    <CheckRow {...check} />
  </Field>
);

export default function SignUpScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(signUpSchema, { login: '', password: '', acceptTerms: false });
  const wasUnanswered = useRef(false);

  async function signUp({ login, password, acceptTerms }) {
    try {
      await session.enter('/auth/register', { login, password, acceptTerms });
    } catch (failure) {
      wasUnanswered.current ||= failure.status === 0;
      if (!wasUnanswered.current || failure.fields?.login !== 'loginTaken') throw failure;
      // The try whose answer was lost may have made the account.
      await session.enter('/auth/login', { login, password }).catch(() => Promise.reject(failure));
    }
  }

  return (
    <AuthScreen heading={t('auth.signUp')} text={t('auth.signUpText')}>
      <LoginInput form={form} />
      <FormInput
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', PASSWORD_LENGTH)}
        secret
        autoComplete="new-password"
      />
      <FormInput form={form} name="acceptTerms" as={Consent} label={t('auth.consent')} />
      <SubmitButton form={form} title={t('auth.createAccount')} onSave={signUp} />
      <LegalLinks />
    </AuthScreen>
  );
}
