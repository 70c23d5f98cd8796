export const TASK_TONES = {
  displaced: 'danger',
  anotherTime: 'waiting',
  aboutToLapse: 'waiting',
  outcomeDue: 'waiting',
  new: 'primary',
  needsPartner: 'primary',
  awaitingAnswers: 'neutral',
  booked: 'neutral',
};
