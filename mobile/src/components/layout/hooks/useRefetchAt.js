import { useEffect } from 'react';
import { DAY, SECOND } from '#rules/time.js';
import { now } from '../../../services/backend';

/** For a change that time alone makes, of which the server sends no word. */
export function useRefetchAt({ refetch }, instant) {
  useEffect(() => {
    const wait = new Date(instant) - now() + SECOND;
    if (!instant || wait > DAY) return;
    const timer = setTimeout(refetch, wait);
    return () => clearTimeout(timer);
  }, [refetch, instant]);
}
