/** Where the release bundles name something that Hermes lacks, to no harm. Read the code before adding to this. */
export const HARMLESS_MENTIONS = {
  // Each checks for it first.
  'core-js': ['.toSorted'],
  expo: ['.transfer', 'SharedArrayBuffer'],
  'get-intrinsic': ['Atomics', 'SharedArrayBuffer'],
  lodash: ['Buffer'],
  pvtsutils: ['Buffer'],
  scheduler: ['MessageChannel'],
  tslib: ['Iterator'],
  util: ['Iterator', 'SharedArrayBuffer', 'WebAssembly'], // The first and last are only in strings.
  'whatwg-url-minimum': ['Iterator'],

  // The export's cipher. Each has a `Buffer` of its own or imports one, and checks for `SharedArrayBuffer` first.
  '@craftzdog/react-native-buffer': ['Buffer', 'SharedArrayBuffer'],
  buffer: ['Buffer', 'SharedArrayBuffer'],
  'react-native-quick-crypto': ['.subtle', 'Buffer', 'SharedArrayBuffer'], // The first is its own too.
  'readable-stream': ['Buffer'],
  'safe-buffer': ['Buffer'],
  string_decoder: ['Buffer'],

  // In parts that the app never calls: signatures, other formatters, and repeats outside UTC.
  '@formatjs/intl-datetimeformat': ['Intl.ListFormat'],
  '@libpdf/core': ['.subtle', '.toReversed'], // The second is an array's, which Hermes has.
  '@vvo/tzdb': ['.formatToParts', 'Intl.DisplayNames'],
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  jose: ['.subtle'],
  pkijs: ['.subtle'],
  'rrule-temporal': ['.formatToParts', '.with', 'Intl.DurationFormat'], // The second is a method of its own.

  // A method of its own, or words in a message.
  '/mobile/src/device/images.ts': ['.resize'],
  '@formatjs/intl-localematcher': ['Intl.Locale'],
  axios: ['Buffer'],
  'expo-image-manipulator': ['.resize'],
  'react-native-zoom-toolkit': ['.resize'],
}
