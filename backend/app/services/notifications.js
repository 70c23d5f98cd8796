import { insertNotifications, markRead, notificationsOf } from '../models/notifications.js';
import { publishChange, publishEach } from '../realtime/publish.js';

const BATCH = 500;

/**
 * Stores and pushes { userId, kind, params?, aboutMemberId?, onceKey? }. Nobody gets one `onceKey`
 * twice. `params` hold ids and times; never a message's text or another member's name.
 */
export async function notifyEach(ctx, notices) {
  for (let start = 0; start < notices.length; start += BATCH) {
    const shown = await insertNotifications(ctx, notices.slice(start, start + BATCH));
    await publishEach(
      ctx,
      shown.map(({ userId, position, ...notification }) => ({
        to: [userId],
        frame: { type: 'notification', notification },
      })),
    );
  }
}

export const notify = (ctx, notice) => notifyEach(ctx, [notice]);

export async function readNotifications(ctx, userId, ids) {
  await markRead(ctx, userId, ids);
  await publishChange(ctx, [userId], ['Notifications']);
}

export async function exportNotifications(ctx, userId) {
  const rows = await notificationsOf(ctx, userId);
  return rows.map(({ kind, nickname, read, createdAt }) => ({ kind, nickname, read, createdAt }));
}
