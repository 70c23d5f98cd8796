import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from './button';
import Row from './row';

export const LEGAL_PAGES = ['terms', 'rules', 'privacy'];

export default function LegalLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row wrap gap="none" style={styles.links}>
      {LEGAL_PAGES.map((page) => (
        <Button
          key={page}
          compact
          role="link"
          variant="quiet"
          title={t(`legal.tab.${page}`)}
          label={t(`legal.${page}.title`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center' },
});
