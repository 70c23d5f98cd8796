import { and, sql } from 'drizzle-orm';

/** One funnel for all proposals made in the period, one for each centre and one for each matchmaker. */
export async function countOutcomes({ db }, { from, until, centreId, matchmakerId }) {
  const { rows } = await db.execute(sql`
    with proposal as materialized (
      select centre_id, matchmaker_id, accepted_at, mutual_at, state = 'held' as held,
        case when state = 'held' and at = (select at from introductions earliest
            where earliest.request_id = meeting.request_id and earliest.state = 'held' order by at limit 1)
          then date_part('epoch', at - (select created_at from match_requests where id = meeting.request_id))
        end as seconds_waited
      from introductions meeting
      where ${and(
        sql`created_at >= ${from} and created_at < ${until}`,
        centreId && sql`centre_id = ${centreId}`,
        matchmakerId && sql`matchmaker_id = ${matchmakerId}`,
      )})
    select centre_id as "centreId", matchmaker_id as "matchmakerId",
      (select staff_name from users where id = matchmaker_id) as name,
      count(*)::int as proposed,
      count(accepted_at)::int as accepted,
      (count(*) filter (where held))::int as held,
      count(mutual_at)::int as mutual,
      round((percentile_cont(0.5) within group (order by seconds_waited) / 86400)::numeric, 1)::float8
        as "daysToFirstMeeting"
    from proposal
    group by grouping sets ((), (centre_id), (matchmaker_id))
    order by proposed desc, 1, 2`);
  return rows;
}
