// A second opinion, learned from the examples, for messages that word a known scam in a new way.
import { CAUTIONS } from '../chat.js';
import { searchForm } from '../text.js';
import { findCues } from './cues.js';
import examples from './examples/index.js';
import { learn } from './learning.js';

const LABELS = [null, ...CAUTIONS];
const MOST_CHANCE_ORDINARY = 0.35;
const FEWEST_CUES = 3;
// The examples are single sentences. In a longer text, unrelated words would add up.
const LONGEST = { chinese: 50, english: 130 };
const WORDS = /[a-z]+|[\u4e00-\u9fff]/g;

const isShort = (text) =>
  text.length <= (/[\u4e00-\u9fff]/.test(text) ? LONGEST.chinese : LONGEST.english);

// A Chinese character counts as a word. Words are lower case, so none can be mistaken for a cue.
const featuresOf = (text, cues) => [
  ...Array.from(cues, (cue) => `Cue ${cue}`),
  ...new Set(text.match(WORDS)),
];

const chancesOf = learn(
  LABELS,
  examples.map(({ label, line }) => {
    const text = searchForm(line);
    return { label, features: featuresOf(text, findCues(text)) };
  }),
);

export function kindByResemblance(text, cues) {
  if (cues.size < FEWEST_CUES || !isShort(text)) return null;
  const [ordinary, ...scams] = chancesOf(featuresOf(text, cues));
  return ordinary < MOST_CHANCE_ORDINARY ? CAUTIONS[scams.indexOf(Math.max(...scams))] : null;
}
