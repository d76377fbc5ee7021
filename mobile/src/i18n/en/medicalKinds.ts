const logEntryFields = {
  at: { label: 'When' },
  authorName: { label: 'Written by' },
  authorId: { label: 'Written by' },
  writtenAt: { label: 'Entered' },
  removed: { label: 'Removed' },
} as const

/** A part of `kinds`, whose type checks these too. */
export const medicalKinds = {
  identity: {
    name: 'Legal name and address',
    plural: 'Legal name and address',
    new: 'Name and address',
    edit: 'Name and address',
    delete: 'Delete name and address',
    fields: {
      legalName: {
        label: 'Legal name',
        hint: 'In full, as on the insurance card.',
        missing: 'Enter the legal name, the home address or both.',
      },
      homeAddress: { label: 'Home address', hint: 'As you would give it to an ambulance.' },
    },
  },
  insurance: {
    name: 'Health insurance',
    plural: 'Health insurance',
    new: 'New insurance',
    edit: 'Edit insurance',
    delete: 'Delete insurance',
    fields: {
      plan: { label: 'Plan', hint: 'Such as “Medicare Part B”.', missing: 'Enter the name on the card.' },
      memberNumber: { label: 'Member number', brief: 'Member {{value}}' },
      groupNumber: { label: 'Group number', brief: 'Group {{value}}' },
      phone: { label: 'Phone', hint: 'From the back of the card. Attach photos of both sides below.' },
    },
  },
  note: {
    name: 'Note',
    plural: 'Notes',
    new: 'New note',
    edit: 'Edit note',
    delete: 'Delete note',
    fields: {
      text: { label: 'Note', hint: 'What the next person should know.', missing: 'Write a few words.' },
      ...logEntryFields,
    },
  },
  reading: {
    name: 'Reading',
    plural: 'Readings',
    new: 'New reading',
    edit: 'Edit reading',
    delete: 'Delete reading',
    fields: {
      measure: { label: 'What was measured' },
      name: { label: 'What was measured', hint: 'Such as “Peak flow”.', missing: 'Say what was measured.' },
      value: { label: 'Reading', missing: 'Enter the reading.' },
      unit: { label: 'Unit' },
      pulse: { label: 'Pulse', hint: 'Optional. Beats a minute.', brief: 'Pulse {{value}}' },
      notes: { label: 'Remark', hint: 'Optional. Such as “Before breakfast”.' },
      ...logEntryFields,
    },
  },
} as const
