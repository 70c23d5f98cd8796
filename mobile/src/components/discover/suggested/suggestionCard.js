import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TOP_SCORE } from '#rules/score.js';
import { colors, radii, shadow, space, touchSize } from '../../../theme';
import Button from '../../layout/button';
import Icon from '../../layout/icon';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import TightText from '../../layout/tightText';
import Touchable from '../../layout/touchable';
import AskMatchmakerButton from '../../people/askMatchmakerButton';
import MemberName from '../../people/memberName';
import PhotoCarousel from '../../people/photoCarousel';
import RelationButtons from '../../people/relationButtons';
import { usePass } from './hooks/usePass';
import Reasons from './reasons';

export default function SuggestionCard({ card }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member, score, following, followsMe, favourite } = card;
  const pass = usePass(member);
  return (
    <View role="article" aria-label={member.nickname} style={styles.card}>
      <View>
        <PhotoCarousel member={member} style={styles.photos} />
        <TightText>
          <Row gap="xs" style={[styles.onPhoto, styles.score]}>
            <Text color="primaryStrong" mono bold>
              {score}/{TOP_SCORE}
            </Text>
            <Text variant="caption" color="body">
              {t('suggestions.criteriaMet')}
            </Text>
          </Row>
          <Button
            compact
            variant="quiet"
            icon="close"
            title={t('suggestions.pass')}
            style={[styles.onPhoto, styles.pass]}
            onPress={pass}
          />
        </TightText>
      </View>
      <Stack style={styles.body}>
        <Touchable
          style={styles.who}
          onPress={() => navigation.navigate('Member', { id: member.id })}
        >
          <Stack grow style={styles.words}>
            <MemberName member={member} variant="heading" />
            {Boolean(member.bio) && (
              <Text variant="small" color="body" numberOfLines={2}>
                {member.bio}
              </Text>
            )}
          </Stack>
          <Icon name="chevron-forward" color="muted" />
        </Touchable>
        <Reasons card={card} />
        <Stack gap="xs">
          <TightText>
            <RelationButtons
              key={member.id}
              member={{ ...member, following, followsMe, favourite }}
            />
            <AskMatchmakerButton key={`ask ${member.id}`} member={member} />
          </TightText>
        </Stack>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, ...shadow },
  photos: { aspectRatio: 5 / 4, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  onPhoto: {
    position: 'absolute',
    borderRadius: touchSize / 2,
    backgroundColor: colors.card,
    ...shadow,
  },
  score: {
    top: space.md,
    left: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    pointerEvents: 'none',
  },
  pass: { right: space.md, bottom: space.md },
  body: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.md },
  who: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: touchSize },
  words: { gap: 2 },
});
