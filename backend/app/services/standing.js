// A member's badge and status. Callers check who may ask, and write the audit log.
import { findProfile, updateProfile } from '../models/profiles.js';
import { lockUser, updateUser } from '../models/users.js';
import { announce } from './announce.js';
import { profileChanged } from './profiles.js';
import { inTransaction } from './transaction.js';

export function setVerification(
  outer,
  userId,
  verification,
  { centreId = null, reason = null } = {},
) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, userId);
    const wasVerified = (await findProfile(ctx, userId)).verification === 'verified';
    const isVerified = verification === 'verified';
    await updateProfile(ctx, userId, {
      verification,
      verificationReason: reason,
      verifiedAt: isVerified ? ctx.clock.now() : null,
      verifiedCentreId: isVerified ? centreId : null,
    });
    await profileChanged(ctx, userId);
    if (wasVerified && !isVerified) await announce(ctx, 'badgeRevoked', { userId });
  });
}

/** `status` is active or suspended. */
export function setStatus(outer, userId, status) {
  return inTransaction(outer, async (ctx) => {
    await updateUser(ctx, userId, { status });
    await profileChanged(ctx, userId);
    if (status === 'suspended') await announce(ctx, 'suspended', { userId });
  });
}
