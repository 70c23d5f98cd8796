import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import Card from '../../layout/card';
import Text from '../../layout/text';
import { describeTraits } from '../../people/criteriaWords';
import Portrait from '../../people/portrait';
import ViewProfileButton from '../../people/viewProfileButton';

/** Heads a request, so that it can be answered without opening the profile, which counts as a visit. */
export default function StrangerCard({ member }) {
  return (
    <Card align="center" gap="sm" style={styles.card}>
      <Portrait member={member} size={112} />
      <Text variant="small" color="primaryStrong" bold center>
        {describeTraits(member, ['height', 'education', 'zodiac'])}
      </Text>
      {Boolean(member.bio) && (
        <Text variant="small" color="body" center numberOfLines={4} style={styles.bio}>
          {member.bio}
        </Text>
      )}
      <ViewProfileButton member={member} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.xl, marginBottom: space.xs },
  bio: { alignSelf: 'stretch' },
});
