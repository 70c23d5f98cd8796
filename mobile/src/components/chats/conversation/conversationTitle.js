import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKnownMember } from '../../../store/knownMember';
import { space, touchSize } from '../../../theme';
import Icon from '../../layout/icon';
import Row from '../../layout/row';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import MemberName from '../../people/memberName';
import Portrait from '../../people/portrait';
import { factsOf, nameOf } from '../utils/words';

export default function ConversationTitle({ memberId, view }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversation } = view;
  const known = useKnownMember(memberId, { skip: view.member || conversation || view.isGone });
  const member = view.member ?? known;
  if (!member)
    return <Text variant="subheading">{conversation ? nameOf(null) : t('people.chat')}</Text>;

  return (
    <Touchable
      accessibilityHint={t('chat.profileOf', { nickname: member.nickname })}
      style={styles.title}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    >
      <Portrait member={member} size={42} ring="primary" />
      <View style={styles.words}>
        <MemberName member={member} />
        <Row gap="xs">
          <Text variant="caption" color="muted" numberOfLines={1}>
            {conversation?.friend && `${t('chat.friend')} · `}
            {factsOf(member)}
          </Text>
          {conversation?.muted && <Icon name="notifications-off" size={12} color="muted" />}
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: touchSize },
  words: { flex: 1 },
});
