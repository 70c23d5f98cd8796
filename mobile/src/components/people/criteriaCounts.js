import { skipToken } from '@reduxjs/toolkit/query/react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { criteriaSchema } from '#rules/criteria.js';
import { formatNumber } from '../../services/format';
import { useCriteriaCountsQuery } from '../../store/suggestions';
import { colors, space, touchSize } from '../../theme';
import Button from '../layout/button';
import { useDebounced } from '../layout/hooks/useDebounced';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';

/** How many members the criteria being edited would find, and the change that would add most. */
export default function CriteriaCounts({ form, gender, style }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const typed = JSON.stringify(criteriaSchema.safeParse(values).data ?? null);
  const settled = useDebounced(typed);
  const criteria = JSON.parse(settled);
  const query = useCriteriaCountsQuery(criteria ? { ...criteria, gender } : skipToken);
  useStayFresh(query);
  const counts = criteria && !query.isError ? query.data : undefined;
  const change = counts?.bestChange;

  function figure(name) {
    if (!counts) return '–';
    if (counts[name] > 0) return t('criteria.about', { number: formatNumber(counts[name]) });
    return t('criteria.fewerThan', { number: formatNumber(counts.roundedTo) });
  }

  function advice() {
    if (query.isError) return t('criteria.countsFailed');
    if (!change) return t('criteria.rounded');
    return t(`criteria.change.${change.kind}`, {
      name: change.code && t(`${change.kind}.${change.code}`),
      value: change.criteria[change.kind],
      number: formatNumber(change.adds),
    });
  }

  return (
    <Stack gap="xs" aria-live="polite" style={[styles.panel, style]}>
      <Row align="flex-start">
        {['fitMe', 'fitBothWays']
          .filter((name) => counts?.[name] !== null)
          .map((name) => (
            <Stack key={name} grow style={styles.figure}>
              <Text variant="subheading" role={undefined} color="primaryStrong">
                {figure(name)}
              </Text>
              <Text variant="caption" color="body">
                {t(`criteria.${name}`)}
              </Text>
            </Stack>
          ))}
      </Row>
      <Row spread style={styles.advice}>
        <Text variant="small" color="body">
          {advice()}
        </Text>
        {change && (
          <Button
            compact
            title={t('criteria.apply')}
            disabled={typed !== settled || !query.currentData}
            onPress={() => form.setFields(change.criteria)}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: space.lg, paddingVertical: space.sm, backgroundColor: colors.tint },
  figure: { gap: 0 },
  // As tall without the button as with it, so that the fields below stay under the finger.
  advice: { minHeight: touchSize },
});
