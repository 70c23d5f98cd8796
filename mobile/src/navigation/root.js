import { useEffect, useState } from 'react';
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
import { useAppCode } from './useAppCode';

const NO_CONNECTION = { status: 0, code: 'offline' };

function audienceOf({ user, profile, criteria }) {
  if (user.status !== 'active') return 'suspended';
  return profile && criteria ? 'member' : 'newcomer';
}

function SignedInApp({ account }) {
  const query = useMeQuery();
  const me = query.data;
  // The code downloads while the account is fetched.
  const { App, hasFailed, retry } = useAppCode((me?.user ?? account).role);
  useStayFresh(query);
  useEffect(stayConnected, []);

  if (me && App)
    return me.user.role === 'member' ? (
      <App key={audienceOf(me)} audience={audienceOf(me)} />
    ) : (
      <App user={me.user} />
    );

  const error = hasFailed ? NO_CONNECTION : !me && query.isError && query.error;
  function retryBoth() {
    if (hasFailed) retry();
    query.refetch();
  }
  return <Splash>{error ? <Failure error={error} onRetry={retryBoth} /> : null}</Splash>;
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
      {account ? <SignedInApp account={account} /> : <GuestApp />}
    </AccountStore>
  );
}
