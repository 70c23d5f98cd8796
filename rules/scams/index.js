// For the server only: in the app's bundle these rules would show a scammer what to avoid.
import { findCues } from './cues.js';
import { kindByResemblance } from './resemblance.js';
import { kindByWeight } from './weighing.js';

/** The kind of scam that a message reads most like, or null. `text` is in its search form. */
export function cautionFor(text) {
  const cues = findCues(text);
  return kindByWeight(cues) ?? kindByResemblance(text, cues);
}
