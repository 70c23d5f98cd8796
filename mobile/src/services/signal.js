/** A value that can be watched, in the shape that useSyncExternalStore takes. */
export function createSignal(value) {
  const watchers = new Set();
  return {
    get: () => value,
    set(next) {
      if (Object.is(next, value)) return;
      value = next;
      [...watchers].forEach((watcher) => watcher(next));
    },
    subscribe(watcher) {
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
