// Building blocks for every input. A message is a code that the app translates: `code` or `code:limit`.
import { z } from 'zod';
import { isStorable, lengthOf } from './text.js';

const isBlank = (value) => value === undefined || value === null || value === '';

z.config({ customError: (issue) => (isBlank(issue.input) ? 'required' : 'invalid') });

const halfWidth = (value) => (typeof value === 'string' ? value.normalize('NFKC').trim() : value);

export const id = z.guid().toLowerCase();

export function text({ min = 0, max }) {
  return z
    .string()
    .trim()
    .refine(isStorable, 'unreadable')
    .refine((value) => lengthOf(value) >= min, min > 1 ? `tooShort:${min}` : 'required')
    .refine((value) => lengthOf(value) <= max, `tooLong:${max}`);
}

function readNumber(value) {
  const typed = halfWidth(value);
  if (isBlank(typed)) return undefined;
  const isNumeral = typeof typed === 'string' && /^-?(\d+|\d{1,3}(,\d{3})+)(\.\d+)?$/.test(typed);
  return isNumeral ? Number(typed.replaceAll(',', '')) : typed;
}

export function wholeNumber({ min, max }) {
  const error = (issue) => (isBlank(issue.input) ? 'required' : 'wholeNumber');
  return z.preprocess(
    readNumber,
    z.int({ error }).min(min, `tooSmall:${min}`).max(max, `tooLarge:${max}`),
  );
}

export const ROC_YEAR_ZERO = 1911;

// Only year-first spellings are read: 03/04/1995 could be March or April.
function readDate(value) {
  const typed = halfWidth(value);
  if (typeof typed !== 'string') return typed;
  const compact = typed
    .replace(/\s*([-/.年月日])\s*|(民國)\s*/g, '$1$2')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const parts = compact.match(/^(?:民國(\d{2,3})|(\d{4}))[-/.年 ](\d\d?)[-/.月 ](\d\d?)[日號]?$/);
  if (!parts) return typed;
  const [, rocYear, year, month, day] = parts;
  return `${year ?? Number(rocYear) + ROC_YEAR_ZERO}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

const dateError = (issue) => (isBlank(issue.input) ? 'required' : 'date');
const inReasonableYear = (iso) => iso >= '1900' && iso < '2200';

export const plainDate = z.preprocess(
  readDate,
  z.iso
    .date({ error: dateError, abort: true })
    .refine(inReasonableYear, { error: 'date', abort: true }),
);

function readTime(value) {
  const typed = halfWidth(value);
  return typeof typed === 'string'
    ? typed.replace(/^(\d\d?):?(\d\d)$/, '$1:$2').padStart(5, '0')
    : typed;
}

export const clockTime = z.preprocess(
  readTime,
  z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'time'),
);

/** An ISO string with its zone, read as a Date. */
export const instant = z.iso
  .datetime({ offset: true, error: dateError })
  .refine(inReasonableYear, 'date')
  .transform((value) => new Date(value));

/** A set of codes, as an array or, in a query string, separated by commas. */
export function setOf(codes) {
  const split = (value) =>
    typeof value === 'string'
      ? value
          .split(',')
          .map((code) => code.trim())
          .filter(Boolean)
      : value;
  return z
    .preprocess(split, z.array(z.enum(codes)))
    .transform((chosen) => codes.filter((code) => chosen.includes(code)));
}

/** true or false in a query string. */
export const flag = z.stringbool();
