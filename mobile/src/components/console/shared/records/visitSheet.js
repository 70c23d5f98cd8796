import { useTranslation } from 'react-i18next';
import { STAFF_NOTE_LENGTH, staffNoteSchema } from '#rules/booking.js';
import { useMoveBookingMutation } from '../../../../store/console/records';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Text from '../../../layout/text';

export default function VisitSheet({ booking: { id, staffNote }, move, onClose }) {
  const { t } = useTranslation();
  const [moveBooking] = useMoveBookingMutation();
  const form = useSchemaForm(staffNoteSchema, { staffNote });
  const title = t(`visits.${move}.title`);
  return (
    <FormSheet
      {...{ title, form, onClose }}
      button={{ title, variant: move === 'confirm' ? 'primary' : 'danger' }}
      done={t(`visits.${move}.done`)}
      onSave={(values) => moveBooking({ id, move, ...values }).unwrap()}
    >
      <Text color="body">{t(`visits.${move}.text`)}</Text>
      <FormInput
        form={form}
        name="staffNote"
        multiline
        max={STAFF_NOTE_LENGTH.max}
        label={t('visits.note')}
        hint={t('records.onlyStaff')}
      />
    </FormSheet>
  );
}
