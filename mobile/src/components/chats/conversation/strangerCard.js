import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../../theme';
import Button from '../../layout/button';
import Card from '../../layout/card';
import Text from '../../layout/text';
import { describeTraits } from '../../people/criteriaWords';
import Portrait from '../../people/portrait';

/** Heads a request, so that it can be answered without opening the profile, which counts as a visit. */
export default function StrangerCard({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      <Button
        compact
        variant="secondary"
        title={t('chat.viewProfile')}
        onPress={() => navigation.navigate('Member', { id: member.id })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, marginTop: space.xl, marginBottom: space.xs },
  bio: { alignSelf: 'stretch' },
});
