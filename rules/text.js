export const lengthOf = (text) => [...text.trim()].length;

/** One spelling for matching: full-width as half-width, lower case, and 臺 as 台. */
export const searchForm = (text) => text.normalize('NFKC').toLowerCase().replaceAll('臺', '台');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
export const isStorable = (text) => !text.includes('\0') && !/\p{Surrogate}/u.test(text);
