// A picked photo's blob: address dies with the page, and localStorage is too small for the photo.
const STORE = 'photos';

const resultOf = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

let database;

async function inStore(mode, ask) {
  if (!database) {
    const opening = indexedDB.open('queued-photos');
    opening.onupgradeneeded = () => opening.result.createObjectStore(STORE);
    database = resultOf(opening);
  }
  return resultOf(ask((await database).transaction(STORE, mode).objectStore(STORE)));
}

export const queuedPhotos = {
  async keep(name, uri) {
    const blob = await (await fetch(uri)).blob();
    await inStore('readwrite', (store) => store.put(blob, name));
    return uri;
  },

  async find(name) {
    const blob = await inStore('readonly', (store) => store.get(name)).catch(() => null);
    return blob ? URL.createObjectURL(blob) : null;
  },

  // A browser that refuses IndexedDB has kept nothing.
  drop: (prefix) =>
    inStore('readwrite', (store) => store.delete(IDBKeyRange.bound(prefix, `${prefix}~`))).catch(
      () => {},
    ),
};
