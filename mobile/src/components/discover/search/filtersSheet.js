import { useTranslation } from 'react-i18next';
import { OPEN_CRITERIA } from '#rules/criteria.js';
import { searchSchema } from '#rules/members.js';
import Button from '../../layout/button';
import FormInput from '../../layout/formInput';
import { useSchemaForm } from '../../layout/hooks/useSchemaForm';
import Sheet from '../../layout/sheet';
import SubmitButton from '../../layout/submitButton';
import CriteriaFields from '../../people/criteriaFields';
import GenderToggle from '../../people/genderToggle';

export default function FiltersSheet({ filters, onSearch, onClose }) {
  const { t } = useTranslation();
  const form = useSchemaForm(searchSchema, filters);
  const clear = () => form.reset({ ...OPEN_CRITERIA, gender: form.getValues('gender') });

  function search(values) {
    onSearch(values);
    onClose();
  }

  return (
    <Sheet
      title={t('memberSearch.filters')}
      onClose={onClose}
      footer={
        <>
          <SubmitButton form={form} title={t('memberSearch.show')} onSave={search} />
          <Button compact variant="quiet" title={t('memberSearch.clear')} onPress={clear} />
        </>
      }
    >
      <FormInput form={form} name="gender" as={GenderToggle} />
      <CriteriaFields form={form} mustHaves={false} />
    </Sheet>
  );
}
