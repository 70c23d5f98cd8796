import { shownToast, toast } from './dialogs';

let open = null;

export async function showLocalNotification({ text, target }) {
  toast(text, { onPress: () => open?.(target) });
}

export function onLocalNotificationTap(handler) {
  open = handler;
  return () => (open = null);
}

export const clearLocalNotifications = async () => shownToast.set(null);
