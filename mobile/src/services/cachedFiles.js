import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const SHARED = 'shared';
// The picker and the resizer leave what they make in folders of these names.
const TEMPORARY = [SHARED, 'ImagePicker', 'ImageManipulator'];

const deleteIfThere = (entry) => entry.exists && entry.delete();

/** An empty file for another app to read, which lasts until the next start or sign-out. */
export function createSharedFile(name) {
  const file = new File(Paths.cache, SHARED, name);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const deleteFile = (uri) => deleteIfThere(new File(uri));

export async function deleteTemporaryFiles() {
  TEMPORARY.forEach((name) => deleteIfThere(new Directory(Paths.cache, name)));
}

/** The temporary files, and every photo that was shown. */
export const eraseCachedFiles = () =>
  Promise.all([deleteTemporaryFiles(), Image.clearDiskCache(), Image.clearMemoryCache()]);
