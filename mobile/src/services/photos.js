import AsyncStorage from '@react-native-async-storage/async-storage';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { MINUTE } from '#rules/time.js';
import { session } from './backend';
import { deleteFile } from './cachedFiles';
import { asFormFile } from './formFile';

// A PNG stays one, since JPEG would turn its transparency black. Either size stays under 5 MB.
const AS_JPEG = { format: SaveFormat.JPEG, mimeType: 'image/jpeg', longestEdge: 1600 };
const AS_PNG = { format: SaveFormat.PNG, mimeType: 'image/png', longestEdge: 1080 };

const PURPOSE_KEY = 'pickingPhotosFor';

async function shrink(asset) {
  const { format, mimeType, longestEdge } = asset.mimeType === 'image/png' ? AS_PNG : AS_JPEG;
  const editor = ImageManipulator.manipulate(asset.uri);
  let image;
  try {
    if (Math.max(asset.width, asset.height) > longestEdge) {
      editor.resize(asset.width > asset.height ? { width: longestEdge } : { height: longestEdge });
    }
    image = await editor.renderAsync();
    const { uri, width, height } = await image.saveAsync({ format, compress: 0.85 });
    return { uri, width, height, mimeType };
  } finally {
    // The bitmaps would otherwise wait for the garbage collector.
    [editor, image].forEach((held) => held?.release());
    // The picker's full-size copy can still say where it was taken.
    deleteFile(asset.uri);
  }
}

async function photosFrom(picking, limit) {
  try {
    const photos = [];
    // One at a time: a 48-megapixel photo takes 200 MB while it is open.
    for (const asset of (await picking)?.assets?.slice(0, limit) ?? [])
      photos.push(await shrink(asset));
    return photos;
  } catch {
    throw { status: 400, code: 'notAPhoto' };
  }
}

const purposeOf = (purpose) => `${session.account.get()?.id}:${purpose}`;

/**
 * Opens the photo library. Gives [{ uri, width, height, mimeType }], empty if cancelled. `purpose`
 * is a name by which `recoverPhotos` can find them.
 */
export async function pickPhotos(limit = 1, purpose = '') {
  if (Platform.OS === 'android') await AsyncStorage.setItem(PURPOSE_KEY, purposeOf(purpose));
  const picking = launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return photosFrom(picking, limit);
}

/** What was picked for `purpose`, if Android closed the app while the library was open. */
export async function recoverPhotos(limit, purpose) {
  if ((await AsyncStorage.getItem(PURPOSE_KEY)) !== purposeOf(purpose)) return [];
  return photosFrom(getPendingResultAsync(), limit);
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
