import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space, touchSize } from '../../../theme';
import Icon from '../../layout/icon';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import { describeTraits } from '../../people/criteriaWords';
import FollowButton from '../../people/followButton';

function Stranger({ member }) {
  const navigation = useNavigation();
  return (
    <Touchable
      style={[styles.strip, styles.stranger]}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    >
      <Stack grow gap="none">
        <Text variant="small" bold numberOfLines={1}>
          {describeTraits(member, ['height', 'education', 'zodiac'])}
        </Text>
        {Boolean(member.bio) && (
          <Text variant="small" color="body" numberOfLines={1}>
            {member.bio}
          </Text>
        )}
      </Stack>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

/** Under the header: who a stranger is, and once their chat is accepted, the way to become friends. */
export default function AboutThem({ view: { member, conversation } }) {
  const { t } = useTranslation();
  if (!member || !conversation) return null;
  const { request, following, followsMe, lastSeq } = conversation;
  if (request === 'incoming') return <Stranger member={member} />;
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
  stranger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: touchSize,
    paddingVertical: space.sm,
  },
});
