import { lazy, Suspense, useEffect, useState } from 'react';
import { Provider } from 'react-redux';
import Failure from '../components/layout/failure';
import { useSignal } from '../components/layout/hooks/useSignal';
import { useStayFresh } from '../components/layout/hooks/useStayFresh';
import Splash from '../components/layout/splash';
import { session, socket } from '../services/backend';
import { stayConnected } from '../services/connectivity';
import { createAccountStore } from '../store/accountStore';
import { api } from '../store/api';
import { useMeQuery } from '../store/me';
import GuestApp from './guestApp';
import { loadSharedCode } from './sharedCode';

// On the web these download only for those who need them.
const MemberApp = lazy(() => loadSharedCode().then(() => import('./memberApp')));
const ConsoleApp = lazy(() => loadSharedCode().then(() => import('./consoleApp')));

function audienceOf({ user, profile, criteria }) {
  if (user.status !== 'active') return 'suspended';
  return profile && criteria ? 'member' : 'newcomer';
}

function SignedInApp() {
  const query = useMeQuery();
  useStayFresh(query);
  useEffect(stayConnected, []);

  const me = query.data;
  if (!me)
    return (
      <Splash>
        {query.isError ? <Failure error={query.error} onRetry={query.refetch} /> : null}
      </Splash>
    );
  return (
    <Suspense fallback={<Splash />}>
      {me.user.role === 'member' ? (
        <MemberApp key={audienceOf(me)} audience={audienceOf(me)} />
      ) : (
        <ConsoleApp user={me.user} />
      )}
    </Suspense>
  );
}

function AccountStore({ account, children }) {
  const [{ store, restored, discard }] = useState(() => createAccountStore(account));
  const [isRestored, setRestored] = useState(false);

  useEffect(() => {
    restored.then(() => setRestored(true));
    const stop = socket.on('changed', ({ topics }) =>
      store.dispatch(api.util.invalidateTags(topics)),
    );
    return () => {
      stop();
      if (session.account.get() !== account) discard();
    };
  }, [account, store, restored, discard]);

  return isRestored ? <Provider store={store}>{children}</Provider> : <Splash />;
}

export default function Root() {
  const account = useSignal(session.account);
  return (
    <AccountStore key={account?.id} account={account}>
      {account ? <SignedInApp /> : <GuestApp />}
    </AccountStore>
  );
}
