import * as Notifications from 'expo-notifications';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Asks for permission when there is first something to show. `target` is [screen, params]. */
export async function showLocalNotification({ text, target }) {
  const { granted, status } = await Notifications.getPermissionsAsync();
  const isAllowed =
    granted ||
    (status === 'undetermined' && (await Notifications.requestPermissionsAsync()).granted);
  if (isAllowed)
    await Notifications.scheduleNotificationAsync({
      content: { body: text, data: { target } },
      trigger: null,
    });
}

/** Also reports the tap that launched the app. Gives a function that stops listening. */
export function onLocalNotificationTap(open) {
  function respond(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data.target);
  }
  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => subscription.remove();
}

export const clearLocalNotifications = () => Notifications.dismissAllNotificationsAsync();
