import { deleteListsOf } from '../models/suggestions/lists.js';
import { deletePassesOf } from '../models/suggestions/passes.js';
import { publishChange } from '../realtime/publish.js';
import { exportPasses } from '../services/suggestions/passes.js';

export default {
  criteriaChanged: (ctx, { userId }) => publishChange(ctx, [userId], ['Suggestions']),

  async deleting(ctx, { userId }) {
    await deleteListsOf(ctx, userId);
    await deletePassesOf(ctx, userId);
  },

  exporting: async (ctx, { userId }) => ({ passes: await exportPasses(ctx, userId) }),
};
