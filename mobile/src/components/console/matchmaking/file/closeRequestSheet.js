import { useTranslation } from 'react-i18next';
import { closingSchema, STAFF_CLOSING_REASONS } from '#rules/matchRequest.js';
import { choicesOf } from '../../../../services/wording';
import { useChangeRequestMutation } from '../../../../store/console/matchmaking';
import ChoiceField from '../../../layout/choiceField';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Notice from '../../../layout/notice';

export default function CloseRequestSheet({ request, onClose }) {
  const { t } = useTranslation();
  const [change] = useChangeRequestMutation();
  const form = useSchemaForm(closingSchema, { reason: undefined });
  return (
    <FormSheet
      title={t('matchmaking.request.closeTitle')}
      form={form}
      guarded={[]}
      onSave={(data) => change({ id: request.id, action: 'close', data }).unwrap()}
      done={t('matchmaking.request.closedNow')}
      button={{ title: t('matchmaking.request.close'), variant: 'danger' }}
      onClose={onClose}
    >
      {request.state === 'arranging' && (
        <Notice tone="waiting" icon="warning" text={t('matchmaking.request.closeWarning')} />
      )}
      <FormInput
        form={form}
        name="reason"
        as={ChoiceField}
        label={t('matchmaking.request.closeReason')}
        hint={t('matchmaking.request.closeHint')}
        choices={choicesOf('closingReason', STAFF_CLOSING_REASONS)}
      />
    </FormSheet>
  );
}
