// An instant is a Date. A date is 'YYYY-MM-DD' and a time is 'HH:mm', both as read in Taiwan.

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Taiwan has no daylight saving, and Hermes cannot be trusted with named zones.
export const TAIWAN_ZONE = '+08:00';
export const TAIWAN_OFFSET = 8 * HOUR;

export const later = (instant, milliseconds) =>
  new Date(new Date(instant).getTime() + milliseconds);
export const earlier = (instant, milliseconds) => later(instant, -milliseconds);

const taiwanWallClock = (instant) => later(instant, TAIWAN_OFFSET).toISOString();

export const taiwanDate = (instant) => taiwanWallClock(instant).slice(0, 10);
export const taiwanTime = (instant) => taiwanWallClock(instant).slice(11, 16);
export const taiwanInstant = (date, time = '00:00') => new Date(`${date}T${time}:00${TAIWAN_ZONE}`);

export const shiftDate = (date, days) => taiwanDate(later(taiwanInstant(date), days * DAY));

/** Weekdays in the order that calendars show them, from Monday. */
export const WEEK = [1, 2, 3, 4, 5, 6, 0];

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(`${date}T00:00:00Z`).getUTCDay();
