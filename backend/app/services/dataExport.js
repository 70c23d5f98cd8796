import { HOUR } from '#rules/time.js';
import { spend } from './allowances.js';
import { announce } from './announce.js';
import { describeSelf } from './profiles.js';

const EXPORTS = { code: 'tooManyExports', limit: 5, window: HOUR, what: 'downloads an hour' };

/** The self view, and each feature's part of what the member's own screens can show. */
export async function exportData(ctx, userId) {
  await spend(ctx, EXPORTS, userId);
  const parts = await announce(ctx, 'exporting', { userId });
  return {
    exportedAt: ctx.clock.now(),
    ...(await describeSelf(ctx, userId)),
    activity: Object.assign({}, ...parts),
  };
}
