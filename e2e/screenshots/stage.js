import { sql } from 'drizzle-orm';
import { NICKNAME_LENGTH } from '#rules/nickname.js';
import { BIO_LENGTH } from '#rules/profile.js';
import { findUserByLogin } from '../../backend/app/models/users.js';
import { loadSampleData } from '../../backend/sample/index.js';
import { SAMPLE_LOGINS } from '../../backend/sample/signIns.js';
import { apiOf } from '../support/fixtures.js';

const filled = (words, length) => words.repeat(length).slice(0, length);

const sampleQueries = (me) => ({
  peer: sql`select peer_id as id from chat_seats join conversations on id = conversation_id
    where member_id = ${me} order by last_seq desc`,
  introduction: sql`select introduction_id as id from introduction_sides
    where user_id = ${me} order by at desc`,
  request: sql`select id from match_requests where state = 'open' order by owner_id`,
  event: sql`select id from events where state = 'open' order by start_at desc`,
  news: sql`select id from news where published_at is not null`,
  perk: sql`select id from perks where published order by valid_until desc`,
  question: sql`select id from perk_questions`,
  ticket: sql`select id from tickets order by tickets::text like ${`%${me}%`} desc`,
  report: sql`select id from reports`,
});

/** Fills the stand-in with the sample data, and with the two members whose names are hardest to fit. */
export async function setStage(standIn) {
  const { ctx } = standIn;
  await loadSampleData(ctx, () => {});
  const sample = (who) => findUserByLogin(ctx, SAMPLE_LOGINS[who]);
  const firstId = async (query) => (await ctx.db.execute(sql`${query} limit 1`)).rows[0].id;

  const longest = await standIn.member({
    nickname: filled('喜歡爬山看海的台南女孩', NICKNAME_LENGTH.max),
    bio: filled('週末常去郊山走走，也喜歡自己下廚。', BIO_LENGTH.max),
    verified: true,
  });
  const widest = await standIn.member({
    nickname: filled('WM', NICKNAME_LENGTH.max),
    bio: filled('WM', BIO_LENGTH.max),
    verified: true,
  });

  const me = (await sample('woman')).id;
  const ids = { me, longest: longest.id, widest: widest.id };
  for (const [name, query] of Object.entries(sampleQueries(me))) ids[name] = await firstId(query);
  return { standIn, api: apiOf(standIn), sample, firstId, ids, longest, widest };
}
