import { isDeepStrictEqual } from 'node:util';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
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
import { alias } from 'drizzle-orm/pg-core';
import { CONTACT_MEMORY } from '#rules/chat.js';
import { BOOKED_STATES, LIVE_STATES } from '#rules/introduction.js';
import { endOf, roomFreeAfter } from '#rules/introductionSlots.js';
import { earlier } from '#rules/time.js';
import { fetchPage } from '../paging.js';
import { prepared } from '../prepared.js';
import { among, first, lockName } from '../sql.js';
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
  sql`${introductions.id} = any(array(select introduction_id from introduction_sides where user_id = ${userId}))`;
// Inlined, so that a shared plan can use the partial indexes.
const isIn = (states) => inArray(introductions.state, states).inlineParams();
const isLive = isIn(LIVE_STATES);
const startsWithin = (from, until) => and(gte(introductions.at, from), lt(introductions.at, until));

const [memberSide, partnerSide] = ['member_side', 'partner_side'].map((name) => alias(sides, name));
const sideOf = (side, userId) =>
  and(eq(side.introductionId, introductions.id), eq(side.userId, userId));

const selectWhole = ({ db }, where) =>
  db
    .select({
      ...getTableColumns(introductions),
      memberSide,
      partnerSide,
      ownerId: users.id,
      ownerName: users.staffName,
    })
    .from(introductions)
    .innerJoin(memberSide, sideOf(memberSide, introductions.memberId))
    .innerJoin(partnerSide, sideOf(partnerSide, introductions.partnerId))
    .innerJoin(matchRequests, eq(matchRequests.id, introductions.requestId))
    .leftJoin(users, eq(users.id, matchRequests.ownerId))
    .where(where)
    .orderBy(asc(introductions.at), asc(introductions.id));

/** Finds whole introductions, as the state machine takes them, with the request's present matchmaker. */
function finder(conditionOn) {
  const find = prepared((ctx, ...values) => selectWhole(ctx, conditionOn(...values)));
  return async (...values) =>
    (await find(...values)).map(({ memberSide: one, partnerSide: other, ...row }) => ({
      ...row,
      sides: [one, other],
    }));
}

const findById = finder((id) => eq(introductions.id, id));
export const findIntroduction = (ctx, id) => first(findById(ctx, id));
export const findIntroductions = finder((ids) => among(introductions.id, ids));
export const introductionsOf = finder(involves);
export const liveOfMember = finder((userId) => and(isLive, involves(userId)));
export const liveBetween = finder((one, other) => and(isLive, involves(one), involves(other)));
export const liveOfRequest = finder((requestId) =>
  and(isLive, eq(introductions.requestId, requestId)),
);

export const proposalsOverdueAt = finder((now) =>
  and(isIn(['proposed']), lte(introductions.lapsesAt, now)),
);

export const acceptedWithin = finder((from, until) =>
  and(isIn(['accepted']), startsWithin(from, until)),
);

export const onBoard = finder((centreId, from, until) =>
  and(
    eq(introductions.centreId, centreId),
    startsWithin(from, until),
    isIn([...BOOKED_STATES, 'cancelled']),
  ),
);

/** Only where and when each is, and whether that was found not to fit. */
export function upcomingAtCentre({ db, clock }, centreId) {
  const { id, room, at, minutes, displacedAt } = introductions;
  return db
    .select({ id, room, at, minutes, displacedAt })
    .from(introductions)
    .where(and(isLive, eq(introductions.centreId, centreId), gte(at, clock.now())));
}

const findBooked = prepared(({ db }, centreId, oneId, otherId, from, until) => {
  const { id, memberId, partnerId, room, at, minutes, endsAt, roomFreeAt } = introductions;
  const select = (which) =>
    db
      .select({
        id,
        memberId,
        partnerId,
        centreId: introductions.centreId,
        room,
        at,
        minutes,
        endsAt,
        roomFreeAt,
      })
      .from(introductions)
      .where(and(which, startsWithin(from, until), isIn(BOOKED_STATES)));
  return select(eq(introductions.centreId, centreId))
    .union(select(involves(oneId)))
    .union(select(involves(otherId)));
});

/** What stands in the way of a meeting of these two members at this centre, without its sides. */
export const bookedMeetings = async (ctx, { centreId, memberIds, from, until, exceptId }) =>
  (await findBooked(ctx, centreId, ...memberIds, from, until)).filter(({ id }) => id !== exceptId);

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

/** Writes only the columns that differ, if any do. */
async function updateChanged({ db }, table, which, before, after) {
  const changed = Object.keys(getTableColumns(table))
    .filter((name) => after[name] !== undefined && !isDeepStrictEqual(before[name], after[name]))
    .map((name) => [name, after[name]]);
  if (changed.length > 0) await db.update(table).set(Object.fromEntries(changed)).where(which);
}

export async function updateIntroduction(ctx, before, after) {
  const { id } = before;
  await updateChanged(ctx, introductions, eq(introductions.id, id), before, withEnds(after));
  for (const [index, side] of after.sides.entries()) {
    const isThisSide = and(eq(sides.introductionId, id), eq(sides.userId, side.userId));
    await updateChanged(ctx, sides, isThisSide, before.sides[index], side);
  }
}

export const insertEvents = ({ db }, rows) => db.insert(events).values(rows);

export const historyOf = prepared(({ db }, introductionId) =>
  db
    .select({ event: events, staffName: users.staffName })
    .from(events)
    .leftJoin(users, eq(users.id, events.actorId))
    .where(eq(events.introductionId, introductionId))
    .orderBy(asc(events.position)),
);

const reportableSince = (clock) => earlier(clock.now(), CONTACT_MEMORY);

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
