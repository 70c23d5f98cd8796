import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, space } from '../../theme';
import Button from '../layout/button';
import Card from '../layout/card';
import MemberDetails from '../people/memberDetails';
import MemberRow from '../people/memberRow';
import PhotoCarousel from '../people/photoCarousel';

/** The whole profile while there is an answer to give, and afterwards a row that opens it. */
export default function PartnerCard({ introduction: { partner, step } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!partner) return null;
  if (step !== 'answer')
    return (
      <Card padding="none" style={styles.row}>
        <MemberRow flush chevron member={partner} />
      </Card>
    );
  return (
    <Card>
      <PhotoCarousel member={partner} style={styles.photos} />
      <MemberDetails member={partner} />
      <Button
        compact
        variant="secondary"
        title={t('chat.viewProfile')}
        onPress={() => navigation.navigate('Member', { id: partner.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { borderRadius: radii.control, overflow: 'hidden' },
  row: { paddingHorizontal: space.lg },
});
