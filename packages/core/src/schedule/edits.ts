import { change, hasTurns, turnIdOf, type Edit, type ItemData, type Person, type Progress } from '../items'
import type { DatedEntry, ItemEntry } from './entry'
import { clockOf } from './itemEntries'
import { formerRepeatsOf } from './itemSeries'

/** Whether a date of this sort can be ticked, and taken by someone. */
export function canBeTicked(entry: DatedEntry): boolean {
  if (entry.sort === 'visit' || entry.dates.settles === 'automatically') return false
  return hasTurns(entry.dates) || entry.dates.patches !== undefined
}

function turnEdit({ item, turn, originalDate }: ItemEntry, patch: Partial<ItemData<'turn'>>): Edit {
  if (turn) return change(turn, patch)
  const repeatNumber = formerRepeatsOf(item).length || undefined
  const data = { originalDate, repeatNumber, status: 'open' as const, ...patch }
  return { op: 'put', id: turnIdOf(item, originalDate), parentId: item.id, type: 'turn', data }
}

/** Ticks or skips one date, or with `open` takes either back. */
export function progressEdit(entry: ItemEntry, status: Progress['status'], now: number, by: Person): Edit {
  const isSettled = status !== 'open'
  const progress = { status, doneAt: isSettled ? now : undefined, doneBy: isSettled ? by : undefined }
  if (entry.dates.patches) return change(entry.item, entry.dates.patches.progress(progress))
  return turnEdit(entry, { ...progress, settlesThrough: entry.series.reachOf(entry.day, status, clockOf(entry, now)) })
}

/** Says who does this one date. Without a person, it goes back to whoever usually does it. */
export function takeEdit(entry: ItemEntry, person: Person | undefined): Edit {
  const { patches } = entry.dates
  return patches ? change(entry.item, patches.responsible(person)) : turnEdit(entry, { takenBy: person })
}
