import sharp from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';
import { PHOTO_PIXELS } from '#rules/limits.js';
import { badInput, tooLarge } from '../errors.js';

const within = (edge) => ({ width: edge, height: edge, fit: 'inside', withoutEnlargement: true });

sharp.cache(false);

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;
const isJpegOrPng = (bytes) => startsWith(bytes, 'ffd8ff') || startsWith(bytes, '89504e47');

function damaged() {
  throw badInput('photoDamaged', 'The photo is damaged or cut short.');
}

async function encode(bytes) {
  if (!isJpegOrPng(bytes)) throw badInput('notAPhoto', 'The file is not a JPEG or PNG image.');
  const source = sharp(bytes, { limitInputPixels: false, failOn: 'error' });
  const original = await source.metadata().catch(damaged);
  if (original.width * original.height > PHOTO_PIXELS) {
    const limit = PHOTO_PIXELS / 1e6;
    throw tooLarge('photoTooManyPixels', `A photo has at most ${limit} megapixels.`, { limit });
  }

  const { data: full, info } = await source
    .autoOrient()
    .resize(within(1440))
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(damaged);
  const list = await sharp(full).resize(within(400)).jpeg({ quality: 78 }).toBuffer();
  const tiny = await sharp(list)
    .resize(within(32))
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbhash = Buffer.from(
    rgbaToThumbHash(tiny.info.width, tiny.info.height, tiny.data),
  ).toString('base64url');
  return { sizes: { full, list }, width: info.width, height: info.height, thumbhash };
}

let lastInLine = Promise.resolve();

/** Upright JPEGs in both sizes, on white, with no metadata. One at a time, so a burst leaves cores for chat. */
export function encodePhoto(bytes) {
  const encoded = lastInLine.then(() => encode(bytes));
  lastInLine = Promise.allSettled([encoded]);
  return encoded;
}
