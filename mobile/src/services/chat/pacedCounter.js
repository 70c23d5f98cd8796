import { createSignal } from '../signal';

/** A signal that rises at once on `count()`, and at most once more each `interval` during a burst. */
export function createPacedCounter(interval) {
  const signal = createSignal(0);
  let timer = null;
  let isOwed = false;

  function stop() {
    clearTimeout(timer);
    timer = null;
  }

  function count() {
    isOwed = timer !== null;
    if (isOwed) return;
    timer = setTimeout(() => {
      stop();
      if (isOwed) count();
    }, interval);
    signal.set(signal.get() + 1);
  }

  return { get: signal.get, subscribe: signal.subscribe, count, stop };
}
