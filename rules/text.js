const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

export const lengthOf = (text) => text.trim().replace(SURROGATE_PAIRS, '.').length;

/**
 * One spelling for matching: half-width, lower case, and 臺 as 台. Sentence marks are full-width, so
 * that most Chinese is already in this form and need not be stored twice.
 */
export const searchForm = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('臺', '台')
    .replaceAll(',', '，')
    .replaceAll('!', '！')
    .replaceAll('?', '？');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
export const isStorable = (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text);
