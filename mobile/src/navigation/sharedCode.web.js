let loading;

function load() {
  // The production build names the script here, in place of loading it with the page.
  const src = document.querySelector('meta[name=shared-code]')?.content;
  if (!src) return Promise.resolve();
  return new Promise((onload, reject) => {
    function onerror() {
      loading = null;
      reject(new Error(`Could not load ${src}.`));
    }
    document.head.append(Object.assign(document.createElement('script'), { src, onload, onerror }));
  });
}

/** Downloads the code that the members' app and the console share, and Sign-in does not need. */
export const loadSharedCode = () => (loading ??= load());
