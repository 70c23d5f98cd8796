import { sql } from 'drizzle-orm';
import { NICKNAME_LENGTH } from '#rules/nickname.js';
import { setStatus } from '../../../backend/app/services/standing.js';
import { TICKET } from '../../../backend/test/support/community.js';

const introductionsWhere = (column, condition) =>
  sql`select ${sql.raw(column)} as id from introductions where ${condition} order by at, room`;
const WANTS_MOVE = sql`state = 'proposed' and move_asked_at is not null`;

let suspensions = 0;

/** Picks, from the sample data, a case of each kind of work. */
export async function arrangeDesk({ standIn, firstId }) {
  const queries = {
    due: introductionsWhere('id', sql`state = 'accepted' and at < ${standIn.now()}`),
    mutual: introductionsWhere('id', sql`mutual_at is not null`),
    moving: introductionsWhere('id', WANTS_MOVE),
    movingRequest: introductionsWhere('request_id', WANTS_MOVE),
    visitor: sql`select user_id as id from bookings where state = 'requested' order by slot_start`,
  };
  // Several tours share a server, and the record shows the login.
  const login = `suspended${++suspensions}@example.com`;
  const ids = { suspended: (await standIn.member({ login })).id };
  await setStatus(standIn.ctx, ids.suspended, 'suspended');
  for (const [name, query] of Object.entries(queries)) ids[name] = await firstId(query);
  return { ids };
}

/** A woman and a man with the longest nicknames, who turn up all over the console. */
export async function arrangeLongNames({ standIn, sample, api }) {
  const named = (words, gender) =>
    standIn.member({
      nickname: words.repeat(NICKNAME_LENGTH.max).slice(0, NICKNAME_LENGTH.max),
      login: `long-name-${gender}@example.com`,
      gender,
      verified: true,
    });
  const [woman, man] = [await named('假日喜歡騎車看海', 'female'), await named('MW', 'male')];
  const ask = (member) => api(member, 'POST', '/match-requests', { centreId: 'taipei' });
  const [arranging, request] = [await ask(woman), await ask(man)];
  await api(await sample('staff'), 'POST', '/staff/introductions', {
    requestId: arranging.id,
    partnerId: man.id,
    centreId: 'taipei',
    room: 'C',
    at: '2027-03-09T15:00:00+08:00',
  });
  const ticket = await api(man, 'POST', '/tickets', TICKET);
  const report = await api(woman, 'POST', `/members/${man.id}/reports`, { reason: 'harassment' });
  return {
    ids: {
      member: man.id,
      request: request.id,
      arranging: arranging.id,
      ticket: ticket.id,
      report: report.id,
    },
  };
}
