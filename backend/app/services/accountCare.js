import { updateUser } from '../models/users.js';
import { announce } from './announce.js';
import { confirmPassword, hashSecret } from './passwords.js';
import { describeSelf } from './profiles.js';
import { endSessions } from './sessions.js';
import { inTransaction } from './transaction.js';
import { spend } from './allowances.js';
import { HOUR } from '#rules/time.js';

const EXPORTS = { code: 'tooManyExports', limit: 5, window: HOUR, what: 'downloads an hour' };

export async function changePassword(outer, user, { password, newPassword }) {
  await confirmPassword(outer, user.id, password);
  const passwordHash = await hashSecret(newPassword);
  await inTransaction(outer, async (ctx) => {
    await updateUser(ctx, user.id, { passwordHash });
    await endSessions(ctx, user.id, user.sessionId);
  });
}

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
