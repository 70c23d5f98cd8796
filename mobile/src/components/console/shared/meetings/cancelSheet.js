import { useTranslation } from 'react-i18next';
import { REASON_LENGTH, reasonSchema } from '#rules/introduction.js';
import { useChangeIntroductionMutation } from '../../../../store/console/matchmaking';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Text from '../../../layout/text';
import { namesOf } from './wording';

export default function CancelSheet({ introduction, onClose }) {
  const { t } = useTranslation();
  const [change] = useChangeIntroductionMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  return (
    <FormSheet
      title={t('matchmaking.cancel.title')}
      form={form}
      onSave={(data) => change({ id: introduction.id, action: 'cancel', data }).unwrap()}
      done={t('matchmaking.cancel.done')}
      button={{ title: t('matchmaking.cancel.confirm'), variant: 'danger' }}
      onClose={onClose}
    >
      <Text color="body">{t('matchmaking.cancel.text', { names: namesOf(introduction) })}</Text>
      <FormInput
        form={form}
        name="reason"
        multiline
        max={REASON_LENGTH.max}
        label={t('matchmaking.cancel.reason')}
        hint={t('matchmaking.notes.hint')}
      />
    </FormSheet>
  );
}
