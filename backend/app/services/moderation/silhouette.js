import sharp from 'sharp';
import { attachPhotos, storePhoto } from '../photos.js';

const DRAWING = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="750">
  <rect width="600" height="750" fill="#ebe7fb"/>
  <circle cx="300" cy="310" r="125" fill="#b9b0ee"/>
  <ellipse cx="300" cy="740" rx="245" ry="265" fill="#b9b0ee"/>
</svg>`;

/** The photos of a profile that has lost its last one: a plain outline, which the member can replace. */
export async function attachSilhouette(ctx, ownerId) {
  const { url } = await storePhoto(
    ctx,
    ownerId,
    await sharp(Buffer.from(DRAWING)).png().toBuffer(),
  );
  return attachPhotos(ctx, { ownerId, urls: [url], holder: 'profile', field: 'photos' });
}
