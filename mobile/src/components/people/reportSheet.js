import { useTranslation } from 'react-i18next';
import { REPORT_DETAILS_LENGTH, REPORT_REASONS, reportSchema } from '#rules/report.js';
import { choicesOf } from '../../services/wording';
import ChoiceField from '../layout/choiceField';
import FormInput from '../layout/formInput';
import FormSheet from '../layout/formSheet';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Text from '../layout/text';

/** `onReport({ reason, details })` sends it. `reason` starts chosen, and `children` add evidence to choose from. */
export default function ReportSheet({ nickname, reason = '', onReport, onClose, children }) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportSchema, { reason, details: '' });
  return (
    <FormSheet
      title={t('people.reportTitle', { nickname })}
      form={form}
      guarded={['details']}
      button={{ variant: 'danger', title: t('people.sendReport') }}
      onSave={onReport}
      done={t('people.reportReceived')}
      onClose={onClose}
    >
      <Text variant="small" color="body">
        {t('people.reportPrivacy')}
      </Text>
      <FormInput
        form={form}
        name="reason"
        as={ChoiceField}
        label={t('people.reportReason')}
        choices={choicesOf('reportReason', REPORT_REASONS)}
      />
      {children}
      <FormInput
        form={form}
        name="details"
        label={t('people.reportDetails')}
        multiline
        max={REPORT_DETAILS_LENGTH.max}
      />
    </FormSheet>
  );
}
