import { useTranslation } from 'react-i18next';
import { choicesOf } from '../../services/wording';
import ChipGroup from '../layout/chipGroup';

export default function GenderToggle({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <ChipGroup
      label={t('members.gender')}
      choices={choicesOf('members.genders', ['female', 'male'])}
      value={value}
      onChange={onChange}
    />
  );
}
