import { useTranslation } from 'react-i18next';
import { REASON_LENGTH } from '#rules/moderation.js';
import FormInput from '../../../layout/formInput';

export default function ReasonInput({ form, shownToMember }) {
  const { t } = useTranslation();
  return (
    <FormInput
      form={form}
      name="reason"
      multiline
      max={REASON_LENGTH.max}
      label={t('records.reason')}
      hint={t(shownToMember ? 'records.memberSees' : 'records.onlyStaff')}
    />
  );
}
