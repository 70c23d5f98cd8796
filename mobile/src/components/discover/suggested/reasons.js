import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CRITERIA } from '#rules/criteria.js';
import { countMet, VERIFIED_BONUS } from '#rules/score.js';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Tag from '../../layout/tag';
import Text from '../../layout/text';
import { describeTrait } from '../../people/criteriaWords';

function Points({ label, points }) {
  return (
    <Row spread>
      <Text variant="small" color="body">
        {label}
      </Text>
      <Text
        variant="small"
        color={points > 0 ? 'primaryStrong' : 'muted'}
        mono
        style={styles.points}
      >
        +{points}
      </Text>
    </Row>
  );
}

/** The three parts of the score, which add up to it. */
export default function Reasons({ card: { member, theyMeet, iMeet } }) {
  const { t } = useTranslation();
  const met = countMet(theyMeet);
  const of = CRITERIA.length;

  function tag(criterion) {
    const isMet = theyMeet[criterion];
    const trait =
      criterion === 'age'
        ? t('suggestions.aged', { age: member.age })
        : describeTrait(member, criterion);
    return (
      <View
        key={criterion}
        accessible
        role="img"
        aria-label={t(isMet ? 'suggestions.met' : 'suggestions.notMet', { trait })}
      >
        <Tag
          label={trait}
          icon={isMet ? 'checkmark' : 'close'}
          tone={isMet ? 'success' : 'neutral'}
        />
      </View>
    );
  }

  return (
    <Stack gap="sm">
      <Points label={t('suggestions.theyMeet', { met, of })} points={met} />
      <Row wrap gap="xs">
        {CRITERIA.map(tag)}
      </Row>
      <Points label={t('suggestions.iMeet', { met: iMeet, of })} points={iMeet} />
      <Points
        label={t(member.verified ? 'people.verified' : 'suggestions.notVerified')}
        points={member.verified ? VERIFIED_BONUS : 0}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  points: { flexShrink: 0 },
});
