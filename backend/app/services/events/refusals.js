import { conflict } from '../../errors.js';

const MESSAGES = {
  eventCancelled: 'The event has been cancelled.',
  eventStarted: 'The event has already started.',
  eventClosed: 'Registration is closed.',
  quotaFull: 'The quota for your gender is full.',
  eventVerifiedOnly: 'The event is for verified members only.',
  tooLateToCancel: 'A registration can be cancelled until 24 hours before the start.',
  registrationCancelled: 'The registration has been cancelled.',
  tooEarlyForAttendance: 'Attendance is taken from the day of the event.',
};

export const refusal = (code) => conflict(code, MESSAGES[code]);
