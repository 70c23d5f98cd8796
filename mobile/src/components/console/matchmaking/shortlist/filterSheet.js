import { useTranslation } from 'react-i18next';
import { criteriaSchema, OPEN_CRITERIA } from '#rules/criteria.js';
import Button from '../../../layout/button';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Sheet from '../../../layout/sheet';
import SubmitButton from '../../../layout/submitButton';
import Text from '../../../layout/text';
import CriteriaFields from '../../../people/criteriaFields';

const narrows = ([name, value]) => String(value) !== String(OPEN_CRITERIA[name]);

/** `filters` holds only the fields that narrow the list. */
export default function FilterSheet({ filters, onChange, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(criteriaSchema, { ...OPEN_CRITERIA, ...filters });

  function apply(values) {
    onChange(Object.fromEntries(Object.entries(values).filter(narrows)));
    onClose();
  }

  return (
    <Sheet
      title={t('matchmaking.shortlist.filters')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} onSave={apply} title={t('matchmaking.shortlist.apply')} />
          <Button
            compact
            variant="quiet"
            title={t('matchmaking.shortlist.clear')}
            onPress={() => apply({})}
          />
        </>
      }
    >
      <Text variant="small" color="muted">
        {t('matchmaking.shortlist.filterHint')}
      </Text>
      <CriteriaFields form={form} mustHaves={false} />
    </Sheet>
  );
}
