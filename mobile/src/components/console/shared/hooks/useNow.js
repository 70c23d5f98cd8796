import { useEffect, useReducer } from 'react';
import { SECOND } from '#rules/time.js';
import { now } from '../../../../services/backend';

/** The server's time, drawing again often enough that waits and start times stay true. */
export function useNow() {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  useEffect(() => {
    const timer = setInterval(tick, 15 * SECOND);
    return () => clearInterval(timer);
  }, []);
  return now();
}
