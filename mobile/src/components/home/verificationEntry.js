import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../store/me';
import HomeEntry from './homeEntry';

export default function VerificationEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { verification } = useMe().profile;
  if (verification === 'verified') return null;
  const state = verification === 'pending' ? 'booked' : 'unbooked';
  return (
    <HomeEntry
      icon="shield-checkmark"
      title={t(`home.verify.${state}.title`)}
      subtitle={t(`home.verify.${state}.text`)}
      onPress={() => navigation.navigate('Centres')}
    />
  );
}
