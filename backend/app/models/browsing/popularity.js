import { sql } from 'drizzle-orm';
import { POPULARITY } from '#rules/members.js';
import { earlier } from '#rules/time.js';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
// Each rewrites a page of every index on profiles, and a chat message's commit waits for that log too.
const SAVED_TOGETHER = 20;

const countActive = (table, actor, condition = sql`true`) => sql`(
  select count(*) from ${sql.identifier(table)} as mark
  where mark.target_id = batch.user_id and ${condition}
    and not exists (select 1 from profiles as hidden
      where hidden.user_id = mark.${sql.identifier(actor)} and not hidden.listed))`;

/** Scores the next `size` members by id. Gives the last id, or null at the end, and the new scores. */
async function scoreBatch({ db, clock }, afterId, size) {
  const viewsSince = earlier(clock.now(), POPULARITY.viewsCountFor);
  const { rows } = await db.execute(sql`
    with scored as materialized (
      select user_id as id, popularity as was,
        ${countActive('follows', 'follower_id')}
        + ${countActive('list_entries', 'owner_id', sql`mark.kind = 'favourite'`)} * ${POPULARITY.perFavourite}
        + ${countActive('profile_views', 'viewer_id', sql`mark.at > ${viewsSince}`)} / ${POPULARITY.viewersPerPoint}
        as score
      from profiles as batch where user_id > ${afterId} order by user_id limit ${size}
    )
    select (select id from scored order by id desc limit 1) as "lastId",
      coalesce((select json_agg(scored) from scored where score <> was), '[]') as changed`);
  return rows[0];
}

const saveScores = ({ db }, scores) =>
  db.execute(sql`update profiles set popularity = score
    from json_to_recordset(${JSON.stringify(scores)}::text::json) as scored(id uuid, score int)
    where user_id = scored.id`);

export async function recomputePopularity(ctx, batchSize = 500) {
  let afterId = NIL_ID;
  while (afterId) {
    const { lastId, changed } = await scoreBatch(ctx, afterId, batchSize);
    while (changed.length > 0) await saveScores(ctx, changed.splice(0, SAVED_TOGETHER));
    afterId = lastId;
    // The embedded database answers without leaving the event loop, which would starve requests.
    await new Promise(setImmediate);
  }
}
