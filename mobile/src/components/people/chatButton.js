import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../layout/button';

export default function ChatButton({ member, ...button }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="chatbubble-outline"
      title={t('people.chat')}
      onPress={() => navigation.navigate('Conversation', { memberId: member.id })}
      {...button}
    />
  );
}
