import type { Day, WallClock } from '../../time'
import { flag, optional, required } from '../fields'
import { declareKind } from './declare'

function isTaken({ active = true, stopDate }: { active?: boolean; stopDate?: Day }, now: WallClock): boolean {
  return active && (stopDate === undefined || stopDate >= now.day)
}

export const medication = declareKind(
  {
    name: required('name'),
    dose: required('line'),
    schedule: optional('line'),
    prescriberContactId: optional('contact'),
    startDate: optional('day'),
    stopDate: optional('day'),
    active: flag(true),
  },
  {
    section: 'medical',
    title: ['name', 'dose'],
    summary: ['schedule'],
    statusField: 'active',
    filters: { active: isTaken, stopped: (data, now) => !isTaken(data, now) },
    check: ({ startDate, stopDate }) =>
      startDate && stopDate && stopDate < startDate ? { stopDate: 'stopBeforeStart' } : {},
  }
)
