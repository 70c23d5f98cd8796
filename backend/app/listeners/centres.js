import {
  bookingsOf,
  eraseStaffNotes,
  findActiveBooking,
  updateBooking,
} from '../models/bookings.js';
import { deleteResetCode } from '../models/resetCodes.js';
import { dropBooking } from '../services/centres/bookings.js';
import { CANCELLED_BY_CENTRE } from '../services/centres/desk.js';
import { recordChanged } from '../services/moderation/records.js';

export default {
  async suspended(ctx, { userId }) {
    const booking = await findActiveBooking(ctx, userId);
    if (booking) await dropBooking(ctx, booking, CANCELLED_BY_CENTRE);
  },

  async deleting(ctx, { userId }) {
    const booking = await findActiveBooking(ctx, userId);
    if (booking)
      await updateBooking(ctx, booking.id, { state: 'cancelled', cancelledBy: 'member' });
    await eraseStaffNotes(ctx, userId);
    await deleteResetCode(ctx, userId);
    await recordChanged(ctx, userId);
  },

  async exporting(ctx, { userId }) {
    const shown = ({ centreId, slotStart, state, outcome }) => ({
      centreId,
      slotStart,
      state,
      outcome,
    });
    return { bookings: (await bookingsOf(ctx, userId)).map(shown) };
  },
};
