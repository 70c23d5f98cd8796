import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { locate } from '../../../services/position';

/** Locates the phone on each return to the screen or the app. `ask()` may prompt for permission. */
export function usePosition() {
  const [result, setResult] = useState({ state: 'locating' });
  const latest = useRef(null);

  const update = useCallback(async (mayAsk) => {
    const attempt = locate({ mayAsk });
    latest.current = attempt;
    const found = await attempt;
    if (latest.current === attempt) setResult(found);
  }, []);

  useFocusEffect(
    useCallback(() => {
      update(false);
      const listener = AppState.addEventListener('change', (state) => {
        if (state === 'active') update(false);
      });
      return () => listener.remove();
    }, [update]),
  );

  function ask() {
    setResult({ state: 'locating' });
    update(true);
  }
  return { ...result, ask };
}
