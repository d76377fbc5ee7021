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

/** One date of a task or bill. A key that ends in a sort of entry, as `markDone_bill` does, is used for that sort. */
export const turns = {
  markDone: 'Mark as done',
  markDone_bill: 'Mark paid',
  reopen: 'Mark as not done',
  reopen_bill: 'Mark as not paid',
  skip: 'Skip this date',
  unskip: 'Put this date back',
  take: 'I’ll do it this time',
  take_bill: 'I’ll pay it this time',
  handOver: 'Someone else this time',
  giveBack: 'Leave it to {{name}} as usual',
  release: 'No one yet',
  named: '{{action}}: {{title}}',
  who: { title: 'Who takes {{day}}?', label: 'Name', required: 'Enter a name.' },
  outcome: {
    done: 'Marked as done.',
    done_bill: 'Marked as paid.',
    skipped: 'That date is skipped.',
    skipped_bill: 'That payment is skipped.',
    open: 'Reopened.',
    open_bill: 'It is due again.',
    taken: '{{day}} is yours.',
    handedOver: '{{name}} has {{day}}.',
    givenBack: '{{day}} is no longer taken.',
  },
  doneBy: 'Done by {{who}}',
  doneBy_bill: 'Paid by {{who}}',
  doneToday: 'Done today by {{who}}',
  doneToday_bill: 'Paid today by {{who}}',
  paidTodayFor: 'Paid today by {{who}}, for {{day}}',
  skippedBy: 'Skipped by {{who}}',
  due: 'Due {{when}}',
  automatic: 'Autopay on {{when}}',
  next: 'Next: {{when}}',
  dueToday: 'Due today',
  missedSince: 'Overdue since {{day}}',
  date: 'Date',
  over: 'No dates left',
  coming: 'Next dates',
  history: 'History',
  history_bill: 'Payments',
  more: { coming: 'Show more dates', history: 'Show earlier dates' },
} as const

export const contactForm = {
  choose: 'Choose from my contacts',
  denied:
    'Tendfold needs access to your contacts to read the one you choose. Allow it in Settings, or type the details below.',
  failed: 'That contact could not be read. Try again, or type the details below.',
  addNumber: 'Add another number',
  number: 'Phone {{place}}',
  label: 'Label for phone {{place}}',
  labelExample: 'Mobile, Office, After hours',
  remove: 'Remove number {{place}}',
  whichNumber: 'Which number?',
} as const
