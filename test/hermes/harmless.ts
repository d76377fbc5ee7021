/** Where the release bundles name something that Hermes lacks, to no harm. Read the code before adding to this. */
export const HARMLESS_MENTIONS = {
  // Each checks for it first.
  'core-js': ['.toSorted'],
  expo: ['.transfer', 'SharedArrayBuffer'],
  lodash: ['Buffer'],
  pvtsutils: ['Buffer'],
  scheduler: ['MessageChannel'],
  tslib: ['Iterator'],
  'whatwg-url-minimum': ['Iterator'],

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
