import { and, sql } from 'drizzle-orm';

/** One funnel for all proposals made in the period, one for each centre and one for each matchmaker. */
export async function countOutcomes({ db }, { from, until, centreId, matchmakerId }) {
  const { rows } = await db.execute(sql`
    select meeting.centre_id as "centreId", matchmaker.id as "matchmakerId", matchmaker.staff_name as name,
      count(*)::int as proposed,
      count(meeting.accepted_at)::int as accepted,
      (count(*) filter (where meeting.state = 'held'))::int as held,
      count(meeting.mutual_at)::int as mutual,
      round((percentile_cont(0.5) within group (
          order by extract(epoch from meeting.at - request.created_at) / 86400)
        filter (where meeting.state = 'held' and not exists (
          select 1 from introductions earlier
          where earlier.request_id = meeting.request_id and earlier.state = 'held' and earlier.at < meeting.at))
        )::numeric, 1)::float8 as "daysToFirstMeeting"
    from introductions meeting
      join match_requests request on request.id = meeting.request_id
      join users matchmaker on matchmaker.id = meeting.matchmaker_id
    where ${and(
      sql`meeting.created_at >= ${from} and meeting.created_at < ${until}`,
      centreId && sql`meeting.centre_id = ${centreId}`,
      matchmakerId && sql`meeting.matchmaker_id = ${matchmakerId}`,
    )}
    group by grouping sets ((), (meeting.centre_id), (matchmaker.id, matchmaker.staff_name))
    order by proposed desc, 1, 2`);
  return rows;
}
