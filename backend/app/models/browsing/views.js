import { and, eq, or } from 'drizzle-orm';
import { profileViews } from '../tables/members.js';

export function recordView({ db, clock }, viewerId, targetId) {
  const at = clock.now();
  return db
    .insert(profileViews)
    .values({ viewerId, targetId, at })
    .onConflictDoUpdate({ target: [profileViews.viewerId, profileViews.targetId], set: { at } });
}

export const deleteView = ({ db }, viewerId, targetId) =>
  db
    .delete(profileViews)
    .where(and(eq(profileViews.viewerId, viewerId), eq(profileViews.targetId, targetId)));

export const deleteViewsOf = ({ db }, userId) =>
  db
    .delete(profileViews)
    .where(or(eq(profileViews.viewerId, userId), eq(profileViews.targetId, userId)));
