import { deleteCandidate, refreshCandidate } from '../models/ranking/encoding.js';
import { deleteExposure } from '../models/ranking/exposures.js';

export default {
  profileChanged: (ctx, { userId }) => refreshCandidate(ctx, userId),

  async deleting(ctx, { userId }) {
    await deleteCandidate(ctx, userId);
    await deleteExposure(ctx, userId);
  },
};
