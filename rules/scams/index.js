// For the server only: in the app's bundle these rules would show a scammer what to avoid.
import contactCues from './contactCues.js';
import moneyCues from './moneyCues.js';
import { phraseFinder } from './phrases.js';

const findCues = phraseFinder({ ...moneyCues, ...contactCues });

// A kind is named when every cue of one of its groups is present; `a|b` is either. The first kind wins.
const KINDS = Object.entries({
  parcel: ['parcelPitch', 'parcel fee'],
  deposit: ['depositPitch', 'points buyForMe', 'points meeting', 'meeting deposit'],
  investment: [
    'investmentPitch',
    'asset profit lure',
    'asset profit tipster',
    'asset tipster lure',
    'asset signUp',
    'asset lure amount',
    'asset profit amount',
    'profit signUp',
    'profit tipster lure',
    'profit lure amount',
  ],
  credentials: ['credentialsPitch', 'secret askFor'],
  loan: [
    'loanPitch',
    'borrow money|amount crisis',
    'borrow money|amount repay',
    'borrow crisis repay',
    'money|amount crisis repay',
    'sendMoney crisis',
  ],
  transfer: [
    'transferPitch',
    'bankMachine steps',
    'bankMachine pressure',
    'sendMoney account',
    'sendMoney pressure',
    'sendMoney steps',
    'account money|amount pressure',
  ],
  // Last, because between friends this one is dropped, and must not hide another.
  offPlatform: ['offPlatformPitch', 'messenger leaveHere'],
}).map(([kind, groups]) => ({
  kind,
  groups: groups.map((group) => group.split(' ').map((cue) => cue.split('|'))),
}));

/** The kind of scam that a message reads like, or null. `text` is in its search form. */
export function cautionFor(text) {
  const cues = findCues(text);
  if (cues.size === 0) return null;
  const isPresent = (group) => group.every((choices) => choices.some((cue) => cues.has(cue)));
  return KINDS.find(({ groups }) => groups.some(isPresent))?.kind ?? null;
}
