import {
  TIMES_OF_DAY,
  followId,
  groupBy,
  idsOf,
  itemsOfType,
  memoize,
  type TimeOfDay,
  type Item,
  type SectionContent,
} from '../items'
import { addDays, type Day } from '../time'
import { plannedOn, type Planned } from './planned'

export type Giving = Item<'giving'>
export type GivenMedicine = Giving['data']['medicines'][number]

/** One time of one day, like one lid of a pill box. */
export interface Compartment {
  day: Day
  time: TimeOfDay
  /** Earliest first, without those that were undone. */
  records: Giving[]
  /** What is to be taken then, and is in no record. */
  unrecorded: Planned[]
  /** The records that say that a medicine was taken which another record also says was. */
  doubles: Giving[]
}

const earliestFirst = (records: readonly Giving[]): Giving[] =>
  [...records].sort((first, second) => first.data.givenAt - second.data.givenAt || (first.id < second.id ? -1 : 1))

const indexOf = memoize((all: readonly Giving[]) =>
  groupBy(all, ({ data }) => (data.undone ? null : data.time === 'asNeeded' ? data.time : data.day))
)

/** The records of a day's four times, or all records of doses taken as needed. */
function recordsUnder(content: SectionContent, key: Day): Giving[] {
  return indexOf(itemsOfType(content, 'giving')).get(key) ?? []
}

function recordsAt(content: SectionContent, day: Day, time: TimeOfDay): Giving[] {
  return recordsUnder(content, day).filter(({ data }) => data.time === time)
}

export function wasTaken({ data }: Giving, { medicationId }: GivenMedicine): boolean {
  return !data.notTaken?.includes(medicationId)
}

export const takenIn = (record: Giving): GivenMedicine[] =>
  record.data.medicines.filter((medicine) => wasTaken(record, medicine))

const lists = ({ data }: Giving, medication: Item<'medication'>): boolean =>
  data.medicines.some(({ medicationId }) => idsOf(medication).has(medicationId))

function doublesAmong(content: SectionContent, records: Giving[]): Giving[] {
  if (records.length < 2) return []
  // A medication that was deleted and restored between two records has a different id in each.
  const idsIn = (record: Giving): string[] =>
    takenIn(record).map(({ medicationId }) => followId(content, medicationId)?.id ?? medicationId)
  const all = records.flatMap(idsIn)
  return records.filter((record) => idsIn(record).some((id) => all.indexOf(id) !== all.lastIndexOf(id)))
}

export function compartmentOf(content: SectionContent, day: Day, time: TimeOfDay): Compartment {
  const records = earliestFirst(recordsAt(content, day, time))
  const unrecorded = plannedOn(content, day)[time].filter(
    ({ medication }) => !records.some((each) => lists(each, medication))
  )
  return { day, time, records, unrecorded, doubles: doublesAmong(content, records) }
}

export function isAllRecorded(content: SectionContent, day: Day, time: TimeOfDay): boolean {
  return recordsUnder(content, day).length > 0 && compartmentOf(content, day, time).unrecorded.length === 0
}

/** The times of a day that have something to take, or a record. */
export function compartmentsOn(content: SectionContent, day: Day): Compartment[] {
  return TIMES_OF_DAY.map((time) => compartmentOf(content, day, time)).filter(
    ({ records, unrecorded }) => records.length + unrecorded.length > 0
  )
}

/** Earliest first. */
export function givenAsNeededOn(content: SectionContent, day: Day): Giving[] {
  return earliestFirst(recordsUnder(content, 'asNeeded').filter(({ data }) => data.day === day))
}

/** The latest record of a medicine being taken. It may be at a set time, from before it became one taken as needed. */
export function lastGiven(content: SectionContent, medication: Item<'medication'>): Giving | undefined {
  const ids = idsOf(medication)
  let last: Giving | undefined
  for (const record of itemsOfType(content, 'giving')) {
    const { undone, givenAt, medicines } = record.data
    if (undone || givenAt < (last?.data.givenAt ?? 0)) continue
    if (medicines.some((medicine) => ids.has(medicine.medicationId) && wasTaken(record, medicine))) last = record
  }
  return last
}

/** A second record can come from a phone that was offline for days. */
const DAYS_CHECKED = 7

/** The recent times that were recorded twice, each with this person's records that are not yet marked as such. */
export function untoldDoubles(
  content: SectionContent,
  accountId: string,
  today: Day
): { compartment: Compartment; own: Giving[] }[] {
  return Array.from({ length: DAYS_CHECKED }, (_, age) => addDays(today, -age))
    .flatMap((day) =>
      // This runs after every save, so a day's plan is worked out only for a time that has several records.
      TIMES_OF_DAY.flatMap((time) =>
        recordsAt(content, day, time).length > 1 ? compartmentOf(content, day, time) : []
      )
    )
    .flatMap((compartment) => {
      const own = compartment.doubles.filter(({ data }) => data.givenBy.accountId === accountId && !data.recordedTwice)
      return own.length > 0 ? { compartment, own } : []
    })
}
