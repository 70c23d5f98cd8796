const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const MAY_CHANGE = /臺|[^\u4e00-\u9fff，。、！？a-z0-9 ]/;

export const lengthOf = (text) => text.trim().replace(SURROGATE_PAIRS, '.').length;

/**
 * One spelling for matching: half-width, lower case, and 臺 as 台. Sentence marks are full-width, so
 * that most Chinese is already in this form and need not be stored twice.
 */
export function searchForm(text) {
  if (!MAY_CHANGE.test(text)) return text;
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('臺', '台')
    .replaceAll(',', '，')
    .replaceAll('!', '！')
    .replaceAll('?', '？');
}

// PostgreSQL stores neither NUL nor half of a surrogate pair.
export const isStorable = (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text);
