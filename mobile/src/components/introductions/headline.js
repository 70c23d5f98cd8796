import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDayTime } from '../../services/format';
import { useMe } from '../../store/me';
import { colors, shadow, space } from '../../theme';
import Icon from '../layout/icon';
import Stack from '../layout/stack';
import Text from '../layout/text';
import { describeTraits } from '../people/criteriaWords';
import IntroductionTag from '../people/introductionTag';
import PortraitPair from '../people/portraitPair';

const HEART = 40;

/** Picks a step's `_byMe`, `_hidden` or `_moved` wording, where it has one. */
function variantOf({ endedByMe, partner, version }) {
  if (endedByMe) return 'byMe';
  if (!partner) return 'hidden';
  return version > 1 ? 'moved' : undefined;
}

/** The two of them, where things stand, and what happens next. */
export default function Headline({ introduction }) {
  const { t } = useTranslation();
  const { profile } = useMe();
  const { step, partner, matchmakerName, at, respondBy } = introduction;
  const words = {
    name: matchmakerName,
    nickname: partner?.nickname ?? t('introductions.someone'),
    when: respondBy && formatDayTime(respondBy),
    context: variantOf(introduction),
  };
  return (
    <Stack gap="sm" align="center" aria-live="polite">
      <View style={styles.pair}>
        <PortraitPair members={[profile, partner]} size={104} />
        {step === 'mutual' && (
          <View style={styles.heart}>
            <Icon name="heart" size={24} color="accent" />
          </View>
        )}
      </View>
      <IntroductionTag step={step} />
      <Text variant="heading" center style={styles.words}>
        {t(`introductions.step.${step}.title`, words)}
      </Text>
      {step === 'answer' && partner && (
        <Text variant="small" color="primaryStrong" bold center>
          {describeTraits(partner, ['age', 'city', 'height', 'education'])}
        </Text>
      )}
      {step === 'ended' && (
        <Text variant="small" color="muted">
          {formatDayTime(at)}
        </Text>
      )}
      <Text variant="small" color="body" center style={styles.words}>
        {t(`introductions.step.${step}.text`, words)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'center' },
  words: { alignSelf: 'stretch' },
  heart: {
    position: 'absolute',
    bottom: -space.xs,
    width: HEART,
    height: HEART,
    borderRadius: HEART / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    ...shadow,
  },
});
