import {
  and,
  asc,
  desc,
  eq,
  gt,
  gte,
  inArray,
  isNotNull,
  isNull,
  lt,
  lte,
  ne,
  or,
  sql,
} from 'drizzle-orm';
import { BOOKED_STATES, LIVE_STATES, REPORTABLE_DAYS } from '#rules/introduction.js';
import { endOf, roomFreeAfter } from '#rules/introductionSlots.js';
import { DAY, earlier } from '#rules/time.js';
import { fetchPage } from '../paging.js';
import { lockName } from '../sql.js';
import { users } from '../tables/accounts.js';
import {
  introductionEvents as events,
  introductions,
  introductionSides as sides,
  matchRequests,
} from '../tables/introductions.js';

/**
 * Held by whoever changes a request or an introduction, after any lock on a user or a pair. Fifteen
 * rooms make few writes, and one lock leaves no order to get wrong.
 */
export const lockDiary = (ctx) => lockName(ctx, 'introductions');

const involves = (userId) =>
  sql`${introductions.id} in (select introduction_id from introduction_sides where user_id = ${userId})`;
const isLive = inArray(introductions.state, LIVE_STATES);
const startsWithin = (from, until) => and(gte(introductions.at, from), lt(introductions.at, until));

/** Whole introductions, as the state machine takes them, with the request's present matchmaker. */
async function load({ db }, where) {
  const rows = await db
    .select({ introduction: introductions, ownerId: users.id, ownerName: users.staffName })
    .from(introductions)
    .innerJoin(matchRequests, eq(matchRequests.id, introductions.requestId))
    .leftJoin(users, eq(users.id, matchRequests.ownerId))
    .where(where)
    .orderBy(asc(introductions.at), asc(introductions.id));
  if (rows.length === 0) return [];
  const ids = rows.map(({ introduction }) => introduction.id);
  const sideRows = await db.select().from(sides).where(inArray(sides.introductionId, ids));
  const byKey = new Map(sideRows.map((side) => [side.introductionId + side.userId, side]));
  return rows.map(({ introduction, ...owner }) => ({
    ...introduction,
    ...owner,
    sides: [introduction.memberId, introduction.partnerId].map((userId) =>
      byKey.get(introduction.id + userId),
    ),
  }));
}

export const findIntroductions = (ctx, ids) => load(ctx, inArray(introductions.id, ids));
export const findIntroduction = async (ctx, id) => (await findIntroductions(ctx, [id]))[0];
export const introductionsOf = (ctx, userId) => load(ctx, involves(userId));
export const liveOfMember = (ctx, userId) => load(ctx, and(isLive, involves(userId)));

export const liveBetween = (ctx, one, other) =>
  load(ctx, and(isLive, involves(one), involves(other)));

export const liveOfRequest = (ctx, requestId) =>
  load(ctx, and(isLive, eq(introductions.requestId, requestId)));

export const upcomingAtCentre = (ctx, centreId) =>
  load(
    ctx,
    and(isLive, eq(introductions.centreId, centreId), gte(introductions.at, ctx.clock.now())),
  );

export const overdueProposals = (ctx) =>
  load(ctx, and(eq(introductions.state, 'proposed'), lte(introductions.lapsesAt, ctx.clock.now())));

export const acceptedWithin = (ctx, from, until) =>
  load(ctx, and(eq(introductions.state, 'accepted'), startsWithin(from, until)));

export const onBoard = (ctx, centreId, from, until) =>
  load(
    ctx,
    and(
      eq(introductions.centreId, centreId),
      startsWithin(from, until),
      or(inArray(introductions.state, BOOKED_STATES), eq(introductions.endReason, 'noShow')),
    ),
  );

/** What stands in the way of a meeting of these members at this centre, without its sides. */
export function bookedMeetings({ db }, { centreId, memberIds, from, until, exceptId }) {
  const select = (which) =>
    db
      .select()
      .from(introductions)
      .where(
        and(
          which,
          startsWithin(from, until),
          inArray(introductions.state, BOOKED_STATES),
          exceptId && ne(introductions.id, exceptId),
        ),
      );
  const [one, other] = memberIds.map((id) => select(involves(id)));
  return select(eq(introductions.centreId, centreId)).union(one).union(other);
}

const awaitsMember = or(
  inArray(sides.state, LIVE_STATES),
  and(eq(sides.state, 'held'), isNull(sides.feedback)),
);
const BOXES = { current: awaitsMember, past: sql`not ${awaitsMember}` };

export const pageIntroductionIds = ({ db }, userId, { box, ...page }) =>
  fetchPage(
    db.select({ id: sides.introductionId, at: sides.at }).from(sides),
    {
      where: and(eq(sides.userId, userId), BOXES[box]),
      by: [sides.at, sides.introductionId],
      keyOf: (row) => [row.at, row.id],
      ascending: box === 'current',
      present: (row) => row.id,
    },
    page,
  );

const withEnds = (introduction) => ({
  ...introduction,
  endsAt: endOf(introduction),
  roomFreeAt: roomFreeAfter(introduction),
});

export async function insertIntroductions({ db }, list) {
  const rows = list.map(withEnds);
  const sideRows = rows.flatMap(({ id, state, at, endsAt, sides: both }) =>
    both.map((side) => ({ ...side, introductionId: id, state, at, endsAt })),
  );
  await db.insert(introductions).values(rows);
  await db.insert(sides).values(sideRows);
}

export async function updateIntroduction({ db }, introduction) {
  const { id, sides: both, ownerId, ownerName, ...row } = withEnds(introduction);
  await db.update(introductions).set(row).where(eq(introductions.id, id));
  for (const { userId, answer, reason, wantsMove, arrivedAt, noShow, feedback } of both) {
    await db
      .update(sides)
      .set({ answer, reason, wantsMove, arrivedAt, noShow, feedback })
      .where(and(eq(sides.introductionId, id), eq(sides.userId, userId)));
  }
}

export const insertEvents = ({ db }, rows) => db.insert(events).values(rows);

export const historyOf = ({ db }, introductionId) =>
  db
    .select({ event: events, staffName: users.staffName })
    .from(events)
    .leftJoin(users, eq(users.id, events.actorId))
    .where(eq(events.introductionId, introductionId))
    .orderBy(asc(events.position));

const reportableSince = (clock) => earlier(clock.now(), REPORTABLE_DAYS * DAY);

/**
 * Everyone the member met lately, hidden or not, as { memberId, nickname, at }. A meeting counts
 * even if a block ended it before staff had marked it held.
 */
export const peopleMet = ({ db, clock }, userId) =>
  db
    .select({ memberId: sides.userId, nickname: sides.nickname, at: sides.at })
    .from(introductions)
    .innerJoin(sides, and(eq(sides.introductionId, introductions.id), ne(sides.userId, userId)))
    .where(
      and(
        involves(userId),
        isNotNull(introductions.acceptedAt),
        gte(introductions.at, reportableSince(clock)),
        lte(introductions.at, sql`coalesce(${introductions.endedAt}, ${clock.now()})`),
        sql`${introductions.endReason} is distinct from 'noShow'`,
      ),
    )
    .orderBy(desc(introductions.at));

export const forgetOldNicknames = ({ db, clock }) =>
  db
    .update(sides)
    .set({ nickname: null })
    .where(and(isNotNull(sides.nickname), lt(sides.at, reportableSince(clock))));

/** Leaves the times and outcomes, which are the other member's record too. */
export async function eraseWordsOf({ db, clock }, userId) {
  // A meeting that never came gives nobody a reason to report them by name.
  await db
    .update(sides)
    .set({ nickname: null })
    .where(and(eq(sides.userId, userId), gt(sides.at, clock.now())));
  await db.update(introductions).set({ note: '' }).where(involves(userId));
  await db.update(sides).set({ reason: '', feedback: null }).where(eq(sides.userId, userId));
  const theirs = db
    .select({ id: sides.introductionId })
    .from(sides)
    .where(eq(sides.userId, userId));
  await db
    .update(events)
    .set({ reason: '' })
    .where(and(inArray(events.introductionId, theirs), eq(events.actorId, userId)));
}
