import { sql } from 'drizzle-orm';
import { NICKNAME_LENGTH } from '#rules/nickname.js';
import { BIO_LENGTH } from '#rules/profile.js';
import { findUserByLogin } from '../../backend/app/models/users.js';
import { SAMPLE_LOGINS } from '../../backend/sample/signIns.js';

const list = (paths) => paths.trim().split(/\s+/);
const filled = (words, length) => words.repeat(length).slice(0, length);

async function sampleIds(ctx, me) {
  const queries = {
    peer: sql`select peer_id as id from chat_seats join conversations on id = conversation_id
      where member_id = ${me} order by last_seq desc`,
    introduction: sql`select introduction_id as id from introduction_sides
      where user_id = ${me} order by at desc`,
    met: sql`select introduction_id as id from introduction_sides where user_id = ${me} order by at`,
    request: sql`select id from match_requests where state = 'open' order by owner_id`,
    event: sql`select id from events where state = 'open' order by start_at desc`,
    news: sql`select id from news where published_at is not null`,
    perk: sql`select id from perks where published order by valid_until desc`,
    question: sql`select id from perk_questions`,
    ticket: sql`select id from tickets order by tickets::text like ${`%${me}%`} desc`,
    report: sql`select id from reports`,
  };
  const ids = { me };
  for (const [name, query] of Object.entries(queries))
    ids[name] = (await ctx.db.execute(sql`${query} limit 1`)).rows[0].id;
  return ids;
}

const MEMBER = list(`
  discover?pane=nearby discover?pane=search chats chats?pane=friends
  chats?pane=requests chats/with/:peer introductions introductions/:introduction
  introductions/:met/feedback match-request members/:peer home discover me events events/:event registrations
  members ranking new-this-week notifications chats/archive chats/search chats/report passes
  me/card me/visitors me/favourites me/blacklist me/profile me/criteria centres news news/:news
  perks perks/:perk settings support support/new support/tickets/:ticket`);

const CONSOLE = list(`
  console console/members console/members/:me console/bookings console/matchmaking
  console/matchmaking/:request console/match-files/:me console/introductions/:introduction
  console/day-board console/outcomes console/tickets/:ticket console/perk-questions/:question
  console/events/:event console/edit-events/:event console/perks/:perk console/edit-perks
  console/news/:news console/edit-news console/reports/:report console/centres/taipei
  console/audit`);

const MAIN = list('home discover chats introductions events me notifications');

/** A tour is one account's walk through `paths`, in which `:name` stands for one of `ids`. */
export async function planTours(standIn) {
  const sample = (who) => findUserByLogin(standIn.ctx, SAMPLE_LOGINS[who]);
  const woman = await sample('woman');
  const longest = await standIn.member({
    nickname: filled('喜歡爬山看海的台南女孩', NICKNAME_LENGTH.max),
    bio: filled('週末常去郊山走走，也喜歡自己下廚。', BIO_LENGTH.max),
    verified: true,
  });
  const ids = { ...(await sampleIds(standIn.ctx, woman.id)), longest: longest.id };
  const tours = {
    member: { account: woman, paths: MEMBER },
    console: { account: await sample('staff'), paths: CONSOLE, wide: true },
    guest: { paths: list('sign-in sign-up reset-password legal/terms') },
    newcomer: { account: await standIn.account(), paths: ['welcome'] },
    unverified: {
      account: await sample('unverified'),
      paths: list('me introductions centres centres/taipei/book'),
    },
    suspended: { account: await standIn.account({ status: 'suspended' }), paths: ['support'] },
    empty: {
      account: await standIn.member({ verified: true }),
      paths: list('chats introductions registrations notifications me/favourites support'),
    },
    longest: { account: longest, paths: list('me me/card me/profile') },
    'longest-seen': {
      account: await sample('man'),
      paths: list('members/:longest chats/with/:longest new-this-week'),
    },
    error: { account: woman, paths: MAIN, trouble: 'error' },
    offline: { account: woman, paths: MAIN, trouble: 'offline' },
    large: {
      account: woman,
      paths: [...MAIN, ...list('chats/with/:peer introductions/:introduction members/:peer')],
      largeText: true,
    },
  };
  return { tours, ids };
}
