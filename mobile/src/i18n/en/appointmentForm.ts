const dateOutOfRange = 'Choose a date between the years 1900 and 2999.'

export const appointmentForm = {
  newTitle: 'New appointment',
  editTitle: 'Edit appointment',
  moveTitle: 'Move appointment',
  followUpTitle: 'Book a follow-up',
  moveOne: 'Only this one moves, with its ride, questions and notes. The others stay as they are.',
  moveOnly: 'Its ride, questions and notes move with it.',
  allDay: 'All day',
  severalDays: 'Several days',
  titleExample: 'Such as Cardiology follow-up',
  optional: 'Optional',
  outOfTurn: 'This visit was moved past others in its series. To change how the series repeats, edit one of those.',
  otherZone: 'Enter the date and times as they are in {{place}}, not where you are.',
  ownZone: 'The times of this appointment are as they are in {{place}}.',
  useZone: 'Use {{place}} time',
  clash: {
    title: 'Overlaps with “{{title}}”',
    ofAnother: 'Overlaps with {{name}}’s “{{title}}”',
    single: '{{when}}. You can still save.',
    several_one: '{{when}}. There is at least one more overlap. You can still save.',
    several_other: '{{when}}. There are at least {{count}} more overlaps. You can still save.',
  },
  countHint: 'Counted from this visit. Earlier ones stay.',
  preview: {
    last: 'The last is on {{day}}.',
    keepsPast: 'Visits that have taken place keep their dates, so this change applies from today.',
  },
  wholeSeries: {
    copy: 'Copying is on or off for every visit of the series.',
    files:
      'Removing a file below takes it off every visit. A new file goes to every visit too, unless you change only this one.',
  },
  follow: {
    title_one: 'Change the moved visit too?',
    title_other: 'Change the {{count}} moved visits too?',
    yes_one: 'Give it the new time',
    yes_other: 'Give them the new time',
    no_one: 'Leave it as it is',
    no_other: 'Leave them as they are',
  },
  removal: {
    title_one: 'Remove 1 coming visit?',
    title_other: 'Remove {{count}} coming visits?',
    uncounted: 'Remove coming visits?',
    confirm: 'Remove and save',
    cancel: 'Keep editing',
  },
  scope: {
    title: 'Which should change?',
    one: 'Only this one',
    following: 'This and following',
    all: 'All of them',
    details: { following: 'From {{day}} on', all: 'Earlier ones too. Only what you changed is applied.' },
    days: {
      following: 'From {{day}} on. Earlier ones keep their dates.',
      all: 'Earlier ones keep their dates, and take your other changes.',
    },
    stop: {
      following: 'Coming visits after this one are removed.',
      all: 'Every other coming visit is removed. Past ones stay.',
    },
  },
  problems: {
    title: { required: 'Say what the appointment is for.' },
    day: { required: 'Choose the date.', invalid: dateOutOfRange },
    time: { required: 'Choose when it starts.', invalid: 'Choose the start time again.' },
    endDay: {
      invalid: dateOutOfRange,
      endBeforeStart: 'It cannot end on a day before it starts.',
      tooLong: 'An appointment can last a year at most.',
    },
    endTime: {
      required: 'Choose when it ends, or clear the end date.',
      invalid: 'Choose the end time again.',
      endBeforeStart: 'It cannot end before it starts. If it runs overnight, choose an end date.',
    },
  },
} as const
