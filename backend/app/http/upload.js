import { once } from 'node:events';
import { PHOTO_BYTES } from '#rules/limits.js';
import { invalid, tooLarge } from '../errors.js';

/** The bytes of a multipart request's file. */
export async function readUpload(request) {
  const unreadable = () => Promise.reject(invalid({ file: 'required' }));
  const part =
    (await request.file({ throwFileSizeLimit: false }).catch(unreadable)) ?? (await unreadable());
  // An oversize file is refused at the limit, without waiting for its end.
  const bytes = part.file.truncated
    ? null
    : await Promise.race([part.toBuffer(), once(part.file, 'limit')]).catch(unreadable);
  if (part.file.truncated) {
    const limit = PHOTO_BYTES / 1024 ** 2;
    throw tooLarge('photoTooLarge', `A photo is at most ${limit} MB.`, { limit });
  }
  return bytes;
}
