import { forgetRegistrations, releaseSeats, reseat } from '../services/events/seats.js';
import { exportRegistrations } from '../services/events/views.js';

export default {
  badgeRevoked: (ctx, { userId }) => releaseSeats(ctx, userId, (event) => event.verifiedOnly),
  suspended: (ctx, { userId }) => releaseSeats(ctx, userId),
  profileChanged: (ctx, { userId }) => reseat(ctx, userId),
  deleting: (ctx, { userId }) => forgetRegistrations(ctx, userId),
  exporting: (ctx, { userId }) => exportRegistrations(ctx, userId),
};
