import { conflict } from '../../errors.js';

const MESSAGES = {
  introductionOver: 'This introduction has ended.',
  staleVersion: 'The time or place has changed since you looked. Check the new one.',
  alreadyConfirmed: 'This meeting is confirmed. Cancel it or ask to move it instead.',
  notBothAccepted: 'Both members must accept first.',
  notStarted: 'The meeting has not started yet.',
  alreadyStarted: 'The meeting has already started. Call the centre.',
  markedArrived: 'That member is marked as arrived.',
  feedbackGiven: 'You have already given your feedback.',
  tooSoon: 'A meeting must be more than two hours away, so that both can answer.',
  unknownRoom: 'The centre has no such room.',
  meetingOutsideHours: 'The meeting must start and end inside the centre’s opening hours.',
  meetingTooFarAhead: 'That date is too far ahead.',
  requestExists: 'There is already a live request. Edit that one.',
  requestClosed: 'This request is closed.',
  requestClaimed: 'Another matchmaker has already claimed this request.',
  partnerUnverified: 'An introduction can be proposed only to a verified member.',
  partnerSameGender: 'The partner must be of the opposite gender.',
  partnerUnavailable: 'That member cannot be introduced to this one.',
  partnerOptedOut: 'That member has turned invitations off.',
  alreadyIntroduced: 'These two already have a live introduction.',
  tooManyCandidates: 'The request already holds as many people as it can. Remove one first.',
};

export const refusal = (code, details) => conflict(code, MESSAGES[code], details);
