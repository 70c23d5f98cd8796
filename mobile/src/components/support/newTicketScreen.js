import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { POST_LENGTH, SUBJECT_LENGTH, ticketSchema } from '#rules/support.js';
import { useOpenTicketMutation } from '../../store/tickets';
import FormInput from '../layout/formInput';
import { useLeaveGuard } from '../layout/hooks/useLeaveGuard';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import PhotoField from '../layout/photoField';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';

export default function NewTicketScreen({ navigation }) {
  const { t } = useTranslation();
  const [openTicket] = useOpenTicketMutation();
  const [isUploading, setUploading] = useState(false);
  const form = useSchemaForm(ticketSchema, { subject: '', body: '', screenshotUrl: null });
  useLeaveGuard(form);

  async function send(ticket) {
    const { id } = await openTicket(ticket).unwrap();
    navigation.replace('Ticket', { id });
  }

  return (
    <Screen
      scroll
      ground="card"
      title={t('support.newTicket')}
      footer={
        <SubmitButton form={form} title={t('common.send')} disabled={isUploading} onSave={send} />
      }
    >
      <FormInput form={form} name="subject" label={t('support.subject')} max={SUBJECT_LENGTH.max} />
      <FormInput
        form={form}
        name="body"
        label={t('support.body')}
        hint={t('support.bodyHint')}
        multiline
        max={POST_LENGTH.max}
      />
      <FormInput
        form={form}
        name="screenshotUrl"
        as={PhotoField}
        label={t('support.screenshot')}
        hint={t('common.optional')}
        busy={isUploading}
        onBusy={setUploading}
      />
    </Screen>
  );
}
