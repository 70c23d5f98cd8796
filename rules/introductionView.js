// What each member may know of an introduction, and what they are told when it changes.
import { BOOKED_STATES, isLive, sideOf } from './introduction.js';
import { hasMet, isOverdue } from './introductionMachine.js';
import { DAY, earlier, HOUR } from './time.js';

export const STEPS = [
  'answer',
  'waiting',
  'rearranging',
  'meet',
  'feedback',
  'feedbackSent',
  'mutual',
  'ended',
];

function stepOf(introduction, mine, now) {
  if (introduction.mutualAt) return 'mutual';
  if (hasMet(introduction, now)) return mine.feedback ? 'feedbackSent' : 'feedback';
  if (introduction.displacedAt) return 'rearranging';
  if (introduction.state === 'accepted') return 'meet';
  if (!mine.answer) return 'answer';
  return introduction.moveAskedAt ? 'rearranging' : 'waiting';
}

const NOTHING_MORE = {
  note: '',
  myAnswer: null,
  respondBy: null,
  moveAsked: false,
  feedback: null,
};

/** Nothing here depends on why someone else ended it, or on their answer before this member's own. */
export function seenBy(introduction, userId, now) {
  const { id, state, version, centreId, room, at, minutes, note } = introduction;
  const meeting = { id, version, centreId, room, at, minutes };
  if (!BOOKED_STATES.includes(state) || isOverdue(introduction, now)) {
    const endedByMe = introduction.endedBy === userId;
    const shownState = endedByMe ? state : 'cancelled';
    return { ...meeting, ...NOTHING_MORE, state: shownState, step: 'ended', endedByMe };
  }
  const mine = sideOf(introduction, userId);
  return {
    ...meeting,
    state,
    step: stepOf(introduction, mine, now),
    endedByMe: false,
    note,
    myAnswer: mine.answer,
    respondBy: state === 'proposed' ? introduction.respondBy : null,
    moveAsked: mine.wantsMove,
    feedback: mine.feedback,
  };
}

/** The kind of notification that a change earns this member, if any. `before` is null at first. */
export function newsForMember(before, after, userId) {
  if (!before) return 'introductionProposed';
  if (after.version > before.version) return 'introductionMoved';
  if (after.mutualAt && !before.mutualAt) return 'introductionMutual';
  const mine = sideOf(after, userId);
  if (after.state !== before.state) {
    if (after.state === 'accepted') return 'introductionConfirmed';
    if (after.state === 'held') return mine.feedback ? null : 'introductionFeedbackDue';
    return after.endedBy === userId ? null : 'introductionEnded';
  }
  if (after.room !== before.room) return 'introductionRoomChanged';
  if (after.displacedAt && !before.displacedAt) return 'introductionDisplaced';
  const isBackOn = before.displacedAt && !after.displacedAt;
  const isWishDropped =
    after.state === 'accepted' && sideOf(before, userId).wantsMove && !mine.wantsMove;
  return isBackOn || isWishDropped ? 'introductionTimeKept' : null;
}

export function newsForMatchmaker(before, after) {
  if (!before) return null;
  if (after.mutualAt && !before.mutualAt) return 'matchmakerMutual';
  if (after.state === 'accepted' && before.state === 'proposed') return 'matchmakerConfirmed';
  if (isLive(before) && !BOOKED_STATES.includes(after.state)) return 'matchmakerEnded';
  if (after.displacedAt && !before.displacedAt) return 'matchmakerDisplaced';
  return after.moveAskedAt && !before.moveAskedAt ? 'matchmakerAnotherTime' : null;
}

/** After an outage only the nearer reminder is sent, and none follows hard on the confirmation. */
export function reminderDue({ state, at, acceptedAt, displacedAt }, now) {
  if (state !== 'accepted' || displacedAt || now >= at) return null;
  if (now >= earlier(at, 2 * HOUR)) return 'introductionSoon';
  const dayBefore = earlier(at, DAY);
  return now >= dayBefore && acceptedAt < dayBefore ? 'introductionTomorrow' : null;
}
