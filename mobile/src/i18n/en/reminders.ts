export const notification = {
  private: 'Upcoming appointment',
  named: '{{title}} – {{name}}',
  openForMore: 'Open Tendfold to keep your reminders coming',
} as const

export const reminders = {
  add: 'Add a reminder',
  remove: 'Remove the reminder: {{offset}}',
  limit: 'Three reminders is the most for one appointment.',
  none: 'No reminders',
  noneHint: 'Nobody will be reminded of this appointment.',
  onThisPhone: 'Reminders on this phone',
  atStart: 'At the start',
  before: '{{lengths}} before',
  beforeAndAtStart: '{{lengths}} before, and at the start',
  and: '{{first}} and {{last}}',
  length: {
    minutes_one: '{{count, number}} minute',
    minutes_other: '{{count, number}} minutes',
    hours_one: '{{count}} hour',
    hours_other: '{{count}} hours',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    weeks_one: '{{count}} week',
    weeks_other: '{{count}} weeks',
  },
  custom: {
    choice: 'Another time…',
    amount: 'How long before',
    unit: 'Counted in',
    minutes: 'Minutes',
    hours: 'Hours',
    days: 'Days',
  },
  problems: {
    notANumber: 'Enter a number, such as 45.',
    offsetOutOfRange: 'A reminder can ring up to 7 days before.',
    tooManyReminders: 'An appointment can have three reminders. Remove one.',
  },
  notice: {
    title: 'Reminders cannot ring',
    notAsked: 'This phone has not allowed notifications from Tendfold yet.',
    denied: 'Notifications from Tendfold are turned off on this phone. Turn them on in Settings.',
    failed: 'This phone did not accept them all, so you could miss an appointment.',
    allow: 'Allow reminders',
  },
} as const
