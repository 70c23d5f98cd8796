import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CRITERIA } from '#rules/criteria.js';
import { countMet } from '#rules/score.js';
import { colors, radii, space } from '../../../../theme';
import { useIsWide } from '../../../layout/hooks/useIsWide';
import Icon from '../../../layout/icon';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import { describeTrait, describeWish } from '../../../people/criteriaWords';

function Cell({ criterion, side: { criteria, person, met } }) {
  const { t } = useTranslation();
  const isMet = met[criterion];
  const trait = describeTrait(person, criterion);
  const wish = describeWish(criteria, criterion);
  const isMust = criteria.mustHaves.includes(criterion);
  return (
    <Row
      grow
      accessible
      role="cell"
      align="flex-start"
      aria-label={t(`matchmaking.shortlist.${isMet ? 'met' : 'missed'}`, { trait, wish })}
      style={styles.cell}
    >
      <Icon
        name={isMet ? 'checkmark-circle' : 'close-circle'}
        size={18}
        color={isMet ? 'success' : 'danger'}
      />
      <Row grow wrap align="baseline" style={styles.words}>
        <Text variant="small" color={isMet ? 'strong' : 'danger'} style={styles.trait}>
          {trait}
        </Text>
        <Text variant="caption" color="muted" style={styles.wish}>
          {t(`matchmaking.shortlist.${isMust ? 'requires' : 'wants'}`, { wish })}
        </Text>
      </Row>
    </Row>
  );
}

/** Each criterion in both directions: what the other person is, beside what was wished for. */
export default function Comparison({ file, candidate }) {
  const { t } = useTranslation();
  // On a phone each criterion's name takes a line of its own, which leaves the width to the two sides.
  const isWide = useIsWide();
  const sides = [
    {
      wisher: file.member,
      criteria: file.criteria,
      person: candidate.member,
      met: candidate.meetsMember,
    },
    {
      wisher: candidate.member,
      criteria: candidate.criteria,
      person: file.member,
      met: candidate.metByMember,
    },
  ];
  return (
    <Stack gap="none" role="table" style={styles.table}>
      <Row role="row" align="flex-start" style={[styles.row, styles.head]}>
        <Text role="columnheader" style={isWide ? styles.name : styles.corner} />
        {sides.map(({ wisher, met }) => (
          <Text
            key={wisher.id}
            role="columnheader"
            variant="caption"
            color="body"
            bold
            style={styles.heading}
          >
            {t('matchmaking.shortlist.direction', {
              wisher: wisher.nickname,
              met: countMet(met),
              all: CRITERIA.length,
            })}
          </Text>
        ))}
      </Row>
      {CRITERIA.map((criterion) => (
        <Row
          key={criterion}
          role="row"
          wrap={!isWide}
          align="flex-start"
          style={[styles.row, styles.ruled]}
        >
          <Text
            role="rowheader"
            variant="caption"
            color="muted"
            style={isWide ? styles.name : styles.nameAbove}
          >
            {t(`criterion.${criterion}`)}
          </Text>
          {sides.map((side) => (
            <Cell key={side.wisher.id} criterion={criterion} side={side} />
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.fill,
    borderRadius: radii.control,
  },
  row: { rowGap: 0, paddingLeft: space.sm, paddingVertical: 6 },
  head: { backgroundColor: colors.fill },
  ruled: { borderTopWidth: 1, borderTopColor: colors.fill },
  name: { width: 80, flexShrink: 0, lineHeight: 20 },
  nameAbove: { width: '100%', lineHeight: 20 },
  corner: { position: 'absolute' },
  heading: { flex: 1, paddingRight: space.xs, lineHeight: 20 },
  cell: { gap: space.xs },
  trait: { minWidth: 80 },
  wish: { flexGrow: 1, flexBasis: 100 },
  words: { rowGap: 0, paddingRight: space.sm },
});
