import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { matchRequestSchema, REQUEST_NOTES_LENGTH } from '#rules/matchRequest.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { toast } from '../../services/dialogs';
import { choicesOf } from '../../services/wording';
import { useCentresQuery } from '../../store/centres';
import { useMatchRequestQuery, useSaveMatchRequestMutation } from '../../store/introductions';
import { useMe } from '../../store/me';
import ChoiceField from '../layout/choiceField';
import FormInput from '../layout/formInput';
import { useLeaveGuard } from '../layout/hooks/useLeaveGuard';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';
import AvailabilityGrid from '../people/availabilityGrid';

/** A closed request's answers start the next one. */
function RequestForm({ latest, centres }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { profile } = useMe();
  const [saveRequest] = useSaveMatchRequestMutation();
  const { centreId = profile.verifiedCentreId, notes = '', availability = [] } = latest ?? {};
  const form = useSchemaForm(matchRequestSchema, { centreId, notes, availability });
  const chosenCentreId = useWatch({ control: form.control, name: 'centreId' });
  useLeaveGuard(form);
  const id = latest?.state === 'closed' ? undefined : latest?.id;

  async function save(values) {
    await saveRequest({ ...values, id }).unwrap();
    toast(t(`introductions.request.${id ? 'saved' : 'sent'}`));
    navigation.popTo('Introductions');
  }

  return (
    <Screen
      scroll
      ground="card"
      title={t(`introductions.request.${id ? 'edit' : 'start'}`)}
      footer={
        <SubmitButton
          form={form}
          onSave={save}
          title={t(`introductions.request.${id ? 'save' : 'send'}`)}
        />
      }
    >
      <FormInput
        form={form}
        name="centreId"
        as={ChoiceField}
        label={t('introductions.request.centre')}
        choices={choicesOf('centre', CENTRE_IDS)}
      />
      <FormInput
        form={form}
        name="notes"
        multiline
        max={REQUEST_NOTES_LENGTH.max}
        label={t('introductions.request.notes')}
        placeholder={t('introductions.request.notesExample')}
        hint={t('introductions.request.notesHint')}
      />
      <FormInput
        form={form}
        name="availability"
        as={AvailabilityGrid}
        centre={centres?.find((centre) => centre.id === chosenCentreId)}
        label={t('introductions.request.availability')}
        hint={t('introductions.request.availabilityHint')}
      />
    </Screen>
  );
}

export default function RequestScreen() {
  const { t } = useTranslation();
  const query = useMatchRequestQuery();
  const { data: centres } = useCentresQuery();
  if (query.data !== undefined) return <RequestForm latest={query.data} centres={centres} />;
  return (
    <Screen title={t('introductions.title')}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
