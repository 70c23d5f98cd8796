// Takes away what Node has and a phone's engine may not, so that using it fails here too.
const MISSING = [
  [globalThis, 'crypto FinalizationRegistry Iterator'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Promise, 'try withResolvers'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [
    Set.prototype,
    'difference intersection isDisjointFrom isSubsetOf isSupersetOf symmetricDifference union',
  ],
  [
    Object.getPrototypeOf(Object.getPrototypeOf([].values())),
    'drop every filter find flatMap forEach map reduce some take toArray',
  ],
  [Intl, 'DisplayNames DurationFormat ListFormat Locale PluralRules RelativeTimeFormat Segmenter'],
];

for (const [owner, names] of MISSING) names.split(' ').forEach((name) => delete owner[name]);
