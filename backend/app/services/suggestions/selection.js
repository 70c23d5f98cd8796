// Who is on a member's list today. A list only ever holds 20, counting those since hidden or passed.
import { hash } from 'node:crypto';
import { DAILY_SUGGESTIONS } from '#rules/suggestions.js';
import { signInNeeded } from '../../errors.js';
import { addExposures } from '../../models/ranking/exposures.js';
import { findPerson } from '../../models/ranking/people.js';
import { rankSuggestions } from '../../models/suggestions/choices.js';
import { findList, findShownBefore, saveList } from '../../models/suggestions/lists.js';
import { lockUser } from '../../models/users.js';
import { inTransaction } from '../transaction.js';

const digestOf = ({ gender, criteria }) =>
  hash('sha256', JSON.stringify([gender, criteria]), 'base64url').slice(0, 16);

export const isCurrent = (list, member) => list?.chosenBy === digestOf(member);

export const isFull = (list) => list.memberIds.length === DAILY_SUGGESTIONS;

export async function requirePerson(ctx, userId) {
  const member = await findPerson(ctx, userId);
  if (!member) throw signInNeeded();
  return member;
}

/** Starts the day's list, tops up a short one, or replaces the unseen cards after a change of criteria. */
export function fillList(outer, userId, day) {
  return inTransaction(outer, async (ctx) => {
    await lockUser(ctx, userId);
    const member = await requirePerson(ctx, userId);
    const stored = await findList(ctx, userId, day);
    const seenIds = stored?.seenIds ?? [];
    const taken = isCurrent(stored, member) ? stored.memberIds : seenIds;
    const best = await rankSuggestions(ctx, member, {
      taken,
      limit: DAILY_SUGGESTIONS - taken.length,
      demoted: await findShownBefore(ctx, userId, day),
    });
    const added = best.map(({ id }) => id);
    if (isCurrent(stored, member) && added.length === 0) return { member, list: stored };

    const memberIds = [...taken, ...added];
    const list = { userId, day, memberIds, seenIds, chosenBy: digestOf(member) };
    await saveList(ctx, list);
    const newlyShown = added.filter((id) => !stored?.memberIds.includes(id));
    if (newlyShown.length > 0) await addExposures(ctx, newlyShown);
    return { member, list };
  });
}

/** What the member could change to lengthen a list that is not full. */
export async function whyShort(ctx, member, list) {
  const findsAnyone = async (person, options) =>
    (await rankSuggestions(ctx, person, { taken: list.memberIds, limit: 1, ...options })).length >
    0;
  const lenient = { ...member, criteria: { ...member.criteria, mustHaves: [] } };
  if (member.criteria.mustHaves.length > 0 && (await findsAnyone(lenient))) return 'mustHaves';
  return (await findsAnyone(member, { passed: true })) ? 'passes' : 'fewMembers';
}
