import { useTranslation } from 'react-i18next';
import { FILE_NOTE_LENGTH, fileNoteSchema } from '#rules/matchRequest.js';
import { useAddMatchNoteMutation } from '../../../../store/console/matchmaking';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';

export default function NoteSheet({ member, onClose }) {
  const { t } = useTranslation();
  const [addNote] = useAddMatchNoteMutation();
  const form = useSchemaForm(fileNoteSchema, { text: '' });
  return (
    <FormSheet
      title={t('matchmaking.notes.about', { nickname: member.nickname })}
      form={form}
      onSave={(values) => addNote({ memberId: member.id, ...values }).unwrap()}
      done={t('common.saved')}
      button={{ title: t('common.save') }}
      onClose={onClose}
    >
      <FormInput
        form={form}
        name="text"
        multiline
        autoFocus
        max={FILE_NOTE_LENGTH.max}
        label={t('matchmaking.notes.label')}
        hint={t('matchmaking.notes.hint')}
      />
    </FormSheet>
  );
}
