import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../layout/button';

export default function ViewProfileButton({ member }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      compact
      variant="secondary"
      title={t('chat.viewProfile')}
      onPress={() => navigation.navigate('Member', { id: member.id })}
    />
  );
}
