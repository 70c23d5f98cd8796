export const DAILY_SUGGESTIONS = 20;

/** Someone shown on any of the last `days` days competes with `penalty` points less. */
export const ROTATION = { days: 7, penalty: 3 };
export const PASS_DAYS = 90;
export const DORMANT_DAYS = 90;

/** Why a day's list holds fewer than it could. */
export const SHORT_REASONS = ['mustHaves', 'passes', 'fewMembers', 'dailyLimit'];

/** The daily reminder goes to members who used the app in the last `activeDays`. */
export const REMINDER = { at: '12:00', notAfter: '21:00', activeDays: 14 };
