// The day's list as it stands now: scores, must-haves and who may be seen are worked out on every read.
import { countMet, criteriaMet, meetsMustHaves, mustHavesHold, scoreOf } from '#rules/score.js';
import { shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { readCursor, writeCursor } from '../../models/paging.js';
import { findSuggestedPeople } from '../../models/suggestions/choices.js';
import { addSeen, findList } from '../../models/suggestions/lists.js';
import { lockUser } from '../../models/users.js';
import { presentMember } from '../members.js';
import { inTransaction } from '../transaction.js';
import { fillList, isCurrent, isFull, requirePerson, whyShort } from './selection.js';

const today = (ctx) => taiwanDate(ctx.clock.now());

/** With no `list` if today's has yet to be chosen, by today's criteria. */
async function findStanding(ctx, userId) {
  const [member, list] = await Promise.all([
    requirePerson(ctx, userId),
    findList(ctx, userId, today(ctx)),
  ]);
  return { member, list: isCurrent(list, member) ? list : undefined };
}

async function readCards(ctx, member, list) {
  const visible = await findSuggestedPeople(ctx, member.id, list.memberIds);
  const suited = visible.filter(
    (person) => person.gender !== member.gender && mustHavesHold(member, person),
  );
  const cards = suited
    .filter((person) => !person.passed)
    .map((person) => ({
      member: presentMember(ctx, person),
      score: scoreOf(member, person),
      theyMeet: criteriaMet(member.criteria, person),
      iMeet: countMet(criteriaMet(person.criteria, member)),
      seen: list.seenIds.includes(person.id),
      following: person.following,
      followsMe: person.followsMe,
      favourite: person.favourite,
    }))
    .sort((one, other) => other.score - one.score);
  return {
    cards,
    passed: suited.length - cards.length,
    someOutgrown: visible.some((person) => !meetsMustHaves(member.criteria, person)),
  };
}

export async function readSuggestions(ctx, userId, { cursor, limit }) {
  const start = cursor ? Number(readCursor(cursor, 1)[0]) : 0;
  const standing = await findStanding(ctx, userId);
  const { member, list } =
    standing.list && isFull(standing.list) ? standing : await fillList(ctx, userId, today(ctx));
  const { cards, passed, someOutgrown } = await readCards(ctx, member, list);
  const whyFullIsShort = someOutgrown ? 'dailyLimit' : null;
  return {
    items: cards.slice(start, start + limit),
    nextCursor: start + limit < cards.length ? writeCursor([start + limit]) : null,
    date: list.day,
    nextListAt: taiwanInstant(shiftDate(list.day, 1)),
    passed,
    shortBecause: isFull(list) ? whyFullIsShort : await whyShort(ctx, member, list),
  };
}

/** Chooses no list, so that a glance at Home does not count as having been shown anyone. */
export async function readProgress(ctx, userId) {
  const { member, list } = await findStanding(ctx, userId);
  if (!list) return { unseen: null };
  const { cards } = await readCards(ctx, member, list);
  return { unseen: cards.filter((card) => !card.seen).length };
}

export function markSeen(outer, userId, memberIds) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, userId);
    await addSeen(ctx, userId, today(ctx), memberIds);
  });
}
