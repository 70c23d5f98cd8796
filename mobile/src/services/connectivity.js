import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { session, socket } from './backend';
import { createSignal } from './signal';

// Its probe would call a third party's server every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const offline = createSignal(false);

/** Keeps the socket up and `offline` true to life, until the returned function is called. */
export function stayConnected() {
  let hasNetwork = true;
  let networkType;
  // NetInfo can be wrong after a resume, so a live socket overrules it.
  const update = () => offline.set(!socket.live.get() && !(hasNetwork && session.reachable.get()));

  const appState = AppState.addEventListener(
    'change',
    (state) => state === 'active' && socket.wake(),
  );
  const stops = [
    socket.live.subscribe(update),
    session.reachable.subscribe(update),
    NetInfo.addEventListener(({ isConnected, type }) => {
      // Leaving Wi-Fi for mobile data kills the socket without closing it.
      const hasMoved = networkType === 'wifi' && type === 'cellular';
      networkType = type;
      if (hasNetwork === (isConnected !== false) && !hasMoved) return;
      hasNetwork = isConnected !== false;
      socket.reconnect();
      update();
    }),
    () => appState.remove(),
    socket.stop,
    () => offline.set(false),
  ];
  socket.start();
  return () => stops.forEach((stop) => stop());
}
