// Dates as people in Taiwan read them, whatever the phone's zone. Each takes an instant or a plain date.
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { zhTW } from 'date-fns/locale/zh-TW';
import { shiftDate, taiwanDate, taiwanTime } from '#rules/time.js';
import { now } from './backend';
import { i18n } from './language';

const isThisYear = (when) => taiwanDate(when).slice(0, 4) === taiwanDate(now()).slice(0, 4);

// date-fns works in the phone's zone, and its zone support needs more of Intl than Hermes has.
const sameDayHere = (when) => new Date(`${taiwanDate(when)}T12:00:00`);

/** `pattern` names a key under `formats`, which holds dates and no times. */
export const formatAs = (when, pattern) =>
  format(sameDayHere(when), i18n.t(`formats.${pattern}`), {
    locale: i18n.language === 'en' ? enUS : zhTW,
  });

export const formatTime = taiwanTime;
export const formatDate = (when) => formatAs(when, 'date');
export const formatDay = (when) => formatAs(when, isThisYear(when) ? 'day' : 'dayWithYear');
export const formatDayTime = (when) =>
  i18n.t('formats.dayAndTime', { day: formatDay(when), time: formatTime(when) });

/** As short as a list allows: the time today, then "Yesterday", then the date. */
export function formatRecent(when) {
  const today = taiwanDate(now());
  if (taiwanDate(when) === today) return formatTime(when);
  if (taiwanDate(when) === shiftDate(today, -1)) return i18n.t('common.yesterday');
  return formatAs(when, isThisYear(when) ? 'shortDate' : 'date');
}

export const formatNumber = (number) => number.toLocaleString('en-US');
