/** The kind of scam that a message reads like, or null. */
export const cautionFor = (text) => (/保證獲利|穩賺不賠/.test(text) ? 'investment' : null);
