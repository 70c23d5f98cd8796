import { exportNotifications } from '../services/notifications.js';

export default {
  exporting: async (ctx, { userId }) => ({ notifications: await exportNotifications(ctx, userId) }),
};
