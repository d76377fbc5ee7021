export const sections = {
  directory: { name: 'Directory', tab: 'People' },
  medical: { name: 'Medical Log', tab: 'Medical' },
  financial: { name: 'Financial Vault', tab: 'Finance' },
  calendar: { name: 'Calendar', tab: 'Calendar' },
  tasks: { name: 'Care Tasks', tab: 'Tasks' },
  documents: { name: 'Document Vault', tab: 'Papers' },
  title: '{{name}}’s {{section}}',
  more: 'More',
} as const

export const home = {
  add: 'Add a relative',
  addFirst: 'Add the first relative',
  emptyTitle: 'Care for someone, together',
  emptyMessage:
    'Keep a relative’s contacts, medications, appointments and papers in one private place. There is no sign-up, and it works with no signal.',
  sharedWithYou: 'Shared with you',
  relatives: 'Relatives',
  comingUp: 'Coming up',
  comingUpHint: 'Appointments, tasks and bills show here as they come up.',
  next: 'Next: {{title}}, {{when}}',
  now: 'Now: {{title}}',
  seeAll: 'See all',
  nothingToday: 'Nothing today',
  overdue: 'Overdue',
  caughtUp: 'Caught up today',
  moreOverdue: '{{count, number}} more overdue',
} as const

export const hub = {
  born: '{{age}} · born {{date}}',
  edit: 'Edit profile',
  expired: '{{count, number}}\u00a0expired',
  items_one: '{{count, number}} item',
  items_other: '{{count, number}} items',
  notes: 'Notes · only you can see these',
  overdue: '{{count, number}}\u00a0overdue',
  people_one: '{{count}} person',
  people_other: '{{count}} people',
  private: 'Private',
  today: '{{count, number}}\u00a0today',
} as const

export const profile = {
  newTitle: 'New relative',
  editTitle: 'Edit profile',
  name: 'Name',
  nameMissing: 'Enter the name that your family uses for them.',
  birthDate: 'Birth date',
  birthDateAhead: 'A birth date cannot be in the future.',
  notes: 'Notes',
  notesHint: 'Only you can see these, whatever you share.',
  photo: 'Photo',
  otherPhoto: 'Another photo',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  delete: 'Delete profile',
  deleteTitle: 'Delete {{name}}’s profile?',
  deleteMessage:
    'All six sections and their files will be deleted for you and for everyone you share with. This cannot be undone.',
  deleteLabel: 'Type “{{name}}” to confirm',
  deleteMismatch: 'That is not the name on this profile.',
  deleted: '{{name}}’s profile was deleted.',
} as const

export const roles = { editor: 'Can edit', viewer: 'View only' } as const

export const timeZone = {
  label: 'Time zone',
  hint: 'Where they live. Appointments are entered and shown on their clock.',
  changed:
    'New appointments will use this time zone. Those already in the Calendar stay at the same moment and are shown on the new clock, so their times may read differently. Edit one to change that.',
  search: 'Search by city or country',
  noMatch: 'No such place is listed. Try the country, or the nearest large city.',
  more: 'Search to find other places.',
  now: '{{time}} now',
  yours: 'Same as this phone',
} as const
