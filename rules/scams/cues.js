import contactCues from './contactCues.js';
import investmentCues from './investmentCues.js';
import moneyCues from './moneyCues.js';
import { phraseFinder } from './phrases.js';

/** The set of cues in a text, which is in its search form. */
export const findCues = phraseFinder({ ...investmentCues, ...moneyCues, ...contactCues });
