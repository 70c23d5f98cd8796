import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { signInSchema } from '#rules/account.js';
import { session } from '../../services/backend';
import { colors } from '../../theme';
import Button from '../layout/button';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Row from '../layout/row';
import Stack from '../layout/stack';
import LegalLinks from '../layout/legalLinks';
import SubmitButton from '../layout/submitButton';
import Text from '../layout/text';
import AuthScreen from './authScreen';
import LoginInput from './loginInput';

const signIn = (values) => session.enter('/auth/login', values);

export default function SignInScreen({ navigation }) {
  const { t } = useTranslation();
  const form = useSchemaForm(signInSchema, { login: '', password: '' });
  return (
    <AuthScreen branded heading={t('auth.welcome')} text={t('auth.tagline')}>
      <LoginInput form={form} />
      <FormInput
        form={form}
        name="password"
        label={t('auth.password')}
        secret
        autoComplete="current-password"
        onSubmitEditing={form.submit(signIn)}
      />
      <Stack gap="xs">
        <SubmitButton form={form} title={t('auth.signIn')} onSave={signIn} />
        <Button
          compact
          variant="quiet"
          title={t('auth.forgot')}
          onPress={() => navigation.navigate('ResetPassword')}
        />
        <Row wrap gap="none" style={styles.belowDivider}>
          <Text variant="small" color="muted">
            {t('auth.noAccount')}
          </Text>
          <Button
            variant="quiet"
            title={t('auth.signUp')}
            onPress={() => navigation.navigate('SignUp')}
          />
        </Row>
      </Stack>
      <LegalLinks />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  belowDivider: { justifyContent: 'center', borderTopWidth: 1, borderTopColor: colors.border },
});
