import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { MINUTE } from '#rules/time.js';
import { session } from './backend';
import { asFormFile } from './formFile';

// A PNG stays one, since JPEG would turn its transparency black. Either size stays under 5 MB.
const AS_JPEG = { format: SaveFormat.JPEG, mimeType: 'image/jpeg', longestEdge: 1600 };
const AS_PNG = { format: SaveFormat.PNG, mimeType: 'image/png', longestEdge: 1080 };

async function shrink(asset) {
  const { format, mimeType, longestEdge } = asset.mimeType === 'image/png' ? AS_PNG : AS_JPEG;
  const editor = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > longestEdge) {
    editor.resize(asset.width > asset.height ? { width: longestEdge } : { height: longestEdge });
  }
  const { uri, width, height } = await (
    await editor.renderAsync()
  ).saveAsync({ format, compress: 0.85 });
  return { uri, width, height, mimeType };
}

/** Opens the photo library. Gives [{ uri, width, height, mimeType }], empty if cancelled. */
export async function pickPhotos(limit = 1) {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
    });
    const photos = [];
    // One at a time: a 48-megapixel photo takes 200 MB while it is open.
    for (const asset of assets?.slice(0, limit) ?? []) photos.push(await shrink(asset));
    return photos;
  } catch {
    throw { status: 400, code: 'notAPhoto' };
  }
}

/** Gives { id, url, width, height }. `onProgress` gets 0 to 1. */
export async function uploadPhoto(photo, onProgress) {
  const data = new FormData();
  data.append('file', await asFormFile(photo));
  return session.request({
    method: 'POST',
    url: '/photos',
    data,
    headers: { 'content-type': 'multipart/form-data' },
    // On a weak signal a photo needs longer than an ordinary call is given.
    timeout: 2 * MINUTE,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
