import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';
import Row from '../../layout/row';
import Text from '../../layout/text';
import FollowButton from '../../people/followButton';

/** Under the header of an accepted chat: the way to become friends. */
export default function FollowStrip({ view: { member, conversation } }) {
  const { t } = useTranslation();
  if (!member || !conversation) return null;
  const { request, following, followsMe, lastSeq } = conversation;
  if (request || following || lastSeq === 0) return null;
  return (
    <Row spread style={styles.strip}>
      <Text variant="small" color="body" numberOfLines={2}>
        {t(followsMe ? 'chat.followBackHint' : 'chat.followHint')}
      </Text>
      <FollowButton compact variant="quiet" member={{ ...member, following, followsMe }} />
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
