import { and, sql } from 'drizzle-orm';
import { among } from '../sql.js';

/** Sets `secondsWaited` on all the introductions of these requests. */
export const noteWaits = ({ db }, requestIds) =>
  db.execute(sql`update introductions meeting set seconds_waited = (
      select date_part('epoch', meeting.at - request.created_at) from match_requests request
      where request.id = meeting.request_id and meeting.state = 'held' and not exists (
        select 1 from introductions earlier
        where earlier.request_id = request.id and earlier.state = 'held' and earlier.at < meeting.at))
    where ${among(sql`meeting.request_id`, requestIds)}`);

/** One funnel for all proposals made in the period, one for each centre and one for each matchmaker. */
export async function countOutcomes({ db }, { from, until, centreId, matchmakerId }) {
  const { rows } = await db.execute(sql`
    select centre_id as "centreId", matchmaker_id as "matchmakerId",
      (select staff_name from users where id = matchmaker_id) as name,
      count(*)::int as proposed,
      count(accepted_at)::int as accepted,
      (count(*) filter (where state = 'held'))::int as held,
      count(mutual_at)::int as mutual,
      round((percentile_cont(0.5) within group (order by seconds_waited) / 86400)::numeric, 1)::float8
        as "daysToFirstMeeting"
    from introductions
    where ${and(
      sql`created_at >= ${from} and created_at < ${until}`,
      centreId && sql`centre_id = ${centreId}`,
      matchmakerId && sql`matchmaker_id = ${matchmakerId}`,
    )}
    group by grouping sets ((), (centre_id), (matchmaker_id))
    order by proposed desc, 1, 2`);
  return rows;
}
