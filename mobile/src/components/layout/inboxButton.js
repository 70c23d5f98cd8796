import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnreadNotificationsQuery } from '../../store/notifications';
import { useStayFresh } from './hooks/useStayFresh';
import IconButton from './iconButton';

export default function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useUnreadNotificationsQuery();
  useStayFresh(query);
  return (
    <IconButton
      icon="notifications-outline"
      label={t('inbox.title')}
      count={query.data?.unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
