import { useEffect, useState } from 'react';

// On the web these download only for those who need them.
const LOADERS = {
  member: () => import('./memberApp'),
  console: () => import('./consoleApp'),
};

/**
 * Loads the members' app or the console, and gives { App, hasFailed, retry }. React.lazy would keep a
 * failed download for good, and hold back a finished one for its fallback's sake.
 */
export function useAppCode(role) {
  const name = role === 'member' ? 'member' : 'console';
  const [result, setResult] = useState(null);
  const isSettled = result?.name === name;

  useEffect(() => {
    if (isSettled) return;
    LOADERS[name]().then(
      (code) => setResult({ name, App: code.default }),
      (error) => setResult({ name, error }),
    );
  }, [name, isSettled]);

  const { App, error } = isSettled ? result : {};
  if (error && error.name !== 'AsyncRequireError') throw error;
  return { App, hasFailed: Boolean(error), retry: () => setResult(null) };
}
