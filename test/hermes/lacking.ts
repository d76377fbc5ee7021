// What Node has and Hermes does not. The source is Hermes at the tag below: NativeFunctions.def, PredefinedStrings.def
// and PredefinedSymbols.def in include/hermes/VM, with doc/Features.md and doc/IntlAPIs.md.
export const HERMES_TAG = 'hermes-v250829098.0.17'

/** Neither React Native nor Expo adds these. */
export const LACKING_GLOBALS = [
  'Atomics',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'WebAssembly',
  'crypto',
]

const TypedArray = Object.getPrototypeOf(Uint8Array)

/** Each owner, how source code writes it, and what it lacks. */
export const LACKING_MEMBERS: [object, string, string[]][] = [
  [Array, 'Array.', ['fromAsync']],
  [Map, 'Map.', ['groupBy']],
  [Object, 'Object.', ['groupBy']],
  [Array.prototype, '.', ['toSorted']],
  [TypedArray.prototype, '.', ['toSorted', 'toReversed', 'with']],
  [ArrayBuffer.prototype, '.', ['resize', 'transfer', 'transferToFixedLength']],
  [Intl, 'Intl.', ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, 'Intl.', ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  // Android has it, but iOS does not.
  [Intl.NumberFormat.prototype, '.', ['formatToParts']],
]

export function removeLackingMembers() {
  for (const [owner, , names] of LACKING_MEMBERS) for (const name of names) Reflect.deleteProperty(owner, name)
}
