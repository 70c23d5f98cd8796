import { deleteCandidate, refreshCandidate, renewActivity } from '../models/ranking/encoding.js';
import { deleteExposure } from '../models/ranking/exposures.js';

export default {
  profileChanged: (ctx, { userId }) => refreshCandidate(ctx, userId),
  returned: (ctx, { userId, at }) => renewActivity(ctx, userId, at),

  async deleting(ctx, { userId }) {
    await deleteCandidate(ctx, userId);
    await deleteExposure(ctx, userId);
  },
};
