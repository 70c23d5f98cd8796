import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../layout/card';
import Stack from '../layout/stack';
import Text from '../layout/text';
import MemberDetails from '../people/memberDetails';
import PhotoCarousel from '../people/photoCarousel';

export default function Preview({ profile }) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="body" center>
        {t('wizard.previewText')}
      </Text>
      <Card padding="none" gap="none" style={styles.card}>
        <PhotoCarousel afterList member={profile} />
        <Stack padding="lg">
          <MemberDetails member={profile} />
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
