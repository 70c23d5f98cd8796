import { DAY, SECOND } from '#rules/time.js';
import { isSameSignature, keyedHash } from '../keys.js';

const sign = (ctx, id, expires) => keyedHash(ctx.keys.photo, `${id}:${expires}`).slice(0, 22);

/**
 * The address of a stored reference { id, thumbhash }. It stays the same all day, so that it caches,
 * and lasts one to two days. `list.jpg` in place of `full.jpg` gives the small size.
 */
export function photoUrl(ctx, { id, thumbhash }) {
  const expires = ((Math.floor(ctx.clock.now() / DAY) + 2) * DAY) / SECOND;
  return `/photos/${id}/full.jpg?expires=${expires}&signature=${sign(ctx, id, expires)}&thumbhash=${thumbhash}`;
}

export const isSigned = (ctx, id, { expires, signature }) =>
  expires * SECOND > ctx.clock.now() && isSameSignature(signature, sign(ctx, id, expires));

export const photoIdIn = (url) =>
  url.match(/\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\//)?.[1];
