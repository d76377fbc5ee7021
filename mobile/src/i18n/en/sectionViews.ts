export const authors = {
  you: 'you',
  unnamed: 'someone else',
  lastChanged: 'Last changed by {{who}} on {{when}}',
} as const

export const reach = {
  call: { label: 'Call', spoken: 'Call {{name}}' },
  text: { label: 'Text', spoken: 'Text {{name}}' },
  mail: { label: 'Email', spoken: 'Email {{name}}' },
  directions: { label: 'Directions', spoken: 'Directions to {{name}}' },
  site: { label: 'Open site', spoken: 'Open site of {{name}}' },
  cannot: 'No app on this device could open {{value}}.',
  cannotCall: 'The call was not started. The number is {{phone}}.',
} as const

export const contacts = {
  groups: {
    emergency: 'Emergency contacts',
    doctor: 'Doctors',
    therapist: 'Therapists',
    pharmacy: 'Pharmacies',
    home_aide: 'Home aides',
    financial_advisor: 'Financial advisors',
    neighbor: 'Neighbors',
    family_friend: 'Family and friends',
    other: 'Other contacts',
  },
  nextAppointment: 'Next appointment',
  prescribed: 'Prescribed',
  morePrescribed: 'The Medical Log has {{count, number}} more.',
  inMedications: 'Medications that name this contact: {{titles}}.',
  inAppointments: 'Appointments that name this contact: {{titles}}.',
  andMore: '{{titles}} and {{count, number}} more',
  referrersStay: 'Those are kept, and lose only the link.',
} as const

export const medications = {
  groups: { taken: 'Medications', later: 'Starting later', stopped: 'No longer taken' },
  starts: 'Starts {{day}}',
  lastDay: 'Last day {{day}}',
  stop: 'Mark as stopped',
  resume: 'Resume',
  stopped: 'Marked as stopped.',
  resumed: 'Marked as being taken again.',
  since: 'This dose since {{day}}',
  removeDose: 'Remove the earlier dose {{dose}}',
  doseRemoved: 'Earlier dose removed.',
} as const

export const facts = {
  labels: {
    allergy: 'Allergy',
    condition: 'Condition',
    bloodType: 'Blood type',
    implant: 'Implant or device',
    hospital: 'Preferred hospital',
  },
  suggested: 'What a hospital asks first',
} as const

export const bankAccounts = { endsIn: 'Ends\u00a0in\u00a0{{digits}}' } as const

export const bills = { past: 'Past bills' } as const

export const tasks = {
  groups: { overdue: 'Overdue', today: 'Due today', later: 'Coming up', undated: 'Any time', done: 'Done' },
  tick: 'Done: {{title}}',
  finished: 'Marked as done.',
  reopened: 'Reopened.',
  doneBy: 'Done by {{who}}',
  take: 'I’ll do it',
  takeNamed: 'I’ll do it: {{title}}',
  taken: 'This task is yours now.',
  me: 'Me',
} as const

export const papers = {
  groups: {
    medical_directive: 'Medical directives',
    power_of_attorney: 'Powers of attorney',
    will: 'Wills',
    insurance: 'Insurance',
    identity: 'Identity papers',
    other: 'Other papers',
  },
  usual: {
    medical_directive: 'Advance directive',
    power_of_attorney: 'Power of attorney',
    will: 'Will',
    insurance: 'Health insurance card',
  },
  suggested: 'Usual papers not here yet',
  expired: 'Expired {{day}}',
  expires: 'Expires {{day}}',
  noCopy: 'No copy attached',
} as const
