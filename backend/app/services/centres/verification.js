import { findActiveBooking, updateBooking } from '../../models/bookings.js';
import { changeRecord } from '../moderation/records.js';
import { setVerification } from '../standing.js';
import { refusal } from './refusals.js';

/** Gives the centre where the visit was. */
async function completeVisit(ctx, { userId, verification }, outcome) {
  if (verification === 'verified') throw refusal('alreadyVerified');
  if (verification !== 'pending') throw refusal('memberNotPending');
  const booking = await findActiveBooking(ctx, userId);
  if (booking) await updateBooking(ctx, booking.id, { state: 'completed', outcome });
  return booking?.centreId;
}

export function verifyMember(outer, staff, memberId, { document, checked = {} }) {
  return changeRecord(outer, staff, memberId, 'badgeGranted', async (ctx, { profile }) => {
    if (Object.entries(checked).some(([name, value]) => profile[name] !== value))
      throw refusal('detailsChanged');
    const centreId = await completeVisit(ctx, profile, 'verified');
    await setVerification(ctx, memberId, 'verified', { centreId });
    return { document, centreId };
  });
}

export function rejectMember(outer, staff, memberId, { reason }) {
  return changeRecord(outer, staff, memberId, 'badgeRefused', async (ctx, { profile }) => {
    const centreId = await completeVisit(ctx, profile, 'rejected');
    await setVerification(ctx, memberId, 'rejected', { reason });
    return { reason, centreId };
  });
}

export function revokeBadge(outer, staff, memberId, { reason }) {
  return changeRecord(outer, staff, memberId, 'badgeRevoked', async (ctx, { profile }) => {
    if (profile.verification !== 'verified') throw refusal('memberNotVerified');
    await setVerification(ctx, memberId, 'unverified', { reason });
    return { reason };
  });
}
