import { useTranslation } from 'react-i18next';
import { profileSchema } from '#rules/profile.js';
import { now } from '../../services/backend';
import { useMe, useSaveProfileMutation } from '../../store/me';
import Card from '../layout/card';
import FormInput from '../layout/formInput';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import AboutFields from './aboutFields';
import EditScreen from './editScreen';
import { usePhotoUploads } from './hooks/usePhotoUploads';
import PhotoGrid from './photoGrid';

const schema = profileSchema(now);

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const { profile } = useMe();
  const form = useSchemaForm(schema, profile);
  const [save] = useSaveProfileMutation();
  const uploads = usePhotoUploads(form);
  return (
    <EditScreen
      title={t('me.editProfile')}
      form={form}
      save={save}
      disabled={uploads.waiting.length > 0}
    >
      <Card>
        <FormInput form={form} name="photos" as={PhotoGrid} uploads={uploads} />
      </Card>
      <AboutFields form={form} isVerified={profile.verification === 'verified'} />
    </EditScreen>
  );
}
