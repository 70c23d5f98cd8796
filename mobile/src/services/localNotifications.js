import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';
import { toast } from './dialogs';
import { i18n } from './language';

const CHANNEL = 'updates';

let open = null;
let asking = null;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Android draws no banner for a silent notification.
    shouldPlaySound: Platform.OS === 'android',
    shouldSetBadge: false,
  }),
});

async function isAllowed() {
  // Android 13 says "denied" before it has ever asked, so only `canAskAgain` can be trusted.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || AppState.currentState === 'background') return granted;
  asking ??= Notifications.requestPermissionsAsync();
  return (await asking).granted;
}

// Setting it each time keeps its name in the app's language.
async function nameChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('phone.notificationChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/**
 * Asks for permission when there is first something to show, and without it shows a toast.
 * `target` is [screen, params].
 */
export async function showLocalNotification({ text, target }) {
  await nameChannel();
  if (!(await isAllowed())) return toast(text, { onPress: () => open?.(target) });
  await Notifications.scheduleNotificationAsync({
    // A run of messages from one member is one notification.
    identifier: JSON.stringify([text, target]),
    content: { body: text, data: { target } },
    trigger: { channelId: CHANNEL },
  });
}

/** Also reports the tap that launched the app. Gives a function that stops listening. */
export function onLocalNotificationTap(handler) {
  function respond(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    handler(response.notification.request.content.data.target);
  }
  open = handler;
  respond(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(respond);
  return () => {
    open = null;
    subscription.remove();
  };
}

export const clearLocalNotifications = () => Notifications.dismissAllNotificationsAsync();
