import { useTranslation } from 'react-i18next';
import { formatDate } from '../../../../services/format';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import Text from '../../../layout/text';
import Particulars from './particulars';
import PhotoStrip from './photoStrip';

const asPhoto = (url) => ({ id: url.split('/')[2], url, onProfile: true });

export default function IdentityCard({ profile, decide }) {
  const { t } = useTranslation();
  const correct = (
    <Button
      compact
      variant="quiet"
      title={t('records.correct.title')}
      onPress={() => decide('correct')}
    />
  );
  return (
    <Card title={t('records.profile')} action={correct}>
      <Particulars
        facts={[
          [t('records.gender'), t(`gender.${profile.gender}`)],
          [t('records.birthDate'), formatDate(profile.birthDate)],
          [t('criterion.age'), profile.age],
          [t('criterion.height'), t('people.height', { cm: profile.heightCm })],
          [t('criterion.education'), t(`education.${profile.education}`)],
          [t('criterion.city'), t(`city.${profile.city}`)],
        ]}
      />
      {Boolean(profile.bio) && <Text color="body">{profile.bio}</Text>}
      <PhotoStrip
        photos={profile.photos.map(asPhoto)}
        onRemove={(photo) => decide('remove-photo', photo)}
      />
    </Card>
  );
}
