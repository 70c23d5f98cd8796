import { deletePosition, findPositions } from '../models/browsing/positions.js';
import { deleteView, deleteViewsOf } from '../models/browsing/views.js';
import { updateProfile } from '../models/profiles.js';
import { forgetPositionIfHidden } from '../services/browsing/nearby.js';
import { exportOwnLists } from '../services/browsing/ownLists.js';

export default {
  settingsChanged: (ctx, { userId }) => forgetPositionIfHidden(ctx, userId),

  // A suspended member's view stops counting towards popularity, so a blocker's must too.
  blocked: (ctx, { blockerId, blockedId }) => deleteView(ctx, blockerId, blockedId),

  async deleting(ctx, { userId }) {
    // First, so that a Nearby request under way cannot store the position again.
    await updateProfile(ctx, userId, { showNearby: false });
    await deletePosition(ctx, userId);
    await deleteViewsOf(ctx, userId);
  },

  async exporting(ctx, { userId }) {
    const [position = null] = await findPositions(ctx, [userId]);
    return { position, ...(await exportOwnLists(ctx, userId)) };
  },
};
