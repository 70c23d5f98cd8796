import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

/** react-native-web presses on Space only in a button, and on Enter in a link only with an href. */
export function keysFor(role) {
  if (role === 'button') return undefined;
  const missingKey = role === 'link' ? 'Enter' : ' ';
  return {
    onKeyDown(event) {
      if (event.key !== missingKey || event.target !== event.currentTarget) return;
      event.preventDefault();
      if (!event.repeat) event.currentTarget.click();
    },
  };
}

/** Takes the focus whenever `shows` changes, unless someone is typing. Escape gives it back. */
export function FocusArea({ shows, style, ...view }) {
  const ref = useRef(null);
  const origin = useRef(null);

  useEffect(() => {
    const active = document.activeElement;
    if (!shows || active.matches('input, textarea')) return;
    if (active !== document.body && !ref.current.contains(active)) origin.current = active;
    ref.current.focus({ preventScroll: true });
  }, [shows]);

  useEffect(() => {
    const area = ref.current;
    function goBack(event) {
      if (event.key !== 'Escape' || event.isComposing || !origin.current?.isConnected) return;
      event.stopPropagation();
      origin.current.focus();
      // Choosing the same thing again changes nothing, but should lead back in.
      origin.current.addEventListener('click', () => area.focus(), { once: true });
    }
    area.addEventListener('keydown', goBack);
    return () => area.removeEventListener('keydown', goBack);
  }, []);

  // A pressed button often goes, or is disabled, once the server answers, and takes the focus with it.
  useEffect(() => {
    const observer = new MutationObserver(() => {
      const [last] = waysBack;
      if (!last?.isConnected || last.matches('button')) recoverFocus();
    });
    observer.observe(ref.current, {
      subtree: true,
      childList: true,
      attributeFilter: ['disabled'],
    });
    return () => observer.disconnect();
  }, []);

  return (
    <View
      ref={ref}
      tabIndex={-1}
      dataSet={{ focusArea: '' }}
      style={[styles.area, style]}
      {...view}
    />
  );
}

// The last control focused behind any overlay, and its area, in case the control has gone since.
let waysBack = [];
document.addEventListener('focusin', ({ target }) => {
  if (target.closest('#root')) waysBack = [target, target.closest('[data-focus-area]')];
});

function recoverFocus() {
  if (document.activeElement === document.body)
    waysBack.find((element) => element?.isConnected)?.focus({ preventScroll: true });
}

/** For an overlay. Modal loses its way back if a field has autoFocus, or if its opener has gone. */
export function useFocusReturn() {
  useEffect(() => () => queueMicrotask(recoverFocus), []);
}

const styles = StyleSheet.create({ area: { outlineStyle: 'none' } });
