import { useTranslation } from 'react-i18next';
import { REPORT_DETAILS_LENGTH, REPORT_REASONS, reportSchema } from '#rules/report.js';
import { toast } from '../../services/dialogs';
import { choicesOf } from '../../services/wording';
import ChoiceField from '../layout/choiceField';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Sheet from '../layout/sheet';
import SubmitButton from '../layout/submitButton';
import Text from '../layout/text';

/** `onReport({ reason, details })` sends it. `reason` starts chosen, and `children` add evidence to choose from. */
export default function ReportSheet({
  nickname,
  reason = '',
  onReport,
  onClose,
  submitLabel,
  children,
}) {
  const { t } = useTranslation();
  const form = useSchemaForm(reportSchema, { reason, details: '' });

  async function send(report) {
    await onReport(report);
    onClose();
    toast(t('people.reportReceived'));
  }

  return (
    <Sheet
      title={t('people.reportTitle', { nickname })}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          variant="danger"
          title={submitLabel ?? t('people.sendReport')}
          onSave={send}
        />
      }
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
    </Sheet>
  );
}
