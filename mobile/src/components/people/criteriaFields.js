import { useTranslation } from 'react-i18next';
import { useWatch } from 'react-hook-form';
import { CRITERIA, CRITERION_LISTS } from '#rules/criteria.js';
import { EDUCATIONS, ZODIACS } from '#rules/vocabulary.js';
import Card from '../layout/card';
import CheckRow from '../layout/checkRow';
import ChipGroup from '../layout/chipGroup';
import Stack from '../layout/stack';
import SwitchRow from '../layout/switchRow';
import Text from '../layout/text';
import CityChips from './criteria/cityChips';
import RangeField from './criteria/rangeField';

const CODES = { education: EDUCATIONS, zodiac: ZODIACS };

/** The fields of a useSchemaForm(criteriaSchema). */
export default function CriteriaFields({ form, mustHaves = true, mustHaveHint }) {
  const { t } = useTranslation();
  const values = useWatch({ control: form.control });
  const required = values.mustHaves ?? [];

  const mustHave = (name) => ({
    value: required.includes(name),
    onChange: (on) =>
      form.setFields({
        mustHaves: on ? [...required, name] : required.filter((other) => other !== name),
      }),
  });

  function control(criterion) {
    const list = CRITERION_LISTS[criterion];
    if (!list) return <RangeField form={form} name={criterion} values={values} />;
    const chips = {
      value: values[list] ?? [],
      onChange: (codes) => form.setFields({ [list]: codes }),
    };
    return (
      <>
        <Text variant="small" color="muted">
          {t(chips.value.length === 0 ? 'criteria.anyHint' : 'criteria.chosen', {
            number: chips.value.length,
          })}
        </Text>
        {criterion === 'city' ? (
          <CityChips {...chips} />
        ) : (
          <ChipGroup
            multiple
            label={t(`criterion.${criterion}`)}
            choices={CODES[criterion].map((value) => ({
              value,
              label: t(`${criterion}.${value}`),
            }))}
            {...chips}
          />
        )}
      </>
    );
  }

  return (
    <Stack gap="lg">
      {mustHaves && (
        <Text variant="small" color="muted">
          {mustHaveHint ?? t('criteria.mustHaveHint')}
        </Text>
      )}
      {CRITERIA.map((criterion) => (
        <Card
          key={criterion}
          role="group"
          aria-label={t(`criteria.group`, { criterion: t(`criterion.${criterion}`) })}
          title={t(`criterion.${criterion}`)}
          action={mustHaves && <CheckRow label={t('criteria.mustHave')} {...mustHave(criterion)} />}
        >
          {control(criterion)}
        </Card>
      ))}
      {mustHaves && (
        <Card gap="xs">
          <SwitchRow label={t('criteria.verifiedOnly')} {...mustHave('verified')} />
        </Card>
      )}
    </Stack>
  );
}
