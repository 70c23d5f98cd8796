import { useTranslation } from 'react-i18next';
import { REASON_LENGTH, reasonSchema } from '#rules/introduction.js';
import { confirmDiscard } from '../../services/dialogs';
import { useActOnIntroductionMutation } from '../../store/introductions';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Sheet from '../layout/sheet';
import SubmitButton from '../layout/submitButton';
import Text from '../layout/text';

const PURPOSES = {
  decline: { call: { action: 'answer', answer: 'decline' }, variant: 'danger' },
  anotherTime: { call: { action: 'answer', answer: 'anotherTime' } },
  askToMove: { call: { action: 'ask-to-move' } },
  cancel: { call: { action: 'cancel' }, variant: 'danger' },
};

/** `version` is the one that the member was looking at when they opened this. */
export default function ReasonSheet({ id, version, purpose, onClose }) {
  const { t } = useTranslation();
  const [act] = useActOnIntroductionMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const { call, variant } = PURPOSES[purpose];
  const words = (part) => t(`introductions.sheet.${purpose}.${part}`);

  async function send({ reason }) {
    await act({ id, version, reason, ...call }).unwrap();
    onClose();
  }

  async function close() {
    if (!form.getValues('reason').trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={words('title')}
      onClose={close}
      footer={<SubmitButton form={form} onSave={send} variant={variant} title={words('send')} />}
    >
      <Text color="body">{words('text')}</Text>
      <FormInput
        form={form}
        name="reason"
        multiline
        max={REASON_LENGTH.max}
        label={words('label')}
        hint={t('introductions.onlyStaff')}
      />
    </Sheet>
  );
}
