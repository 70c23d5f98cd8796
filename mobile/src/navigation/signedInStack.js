import { useState } from 'react';
import { usePush } from '../components/inbox/hooks/usePush';
import { NotificationKinds } from '../components/inbox/notificationKinds';
import ScreenStack, { navigationRef } from './screenStack';

function Push({ kinds }) {
  usePush(kinds, navigationRef);
  return null;
}

/** A stack whose features' notifications arrive, show and open. */
export default function SignedInStack({ features, ...stack }) {
  const [kinds] = useState(() =>
    Object.assign({}, ...features.map(({ notifications }) => notifications)),
  );
  return (
    <NotificationKinds value={kinds}>
      <ScreenStack {...stack} whenReady={<Push kinds={kinds} />} />
    </NotificationKinds>
  );
}
