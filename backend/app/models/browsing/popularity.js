import { sql } from 'drizzle-orm';
import { POPULARITY } from '#rules/members.js';
import { earlier } from '#rules/time.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';

const countActive = (table, actor, condition = sql`true`) => sql`(
  select count(*) from ${sql.identifier(table)} as mark
  where mark.target_id = batch.user_id and ${condition}
    and not exists (select 1 from profiles as hidden
      where hidden.user_id = mark.${sql.identifier(actor)} and not hidden.listed))`;

/** Scores the next `size` members by id, and gives the last one's id, or null at the end. */
async function scoreBatch({ db, clock }, afterId, size) {
  const viewsSince = earlier(clock.now(), POPULARITY.viewsCountFor);
  const { rows } = await db.execute(sql`
    with scored as materialized (
      select user_id, popularity as was,
        ${countActive('follows', 'follower_id')}
        + ${countActive('list_entries', 'owner_id', sql`mark.kind = 'favourite'`)} * ${POPULARITY.perFavourite}
        + ${countActive('profile_views', 'viewer_id', sql`mark.at > ${viewsSince}`)} / ${POPULARITY.viewersPerPoint}
        as score
      from profiles as batch where user_id > ${afterId} order by user_id limit ${size}
    ), changed as (
      update profiles set popularity = score from scored
      where profiles.user_id = scored.user_id and score <> was
    )
    select user_id as id from scored order by user_id desc limit 1`);
  return rows[0]?.id ?? null;
}

/** Each batch is a transaction of its own, so that no profile stays locked for long. */
export async function recomputePopularity(ctx, batchSize = 500) {
  let afterId = NIL_ID;
  while (afterId) {
    afterId = await scoreBatch(ctx, afterId, batchSize);
    // The embedded database answers without leaving the event loop, which would starve requests.
    await new Promise(setImmediate);
  }
}
