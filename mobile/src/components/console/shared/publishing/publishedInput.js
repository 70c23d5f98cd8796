import { useTranslation } from 'react-i18next';
import ChoiceField from '../../../layout/choiceField';
import FormInput from '../../../layout/formInput';

export default function PublishedInput({ form }) {
  const { t } = useTranslation();
  return (
    <FormInput
      form={form}
      name="published"
      as={ChoiceField}
      label={t('publishing.field.published')}
      hint={t('publishing.hint.state')}
      choices={[
        { value: false, label: t('publishing.state.draft') },
        { value: true, label: t('publishing.state.published') },
      ]}
    />
  );
}
