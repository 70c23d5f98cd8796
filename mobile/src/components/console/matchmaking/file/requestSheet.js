import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchRequestSchema, REQUEST_NOTES_LENGTH } from '#rules/matchRequest.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { choicesOf } from '../../../../services/wording';
import { useCentresQuery } from '../../../../store/centres';
import { useSaveRequestForMemberMutation } from '../../../../store/console/matchmaking';
import ChoiceField from '../../../layout/choiceField';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import AvailabilityGrid from '../../../people/availabilityGrid';

/** Edits the member's live request, or opens one for them at the desk. */
export default function RequestSheet({ file: { member, request }, onOpened, onClose }) {
  const { t } = useTranslation();
  const { data: centres } = useCentresQuery();
  const [saveRequest] = useSaveRequestForMemberMutation();
  const [id] = useState(request?.state === 'closed' ? undefined : request?.id);
  const { centreId = member.badge?.centreId, notes = '', availability = [] } = request ?? {};
  const form = useSchemaForm(matchRequestSchema, { centreId, notes, availability });
  const chosenId = useWatch({ control: form.control, name: 'centreId' });

  async function save(values) {
    const saved = await saveRequest({ ...values, id, memberId: member.id }).unwrap();
    if (!id) onOpened(saved.id);
  }

  const inputs = {
    centreId: {
      as: ChoiceField,
      label: t('matchmaking.centre'),
      choices: choicesOf('centre', CENTRE_IDS),
    },
    notes: {
      multiline: true,
      max: REQUEST_NOTES_LENGTH.max,
      label: t('matchmaking.request.notes'),
      hint: t('matchmaking.request.notesHint'),
    },
    availability: {
      as: AvailabilityGrid,
      centre: centres?.find((centre) => centre.id === chosenId),
      label: t('matchmaking.request.availability'),
      hint: t('introductions.request.availabilityHint'),
    },
  };
  return (
    <FormSheet
      title={t(`matchmaking.request.${id ? 'edit' : 'open'}`)}
      form={form}
      onSave={save}
      done={t('matchmaking.savedAndTold')}
      button={{ title: t('common.save') }}
      onClose={onClose}
    >
      {Object.entries(inputs).map(([name, input]) => (
        <FormInput key={name} form={form} name={name} {...input} />
      ))}
    </FormSheet>
  );
}
