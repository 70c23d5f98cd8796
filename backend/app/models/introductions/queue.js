// Rooms bound the live introductions, so all are read. Open requests come in index order, a page at most.
import { and, sql } from 'drizzle-orm';
import { LAPSE_WARNING } from '#rules/introduction.js';
import { QUEUE_COUNT_CAP, QUEUE_TASKS } from '#rules/matchRequest.js';
import { later } from '#rules/time.js';
import { readCursor, writeCursor } from '../paging.js';

const rank = (task) => sql.raw(String(QUEUE_TASKS.indexOf(task)));

function introductionTasks(now, filter) {
  const cases = [
    ['displaced', sql`displaced_at is not null`, sql`displaced_at`],
    ['outcomeDue', sql`meeting.state = 'accepted' and meeting.at <= ${now}`, sql`meeting.at`],
    ['anotherTime', sql`move_asked_at is not null`, sql`move_asked_at`],
    ['booked', sql`meeting.state = 'accepted'`, sql`accepted_at`],
    ['aboutToLapse', sql`lapses_at <= ${later(now, LAPSE_WARNING)}`, sql`meeting.created_at`],
    ['awaitingAnswers', sql`true`, sql`meeting.created_at`],
  ];
  const choose = (valueOf) =>
    sql`case ${sql.join(
      cases.map(([task, when, since]) => sql`when ${when} then ${valueOf(task, since)}`),
      sql` `,
    )} end`;
  return sql`(select ${choose(rank)} as rank, ${choose((_, since) => since)} as since,
      meeting.id, request.id as request_id
    from introductions meeting join match_requests request on request.id = meeting.request_id
    where ${and(sql`meeting.state in ('proposed', 'accepted')`, filter(sql`meeting.centre_id`))})`;
}

function requestTasks(task, filter, after, limit) {
  const owned = task === 'new' ? sql`owner_id is null` : sql`owner_id is not null`;
  const resumes = after?.[0] === QUEUE_TASKS.indexOf(task);
  return sql`(select ${rank(task)} as rank, waiting_since as since, id, id as request_id
    from match_requests request
    where ${and(
      sql`state = 'open'`,
      owned,
      filter(sql`centre_id`),
      resumes ? sql`(waiting_since, id) > ${after.slice(1)}` : undefined,
    )}
    order by waiting_since, id limit ${limit})`;
}

function allTasks({ clock }, { centreId, ownerId }, after, limit) {
  const ofOwner = ownerId === 'none' ? sql`owner_id is null` : sql`owner_id = ${ownerId}`;
  const filter = (centre) => and(centreId && sql`${centre} = ${centreId}`, ownerId && ofOwner);
  return sql`(${introductionTasks(clock.now(), filter)}
    union all ${requestTasks('new', filter, after, limit)}
    union all ${requestTasks('needsPartner', filter, after, limit)}) as tasks`;
}

/** Items are { task, since, id, requestId }, where `id` is the introduction's or else the request's. */
export async function pageTasks(ctx, { task, cursor, limit, ...filters }) {
  const after = cursor ? readCursor(cursor, 3) : undefined;
  const { rows } = await ctx.db.execute(sql`
    select rank, to_json(since) as since, id, request_id
    from ${allTasks(ctx, filters, after, limit + 1)}
    where ${and(sql`true`, task && sql`rank = ${rank(task)}`, after && sql`(rank, since, id) > ${after}`)}
    order by rank, tasks.since, id limit ${limit + 1}`);
  const last = rows[limit - 1];
  return {
    items: rows.slice(0, limit).map((row) => ({
      id: row.id,
      requestId: row.request_id,
      task: QUEUE_TASKS[row.rank],
      since: new Date(row.since),
    })),
    nextCursor: rows.length > limit ? writeCursor([last.rank, last.since, last.id]) : null,
  };
}

export async function countTasks(ctx, filters) {
  const { rows } = await ctx.db.execute(sql`
    select rank, least(count(*), ${QUEUE_COUNT_CAP})::int as tasks
    from ${allTasks(ctx, filters, undefined, QUEUE_COUNT_CAP)} group by rank`);
  return Object.fromEntries(
    QUEUE_TASKS.map((task, index) => [task, rows.find((row) => row.rank === index)?.tasks ?? 0]),
  );
}
