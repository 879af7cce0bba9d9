// Node has these built-ins and Hermes does not, so code that needs one fails here as it would on a phone.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_BUILT_INS = [
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Map, ['groupBy']],
  [Object, ['groupBy']],
  [globalThis, ['FinalizationRegistry']],
  [
    iteratorPrototype,
    ['drop', 'every', 'filter', 'find', 'flatMap', 'forEach', 'map', 'reduce', 'some', 'take', 'toArray'],
  ],
];

for (const [owner, names] of MISSING_BUILT_INS) {
  for (const name of names) delete owner[name];
}
