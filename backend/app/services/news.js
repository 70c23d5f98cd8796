import { randomUUID } from 'node:crypto';
import { CAROUSEL_SIZE } from '#rules/news.js';
import { found } from '../errors.js';
import { audit } from '../models/audit.js';
import { findNews, lockNews, newestWithPictures, pageNews, upsertNews } from '../models/news.js';
import { publishChange } from '../realtime/publish.js';
import { photoIdIn, photoUrl } from './photoAddresses.js';
import { attachPhotos, releasePhotos } from './photos.js';
import { inTransaction } from './transaction.js';
import { nextVersion } from './versions.js';

const presenter = (ctx) => (row) => ({
  ...row,
  pictureUrl: row.picture && photoUrl(ctx, row.picture),
  published: row.publishedAt !== null,
});

export const listNews = (ctx, page, { withDrafts } = {}) =>
  pageNews(ctx, { withDrafts, present: presenter(ctx) }, page);

export const carouselNews = async (ctx) => ({
  items: (await newestWithPictures(ctx, CAROUSEL_SIZE)).map(presenter(ctx)),
});

export async function readNews(ctx, id, { withDrafts } = {}) {
  const item = await findNews(ctx, id);
  return presenter(ctx)(found((withDrafts || item?.publishedAt) && item));
}

/** The picture in place may be a colleague's upload, so keeping it needs no ownership. */
async function replacePicture(ctx, editor, { id, picture = null }, url) {
  if (url && picture && photoIdIn(url) === picture.id) return picture;
  const holder = `news:${id}`;
  if (picture) await releasePhotos(ctx, [picture], holder);
  if (!url) return null;
  const upload = { ownerId: editor.id, urls: [url], holder, field: 'pictureUrl' };
  return (await attachPhotos(ctx, upload))[0];
}

/** Creates an item, or with `id` edits one. Editing keeps its date of publication. */
export function saveNews(outer, editor, { pictureUrl, published, ...words }, id, seen) {
  return inTransaction(outer, async (ctx) => {
    const before = id ? found(await lockNews(ctx, id)) : { id: randomUUID(), version: 0 };
    const saved = await upsertNews(ctx, before.id, {
      ...words,
      version: nextVersion(before, seen),
      picture: await replacePicture(ctx, editor, before, pictureUrl),
      publishedAt: published ? (before.publishedAt ?? ctx.clock.now()) : null,
    });
    await audit(ctx, editor, 'newsSaved', { newsId: saved.id });
    await publishChange(ctx, ['staff', 'editor'], ['News']);
    return presenter(ctx)(saved);
  });
}
