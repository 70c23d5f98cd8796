import AsyncStorage from '@react-native-async-storage/async-storage';
import { session, socket } from './backend';

const MISSED_AT_MOST = 5;

const handlers = new Set();

/** Push without a vendor: notifications come over our socket, and missed ones on reconnecting. */
export const PushGateway = {
  /** `token` names the account on this device. Gives a function that unregisters. */
  register(token) {
    const key = `pushed:${token}`;
    let pushed = AsyncStorage.getItem(key).then((stored) => JSON.parse(stored ?? '[]'));
    let isRegistered = true;

    function deliver(notification) {
      pushed = pushed.then((ids) => {
        if (!isRegistered || ids.includes(notification.id)) return ids;
        handlers.forEach((handler) => handler(notification));
        const latest = [notification.id, ...ids].slice(0, 4 * MISSED_AT_MOST);
        AsyncStorage.setItem(key, JSON.stringify(latest));
        return latest;
      });
    }

    // If this fails, they are still in the inbox.
    const deliverMissed = () =>
      session.request({ url: '/notifications', params: { limit: MISSED_AT_MOST } }).then(
        ({ items }) =>
          items
            .filter(({ read }) => !read)
            .reverse()
            .forEach(deliver),
        () => {},
      );

    const stops = [
      socket.on('notification', ({ notification }) => deliver(notification)),
      socket.on('ready', deliverMissed),
    ];
    if (socket.live.get()) deliverMissed();
    return () => {
      isRegistered = false;
      stops.forEach((stop) => stop());
    };
  },

  onNotification(handler) {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },
};
