// Every change to an introduction. `sides` holds the requester, then the partner.
import { isLive, LAST_ANSWER_BEFORE, sideOf, TIME_TO_ANSWER } from './introduction.js';
import { earlier, later, taiwanDate } from './time.js';

const UNANSWERED = { answer: null, reason: '', wantsMove: false, arrivedAt: null, feedback: null };

const refuse = (refused) => ({ refused });
const lastAnswerTime = (at) => earlier(at, LAST_ANSWER_BEFORE);

const withSide = (introduction, userId, change) => ({
  ...introduction,
  sides: introduction.sides.map((side) => (side.userId === userId ? { ...side, ...change } : side)),
});

function invite(introduction, now) {
  const respondBy = new Date(Math.min(later(now, TIME_TO_ANSWER), lastAnswerTime(introduction.at)));
  return {
    ...introduction,
    state: 'proposed',
    version: introduction.version + 1,
    respondBy,
    lapsesAt: respondBy,
    acceptedAt: null,
    moveAskedAt: null,
    displacedAt: null,
    sides: introduction.sides.map((side) => ({ ...side, ...UNANSWERED })),
  };
}

const end = (introduction, endReason, endedBy, now) => ({
  ...introduction,
  state: endReason === 'declined' ? 'declined' : 'cancelled',
  endReason,
  endedBy: endedBy ?? null,
  endedAt: now,
});

function trackMoveWish(introduction, now) {
  const isWanted = introduction.sides.some((side) => side.wantsMove);
  return { ...introduction, moveAskedAt: isWanted ? (introduction.moveAskedAt ?? now) : null };
}

export const isOverdue = ({ state, lapsesAt }, now) => state === 'proposed' && now >= lapsesAt;

export const hasMet = ({ state, at, displacedAt }, now) =>
  state === 'held' || (state === 'accepted' && !displacedAt && now >= at);

export const bothWantMore = ({ state, sides }) =>
  state === 'held' && sides.every(({ feedback }) => feedback?.tookPlace && feedback.meetAgain);

/** Why staff cannot yet record what happened at the meeting, if they cannot. */
function outcomeRefusal(introduction, now) {
  if (introduction.state === 'proposed') return refuse('notBothAccepted');
  if (!isLive(introduction)) return refuse('introductionOver');
  return now < introduction.at ? refuse('notStarted') : null;
}

const ACTIONS = {
  answer(introduction, { by, answer, reason = '' }, now) {
    const isRepeat = sideOf(introduction, by).answer === answer;
    if (isRepeat && answer === 'decline') return introduction;
    if (!isLive(introduction)) return refuse('introductionOver');
    if (isRepeat && answer === 'accept') return introduction;
    if (introduction.state === 'accepted') return refuse('alreadyConfirmed');

    const wantsMove = answer === 'anotherTime';
    const next = trackMoveWish(withSide(introduction, by, { answer, reason, wantsMove }), now);
    if (answer === 'decline') return end(next, 'declined', by, now);
    if (next.sides.every((side) => side.answer === 'accept'))
      return { ...next, state: 'accepted', acceptedAt: now };
    // With both answers in, only the matchmaker is awaited, and has until the last moment.
    return next.sides.every((side) => side.answer)
      ? { ...next, lapsesAt: lastAnswerTime(next.at) }
      : next;
  },

  askToMove(introduction, { by, reason = '' }, now) {
    if (!isLive(introduction)) return refuse('introductionOver');
    if (introduction.state !== 'accepted') return refuse('notBothAccepted');
    if (now >= introduction.at) return refuse('alreadyStarted');
    return trackMoveWish(withSide(introduction, by, { wantsMove: true, reason }), now);
  },

  keepTime(introduction) {
    if (introduction.state !== 'accepted') return refuse('notBothAccepted');
    if (!introduction.moveAskedAt) return introduction;
    const sides = introduction.sides.map((side) => ({ ...side, wantsMove: false }));
    return { ...introduction, sides, moveAskedAt: null };
  },

  withdraw(introduction, { by, reason = '' }, now) {
    if (introduction.endedBy === by) return introduction;
    if (!isLive(introduction)) return refuse('introductionOver');
    if (now >= introduction.at) return refuse('alreadyStarted');
    return end(withSide(introduction, by, { reason }), 'memberCancelled', by, now);
  },

  cancel: (introduction, { by, cause }, now) =>
    isLive(introduction) ? end(introduction, cause, by, now) : refuse('introductionOver'),

  lapse: (introduction, _, now) =>
    isOverdue(introduction, now) ? end(introduction, 'lapsed', null, now) : introduction,

  move(introduction, { place }, now) {
    if (!isLive(introduction)) return refuse('introductionOver');
    const next = { ...introduction, ...place, displacedAt: null };
    const isSameMeeting =
      next.centreId === introduction.centreId &&
      next.minutes === introduction.minutes &&
      next.at.getTime() === introduction.at.getTime();
    if (isSameMeeting) return next;
    return now < lastAnswerTime(next.at) ? invite(next, now) : refuse('tooSoon');
  },

  checkPlace(introduction, { fits }, now) {
    if (!isLive(introduction) || fits === !introduction.displacedAt) return introduction;
    return { ...introduction, displacedAt: fits ? null : now };
  },

  arrive(introduction, { memberId, arrived }, now) {
    if (!isLive(introduction)) return refuse('introductionOver');
    if (introduction.state !== 'accepted') return refuse('notBothAccepted');
    if (taiwanDate(now) < taiwanDate(introduction.at)) return refuse('notStarted');
    if (Boolean(sideOf(introduction, memberId).arrivedAt) === arrived) return introduction;
    return withSide(introduction, memberId, { arrivedAt: arrived ? now : null });
  },

  hold(introduction, _, now) {
    if (introduction.state === 'held') return introduction;
    return outcomeRefusal(introduction, now) ?? { ...introduction, state: 'held', endedAt: now };
  },

  noShow(introduction, { memberIds }, now) {
    const refusal = outcomeRefusal(introduction, now);
    if (refusal) return refusal;
    if (memberIds.some((id) => sideOf(introduction, id).arrivedAt)) return refuse('markedArrived');
    const sides = introduction.sides.map((side) => ({
      ...side,
      noShow: memberIds.includes(side.userId),
    }));
    return end({ ...introduction, sides }, 'noShow', null, now);
  },

  feedback(introduction, { by, feedback }, now) {
    if (!hasMet(introduction, now))
      return refuse(isLive(introduction) ? 'notStarted' : 'introductionOver');
    const given = sideOf(introduction, by).feedback;
    if (!given) return withSide(introduction, by, { feedback });
    const isRepeat = Object.keys(feedback).every((name) => feedback[name] === given[name]);
    return isRepeat ? introduction : refuse('feedbackGiven');
  },

  reveal: (introduction, _, now) =>
    bothWantMore(introduction) && !introduction.mutualAt
      ? { ...introduction, mutualAt: now }
      : introduction,
};

/** A new introduction, or { refused: code }. */
export function propose({ memberId, partnerId, ...details }, now) {
  if (now >= lastAnswerTime(details.at)) return refuse('tooSoon');
  const sides = [memberId, partnerId].map((userId) => ({ userId, noShow: false }));
  const unended = { endReason: null, endedBy: null, endedAt: null, mutualAt: null };
  return invite({ ...details, ...unended, memberId, partnerId, sides, version: 0 }, now);
}

/**
 * The introduction after { type, by?, version?, … }: the same object if nothing changed, or
 * { refused: code }. One that has ended refuses in the same way whatever ended it.
 */
export function advance(introduction, action, now) {
  if (action.type !== 'lapse' && isOverdue(introduction, now)) return refuse('introductionOver');
  if (action.version !== undefined && action.version !== introduction.version)
    return refuse('staleVersion');
  return ACTIONS[action.type](introduction, action, now);
}

function historyKind(before, after, { type, answer, cause }) {
  if (type === 'move' && after.version === before.version) return 'edit';
  if (type === 'checkPlace') return after.displacedAt ? 'displaced' : 'keepTime';
  return answer ?? cause ?? type;
}

/** The line that an action adds to the history, with the version, time and place that it left. */
export function historyEntry(before, after, action, now) {
  const { id: introductionId, version, centreId, room, at: meetingAt } = after;
  return {
    ...{ introductionId, version, centreId, room, meetingAt },
    kind: historyKind(before, after, action),
    actorId: action.staffId ?? action.by ?? null,
    reason: action.reason ?? '',
    at: now,
  };
}
