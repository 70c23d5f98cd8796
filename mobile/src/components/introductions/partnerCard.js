import { StyleSheet } from 'react-native';
import { radii, space } from '../../theme';
import Card from '../layout/card';
import MemberDetails from '../people/memberDetails';
import MemberRow from '../people/memberRow';
import PhotoCarousel from '../people/photoCarousel';
import ViewProfileButton from '../people/viewProfileButton';

/** The whole profile while there is an answer to give, and afterwards a row that opens it. */
export default function PartnerCard({ introduction: { partner, step } }) {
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
      <ViewProfileButton member={partner} />
    </Card>
  );
}

const styles = StyleSheet.create({
  photos: { borderRadius: radii.control, overflow: 'hidden' },
  row: { paddingHorizontal: space.lg },
});
