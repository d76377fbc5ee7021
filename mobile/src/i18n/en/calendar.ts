export const when = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  yesterday: 'Yesterday',
  allDay: 'All day',
  range: '{{from}} – {{to}}',
  onDay: '{{day}} {{time}}',
  forRelative: '{{time}} for {{name}}',
  yours: '{{time}} your time',
} as const

export const agenda = {
  add: 'Add an appointment',
  addFirst: 'Add the first appointment',
  search: 'Search appointments',
  show: 'Appointments to show',
  noMatch: 'Nothing matches',
  upcoming: {
    name: 'Upcoming',
    emptyTitle: 'Nothing coming up',
    emptyMessage: '{{name}}’s visits, tests and therapy go here, each with a reminder.',
    noMatch: 'Try other words, or look under Past.',
  },
  past: {
    name: 'Past',
    emptyTitle: 'No past appointments',
    emptyMessage: '{{name}}’s appointments move here once they are over.',
    noMatch: 'Try other words, or look under Upcoming.',
  },
} as const

export const appointment = {
  title: 'Appointment',
  fields: {
    title: 'Title',
    when: 'When',
    day: 'Date',
    time: 'Starts',
    endTime: 'Ends',
    endDay: 'End date',
    location: 'Place',
    contactId: 'Contact',
    notes: 'Notes',
    reminderMinutes: 'Reminders',
  },
  delete: 'Delete appointment',
  deleteTitle: 'Delete “{{title}}”?',
  deleteMessage:
    'It is deleted for everyone, with its attachments, reminders and calendar copies. This cannot be undone.',
  deleted: '“{{title}}” was deleted.',
} as const

export const appointmentForm = {
  newTitle: 'New appointment',
  editTitle: 'Edit appointment',
  titleExample: 'Such as Cardiology follow-up',
  optional: 'Optional',
  otherZone: 'Enter the date and times as they are in {{place}}, not where you are.',
  problems: {
    title: { required: 'Say what the appointment is for.' },
    day: { required: 'Choose the date.', invalid: 'Choose a date between the years 1900 and 2999.' },
    time: { required: 'Choose when it starts.', invalid: 'Choose the start time again.' },
    endDay: {
      invalid: 'Choose a date between the years 1900 and 2999.',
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
