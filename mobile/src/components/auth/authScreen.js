import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import LanguageSwitch from '../layout/languageSwitch';
import Logo from '../layout/logo';
import Screen from '../layout/screen';
import Stack from '../layout/stack';
import Text from '../layout/text';

export default function AuthScreen({ branded, heading, text, children }) {
  const { t } = useTranslation();
  return (
    <Screen scroll ground="card" actions={<LanguageSwitch />} pinned={<></>}>
      <Stack gap="lg" style={styles.body}>
        <Stack gap="sm" align="center" style={styles.welcome}>
          {branded && (
            <>
              <Logo size={56} />
              <Text variant="small" color="primaryStrong" mono>
                {t('common.wordmark')}
              </Text>
            </>
          )}
          <Text variant="title" center>
            {heading}
          </Text>
          <Text color="muted" center>
            {text}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: space.sm },
  welcome: { marginBottom: space.xs },
});
