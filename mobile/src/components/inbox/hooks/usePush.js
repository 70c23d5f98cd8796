import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { session } from '../../../services/backend';
import {
  clearLocalNotifications,
  onLocalNotificationTap,
  showLocalNotification,
} from '../../../services/localNotifications';
import { PushGateway } from '../../../services/pushGateway';
import { api } from '../../../store/api';
import { describeNotification } from '../describeNotification';

/** Shows each notification as it arrives, refreshes what it concerns, and opens its screen on a tap. */
export function usePush(kinds, navigation) {
  const dispatch = useDispatch();
  useEffect(() => {
    const stops = [
      PushGateway.register(session.account.get()?.id),
      PushGateway.onNotification((notification) => {
        dispatch(
          api.util.invalidateTags([
            'Notifications',
            ...(kinds[notification.kind]?.refreshes ?? []),
          ]),
        );
        showLocalNotification(describeNotification(kinds, notification));
      }),
      onLocalNotificationTap((target) => navigation.navigate(...target)),
      clearLocalNotifications,
    ];
    return () => stops.forEach((stop) => stop());
  }, [kinds, navigation, dispatch]);
}
