import { and, eq, inArray, lte, sql } from 'drizzle-orm';
import { first } from './sql.js';
import { photos } from './tables/photos.js';

export const insertPhoto = ({ db }, values) => db.insert(photos).values(values);

export const findOwnPhoto = ({ db }, ownerId, id) =>
  first(
    db
      .select()
      .from(photos)
      .where(and(eq(photos.id, id), eq(photos.ownerId, ownerId))),
  );

/** Gives the references of those that the owner has. */
export function addHolder({ db }, { ownerId, ids, holder }) {
  return db
    .update(photos)
    .set({
      holders: sql`array_append(array_remove(${photos.holders}, ${holder}), ${holder})`,
      purgeAt: null,
    })
    .where(and(eq(photos.ownerId, ownerId), inArray(photos.id, ids)))
    .returning({
      id: photos.id,
      width: photos.width,
      height: photos.height,
      thumbhash: photos.thumbhash,
    });
}

function setHolders({ db, clock }, which, holders) {
  const purgeAt = sql`case when cardinality(${holders}) = 0 then ${clock.now().toISOString()}::timestamptz end`;
  return db.update(photos).set({ holders, purgeAt }).where(which);
}

export const removeHolder = (ctx, ids, holder) =>
  setHolders(ctx, inArray(photos.id, ids), sql`array_remove(${photos.holders}, ${holder})`);

export const keepOnlyEvidence = (ctx, ownerId) =>
  setHolders(
    ctx,
    eq(photos.ownerId, ownerId),
    sql`array(select holder from unnest(${photos.holders}) holder where holder like 'report:%')`,
  );

export function deleteDuePhotos({ db, clock }, limit) {
  const isDue = lte(photos.purgeAt, clock.now());
  const batch = db.select({ id: photos.id }).from(photos).where(isDue).limit(limit);
  return db
    .delete(photos)
    .where(and(isDue, inArray(photos.id, batch)))
    .returning({ id: photos.id });
}

/** Until this transaction ends no file is purged, so a backup finds every photo that its rows name. */
export const pausePurging = ({ db }) =>
  db.execute(sql`select pg_advisory_xact_lock(hashtext('purge'))`);

export async function mayPurge({ db }) {
  const { rows } = await db.execute(
    sql`select pg_try_advisory_xact_lock_shared(hashtext('purge')) as allowed`,
  );
  return rows[0].allowed;
}
