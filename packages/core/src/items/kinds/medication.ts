import { doses, flag, internal, optional, required } from '../fields'
import { isStopped, reviseCourse } from './course'
import { declareKind } from './declare'
import { combineDosing } from './dosing'

export const medication = declareKind(
  {
    name: required('name'),
    dose: required('line'),
    schedule: optional('line'),
    purpose: optional('line'),
    prescriberContactId: optional('contact'),
    startDate: optional('day'),
    stopDate: optional('day'),
    active: flag(true),
    notes: optional('notes'),
    earlierDoses: doses,
    doseEnteredOn: internal,
  },
  {
    section: 'medical',
    title: ['name', 'dose'],
    summary: ['schedule', 'purpose'],
    statusField: 'active',
    filters: { active: (data, now) => !isStopped(data, now.day), stopped: (data, now) => isStopped(data, now.day) },
    together: [
      ['dose', 'schedule', 'earlierDoses', 'doseEnteredOn'],
      ['active', 'stopDate'],
    ],
    combine: { dose: combineDosing },
    revise: reviseCourse,
    check: ({ startDate, stopDate }) =>
      startDate && stopDate && stopDate < startDate ? { stopDate: 'stopBeforeStart' } : {},
  }
)
