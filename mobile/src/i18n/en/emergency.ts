import type { Topic } from '@tendfold/core/emergency'

const topics = {
  allergy: { none: 'No allergy recorded', add: 'Add an allergy' },
  medication: { none: 'No current medication recorded', add: 'Add a medication' },
  emergencyContact: { none: 'No emergency contact recorded', add: 'Add an emergency contact' },
  doctor: { none: 'No doctor recorded', add: 'Add a doctor' },
  medical_directive: { none: 'No medical directive recorded', add: 'Add a medical directive' },
  power_of_attorney: { none: 'No power of attorney recorded', add: 'Add a power of attorney' },
} as const satisfies Record<Topic, object>

export const emergency = {
  title: 'Emergency summary',
  teaser: 'Allergies, medications, who to call',
  topics,
  birthDate: {
    none: 'No birth date recorded',
    notShared: 'The birth date is not shared with you',
    add: 'Add the birth date',
  },
  blocks: {
    facts: { notShared: 'Allergies are not shared with you' },
    medications: { heading: 'Medications', notShared: 'Medications are not shared with you' },
    contacts: { heading: 'Who to call', notShared: 'Contacts are not shared with you' },
    papers: { heading: 'Papers', notShared: 'Papers are not shared with you' },
  },
  notSharedMessage: 'There may be some. Ask whoever keeps this profile to share the {{section}}.',
  partial: 'Still opening, or not fully downloaded',
  partialMessage: 'There may be more in the {{section}}. If this stays, go online to get the rest.',
  unreadable_one: '{{count, number}} item cannot be read',
  unreadable_other: '{{count, number}} items cannot be read',
  unreadableMessage: 'Something in the {{section}} may be missing here. Try updating the app.',
  noAllergyMessage: 'That does not mean {{name}} has none.',
  noAllergyLabel: 'No allergy recorded by that name',
  noAllergyLabelMessage: 'That does not mean {{name}} has none. Read every fact below: one may say it in other words.',
  medicationsChanged: 'Medications · last changed {{day}}',
  conflict: 'Two versions: tap to compare',
  starts: 'Not started: from {{day}}',
  until: 'Until {{day}}',
  emergencyContact: 'Emergency contact',
  noPhone: 'No phone number recorded',
  original: 'Original: {{place}}',
  read: 'Tap to read',
  details: 'Details: {{title}}',
  more: '{{count, number}} more: tap to show',
  source: 'Entered by the family. This is not a medical record.',
} as const
