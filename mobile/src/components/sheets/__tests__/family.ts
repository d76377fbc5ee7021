import { firstCourse } from '@tendfold/core/items'
import { addDays } from '@tendfold/core/time'
import {
  appointment,
  contentOf,
  item,
  NEW_YORK,
  part,
} from '../../../../../packages/core/src/calendar/__tests__/content'

export { appointment, contentOf, item, part }

/** Noon on Monday, February 1. */
export const NOW = Date.parse('2027-02-01T17:00Z')

const sections = Object.fromEntries(
  ['directory', 'medical', 'calendar', 'documents'].map((kind) => [kind, { id: kind, kind }])
)
export const ruth = { displayName: 'Ruth', birthDate: '1938-03-01', timeZone: NEW_YORK, sections }

export const medication = (name, course, fields = {}) => item('medication', { name, ...firstCourse(course), ...fields })
export const sourceOf = (...items) => ({ relative: ruth, medical: contentOf(...items), now: NOW })
export const calendarOf = (...items) => ({ relative: ruth, section: sections.calendar, content: contentOf(...items) })

const one = { amount: '1 tablet' }
const byWeekday = ['½ tablet', '1 tablet', '½ tablet', '1 tablet', '½ tablet', '1 tablet', '½ tablet']
const MEDICINES = [
  ['Warfarin', '2.5 mg', 'Blood thinner', { at: { evening: { byWeekday } } }],
  ['Metformin', '500 mg', 'Diabetes', { at: { morning: one, evening: { amount: '2 tablets' } } }, 'With food'],
  ['Acetaminophen', '500 mg', 'Knee pain', { asNeeded: one }],
  ['Furosemide', '40 mg', 'Fluid', { at: { morning: one } }],
  ['Metoprolol succinate', '25 mg', 'Heart rate', { at: { morning: one } }],
  ['Lisinopril', '10 mg', 'Blood pressure', { at: { morning: one } }],
  ['Atorvastatin', '20 mg', 'Cholesterol', { at: { bedtime: one } }],
  ['Levothyroxine', '75 mcg', 'Thyroid', { at: { morning: one } }, 'Before breakfast'],
  [
    'Alendronate',
    '70 mg',
    'Bones',
    { at: { morning: one }, repeat: { rule: 'FREQ=WEEKLY;BYDAY=SU', from: '2027-01-03' } },
  ],
  ['Donepezil', '10 mg', 'Memory', { at: { bedtime: one } }],
  ['Omeprazole', '20 mg', 'Reflux', { at: { morning: { amount: '1 capsule' } } }],
  ['Potassium chloride', '10 mEq', 'With furosemide', { at: { morning: one, evening: one } }],
  ['Latanoprost', '0.005%', 'Glaucoma', { at: { bedtime: { amount: '1 drop in each eye' } } }],
  ['Sertraline', '50 mg', 'Mood', { at: { morning: one } }],
  ['Vitamin D3', '1,000 IU', 'Bones', undefined, 'Daily, with lunch'],
]

/** A family with all that a sheet can hold, and this many medications. */
export function usualFamily(count) {
  const doctor = item('contact', {
    name: 'Dr. Priya Mehta',
    category: 'doctor',
    relationship: 'Cardiologist',
    organization: 'Harbor Heart Clinic',
    phone: '(555) 010-0177',
  })
  const directory = contentOf(
    doctor,
    item('contact', {
      name: 'Dr. Alan Okafor',
      category: 'doctor',
      relationship: 'Family doctor',
      phone: '(555) 010-0123',
    }),
    ...[
      ['Anna Weiss', 'Daughter'],
      ['Sam Weiss', 'Son'],
    ].map(([name, relationship]) =>
      item('contact', {
        name,
        relationship,
        category: 'family_friend',
        emergencyContact: true,
        phone: '(555) 010-0142',
        notes: 'Door code 4417',
      })
    )
  )
  const documents = contentOf(
    item('document', {
      title: 'Advance directive',
      docType: 'medical_directive',
      originalLocation: 'Desk, top drawer',
    }),
    item('document', { title: 'Power of attorney', docType: 'power_of_attorney', issuedDate: '2021-05-04' })
  )
  const medications = MEDICINES.slice(0, count).map(([name, dose, purpose, times, schedule], index) => {
    const next = index === 1 && { next: { from: '2027-02-08', dose: '850 mg', times: { at: { morning: one } } } }
    const periods = { first: { dose, times, schedule }, ...next }
    return item('medication', { name, purpose, periods, prescriberContactId: doctor.id, notes: 'She hides these' })
  })
  const facts = [
    ['Allergy', 'Penicillin: hives and swelling'],
    ['Allergy', 'Sulfa drugs'],
    ['Blood type', 'O positive'],
    ['Condition', 'Atrial fibrillation'],
    ['Condition', 'Type 2 diabetes'],
    ['Implant', 'Pacemaker, 2019'],
  ]
  const readings = Array.from({ length: 40 }, (_, index) =>
    item('reading', {
      measure: 'bloodPressure',
      name: 'Blood pressure',
      value: `${110 + index}/80`,
      unit: 'mmHg',
      pulse: '72',
      notes: index % 5 === 0 ? 'Before breakfast' : undefined,
      at: { day: addDays('2027-02-01', -index), time: '10:05' },
      authorName: 'Maria',
    })
  )
  const source = sourceOf(
    ...medications,
    ...readings,
    ...facts.map(([label, value]) => item('emergencyFact', { label, value })),
    item('identity', { legalName: 'Ruth Miriam Weiss', homeAddress: '14 Elm Street, Apt 2B\nYonkers, NY 10701' }),
    item('insurance', { plan: 'Medicare Part B', memberNumber: '1EG4-TE5-MK72', phone: '(555) 010-0100' }),
    item('insurance', { plan: 'Harbor Supplement', memberNumber: 'HS 4471 209', groupNumber: '88120' })
  )
  return { ...source, directory, documents }
}

export function usualWeek() {
  const cardiology = appointment(
    part('2027-02-02 14:30', { location: 'Harbor Heart Clinic, 4 Main St', notes: 'Ask about her memory' })
  )
  const therapy = appointment(
    part('2027-01-04 10:00', { title: 'Physical therapy', rule: 'FREQ=WEEKLY;BYDAY=MO,WE,FR', needsRide: true })
  )
  return calendarOf(
    cardiology,
    item('ride', { originalDate: '2027-02-02', driver: { name: 'Anna' } }, cardiology),
    item('visitNotes', { originalDate: '2027-02-02', text: 'She seemed confused' }, cardiology),
    therapy,
    item('ride', { originalDate: '2027-02-01', driver: { name: 'Sam' } }, therapy),
    item('scheduleChange', { originalDate: '2027-02-03', status: 'skipped' }, therapy),
    appointment(part('2027-02-02 09:00', { title: 'Video call', location: 'https://video.test/1?pwd=lilac' })),
    appointment(part('2027-02-06', { title: 'Staying with Anna', extraDays: 1 }))
  )
}
