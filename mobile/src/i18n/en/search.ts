export const search = {
  title: 'Search',
  box: 'Search this profile',
  promptTitle: 'Find anything about {{name}}',
  promptMessage:
    'Try a name, a medication, a phone number or a word from a note. Account numbers, usernames and passwords are never searched.',
  noMatchTitle: 'Nothing matches',
  noMatchMessage:
    'Check the spelling, or try fewer words. Account numbers, usernames and passwords are never searched.',
  more: 'Show more from {{section}}',
  partial: 'Still opening or downloading: {{sections}}. More may be found there.',
  notShared: 'Only the sections shared with you are searched.',
  unreadable_one: '{{count, number}} item cannot be opened, so it was not searched.',
  unreadable_other: '{{count, number}} items cannot be opened, so they were not searched.',
  reason: '{{label}}: ',
  contact: 'With',
} as const
