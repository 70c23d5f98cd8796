import { and, eq, gt, lte } from 'drizzle-orm';
import { first } from './sql.js';
import { resetCodes } from './tables/moderation.js';

export const replaceResetCode = ({ db }, values) =>
  db
    .insert(resetCodes)
    .values(values)
    .onConflictDoUpdate({ target: resetCodes.userId, set: values });

export const findLiveResetCode = ({ db, clock }, userId) =>
  first(
    db
      .select()
      .from(resetCodes)
      .where(and(eq(resetCodes.userId, userId), gt(resetCodes.expiresAt, clock.now()))),
  );

export const deleteResetCode = ({ db }, userId) =>
  db.delete(resetCodes).where(eq(resetCodes.userId, userId));

export const forgetExpiredResetCodes = ({ db, clock }) =>
  db.delete(resetCodes).where(lte(resetCodes.expiresAt, clock.now()));
