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
