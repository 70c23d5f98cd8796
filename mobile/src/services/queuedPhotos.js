// The system may empty the cache folder, where picked photos land, before a queued one is sent.
import { Directory, File, Paths } from 'expo-file-system';

const folder = () => new Directory(Paths.document, 'queued-photos');

/** Files go by name, because iOS moves the app's folder at each update. */
export const queuedPhotos = {
  /** Copies the file, and gives the copy's address. */
  async keep(name, uri) {
    folder().create({ idempotent: true });
    const copy = new File(folder(), name);
    await new File(uri).copy(copy);
    return copy.uri;
  },

  async find(name) {
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },

  /** Deletes every file whose name starts with `prefix`. */
  async drop(prefix) {
    const files = folder().exists ? folder().list() : [];
    files.filter((file) => file.name.startsWith(prefix)).forEach((file) => file.delete());
  },
};
