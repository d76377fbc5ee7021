import { change, doseDayOf, type Edit, type Put } from '../items'
import { instantOf, type Day, type WallClock } from '../time'
import type { Planned } from './planned'
import type { GivenMedicine, Giving } from './records'

export function medicineOf({ medication, dose, amount }: Planned): GivenMedicine {
  return { medicationId: medication.id, name: medication.data.name, dose, amount }
}

export const givingEdit = (id: string, data: Giving['data']): Put => ({ op: 'put', id, type: 'giving', data })

/** Sets a flag, because an editor cannot delete. */
export const undoGivingEdit = (record: Giving): Edit => change(record, { undone: true })

export function takenEdit(record: Giving, { medicationId }: GivenMedicine, isTaken: boolean): Edit {
  const others = (record.data.notTaken ?? []).filter((id) => id !== medicationId)
  const notTaken = isTaken ? others : [...others, medicationId].sort()
  return change(record, { notTaken: notTaken.length > 0 ? notTaken : undefined })
}

/** A dose taken as needed belongs to the day on which it was given. Any other stays with the day that it was due. */
export function dayOfRecord({ day, time }: Pick<Giving['data'], 'day' | 'time'>, given: WallClock): Day {
  return time === 'asNeeded' ? doseDayOf(given) : day
}

export function givenAtEdit(record: Giving, moment: WallClock, timeZone: string): Edit {
  const day = dayOfRecord(record.data, moment)
  return change(record, { day, givenAt: instantOf(moment.day, moment.time, timeZone) })
}
