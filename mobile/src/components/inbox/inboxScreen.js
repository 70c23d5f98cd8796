import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '../../services/dialogs';
import { formatRecent } from '../../services/format';
import { itemsOf } from '../../store/api';
import {
  useNotificationsInfiniteQuery,
  useReadNotificationsMutation,
} from '../../store/notifications';
import Button from '../layout/button';
import ListRow from '../layout/listRow';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import Tag from '../layout/tag';
import { describeNotification } from './describeNotification';
import { NotificationKinds } from './notificationKinds';

export default function InboxScreen({ navigation }) {
  const { t } = useTranslation();
  const kinds = useContext(NotificationKinds);
  const query = useNotificationsInfiniteQuery();
  const [markRead] = useReadNotificationsMutation();

  function renderNotification(notification) {
    const { icon, text, target } = describeNotification(kinds, notification);
    function open() {
      if (!notification.read) markRead([notification.id]);
      navigation.navigate(...target);
    }
    return (
      <ListRow
        icon={icon}
        title={text}
        subtitle={formatRecent(notification.createdAt)}
        trailing={!notification.read && <Tag tone="primary" label={t('inbox.unread')} />}
        onPress={open}
      />
    );
  }

  const readAll = itemsOf(query).some(({ read }) => !read) && (
    <Button
      compact
      variant="quiet"
      title={t('inbox.readAll')}
      onPress={() => markRead().unwrap().catch(toastFailure)}
    />
  );
  return (
    <Screen title={t('inbox.title')} actions={readAll}>
      <PagedList
        query={query}
        renderItem={renderNotification}
        empty={{
          icon: 'notifications-outline',
          title: t('inbox.emptyTitle'),
          text: t('inbox.emptyText'),
        }}
      />
    </Screen>
  );
}
