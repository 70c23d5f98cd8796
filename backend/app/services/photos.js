import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { UPLOADS_A_DAY } from '#rules/limits.js';
import { DAY, later } from '#rules/time.js';
import { found, invalid, notFound } from '../errors.js';
import {
  addHolder,
  deleteDuePhotos,
  findOwnPhoto,
  insertPhoto,
  mayPurge,
  removeHolder,
} from '../models/photos.js';
import { spend } from './allowances.js';
import { isSigned, photoIdIn, photoUrl } from './photoAddresses.js';
import { encodePhoto } from './photoEncoding.js';

export const PHOTO_SIZES = ['full', 'list'];

const UPLOADS = {
  code: 'tooManyUploads',
  limit: UPLOADS_A_DAY,
  window: DAY,
  what: 'uploads a day',
};
const UNATTACHED_LIFE = 90 * DAY;
const PURGE_BATCH = 200;
const BETWEEN_UPLOADS = 10;

/** Where a photo is kept, within the data folder. */
export const photoPath = (id, size) => `photos/${id.slice(0, 2)}/${id}-${size}.jpg`;

const fileOf = (ctx, id, size) => path.join(ctx.config.dataDir, photoPath(id, size));

export async function storePhoto(ctx, ownerId, bytes) {
  const { sizes, ...facts } = await encodePhoto(bytes);
  const photo = { id: randomUUID(), ...facts };
  // The row comes first, so that a crash leaves no file that the purge does not know of.
  await insertPhoto(ctx, { ...photo, ownerId, purgeAt: later(ctx.clock.now(), UNATTACHED_LIFE) });
  await mkdir(path.dirname(fileOf(ctx, photo.id, 'full')), { recursive: true });
  await Promise.all(
    PHOTO_SIZES.map((size) => writeFile(fileOf(ctx, photo.id, size), sizes[size], { flush: true })),
  );
  return { ...photo, url: photoUrl(ctx, photo) };
}

let nextTurn = Promise.resolve();

// Counting and reading many uploads in one turn of the event loop would hold up chat.
function takeTurn() {
  const turn = nextTurn;
  nextTurn = turn.then(() => sleep(BETWEEN_UPLOADS));
  return turn;
}

/** An upload past the allowance is never read. */
export async function receivePhoto(ctx, ownerId, readBytes) {
  await takeTurn();
  await spend(ctx, UPLOADS, ownerId);
  return storePhoto(ctx, ownerId, await readBytes());
}

export async function describeOwnPhoto(ctx, ownerId, id) {
  const photo = found(await findOwnPhoto(ctx, ownerId, id));
  return { ...photo, url: photoUrl(ctx, photo) };
}

export async function readPhoto(ctx, { id, size }, signed) {
  if (!isSigned(ctx, id, signed)) throw notFound();
  return readFile(fileOf(ctx, id, size)).catch((error) => {
    throw error.code === 'ENOENT' ? notFound() : error;
  });
}

/**
 * Keeps the owner's uploads for `holder`, and gives the references { id, width, height, thumbhash } to
 * store. It goes by the id in each address, so an expired signature does not matter.
 */
export async function attachPhotos(ctx, { ownerId, urls, holder, field }) {
  const ids = [...new Set(urls.map(photoIdIn))];
  const held = ids.includes(undefined) ? [] : await addHolder(ctx, { ownerId, ids, holder });
  if (held.length < ids.length) throw invalid({ [field]: 'unknownPhoto' });
  return ids.map((id) => held.find((photo) => photo.id === id));
}

export const releasePhotos = (ctx, references, holder) =>
  removeHolder(
    ctx,
    references.map(({ id }) => id),
    holder,
  );

export async function purgePhotos(ctx) {
  // Rows go only once their files have: a failure rolls back, and the next run tries again.
  const purgeBatch = async (db) => {
    if (!(await mayPurge({ db }))) return 0;
    const due = await deleteDuePhotos({ ...ctx, db }, PURGE_BATCH);
    await Promise.all(
      due.flatMap(({ id }) =>
        PHOTO_SIZES.map((size) => rm(fileOf(ctx, id, size), { force: true })),
      ),
    );
    return due.length;
  };
  while ((await ctx.db.transaction(purgeBatch)) === PURGE_BATCH);
}
