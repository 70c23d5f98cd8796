import { useTranslation } from 'react-i18next';
import { reasonSchema } from '#rules/moderation.js';
import { useDecideReportMutation } from '../../../store/console/records';
import { useSchemaForm } from '../../layout/hooks/useSchemaForm';
import Text from '../../layout/text';
import FormSheet from '../matchmaking/formSheet';
import PhotoStrip from '../members/photoStrip';
import ReasonInput from '../members/reasonInput';

export default function ReportDecisionSheet({ id, action, photo, onClose }) {
  const { t } = useTranslation();
  const [decideReport] = useDecideReportMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const words = (part) => t(`records.${photo ? 'remove-photo' : action}.${part}`);
  const variant = photo || action === 'suspend' ? 'danger' : 'primary';
  return (
    <FormSheet
      {...{ form, onClose }}
      title={words('title')}
      button={{ title: words('send'), variant }}
      done={words('done')}
      onSave={({ reason }) => decideReport({ id, action, reason, photoId: photo?.id }).unwrap()}
    >
      <Text color="body">{words('text')}</Text>
      {photo && <PhotoStrip photos={[photo]} />}
      <ReasonInput form={form} />
    </FormSheet>
  );
}
