import {
  change,
  choicesIn,
  sameValue,
  setTimes,
  sortedItems,
  takenOn,
  withChoices,
  type Course,
  type Edit,
  type Item,
  type Period,
  type SectionContent,
  type TimeChoice,
} from '../items'
import { addDays, type Day } from '../time'

/** One dose in the grid that sets the times of all medicines. */
export interface GridLine {
  item: Item<'medication'>
  /** The day from which new times would hold, and the period that holds on that day. */
  from: Day
  period: Period
  /** A planned change has times of its own. Without a line, it would undo the grid's on the day that it begins. */
  isPlanned: boolean
}

/** A medicine that has times changes from tomorrow. Moving today's from morning to evening could give it twice. */
export function gridLines(content: SectionContent, today: Day): GridLine[] {
  return sortedItems(content, 'medication').flatMap((item) => {
    const first = takenOn(item.data, today).timing === 'unset' ? today : addDays(today, 1)
    const { state, planned } = takenOn(item.data, first)
    if (state === 'stopped') return []
    const days = new Set([first, ...planned.flatMap(({ from }) => from ?? [])])
    return [...days].map((from) => ({ item, from, period: takenOn(item.data, from).period, isPlanned: from !== first }))
  })
}

/** `rows` holds what is ticked on each line. */
export function gridEdits(lines: GridLine[], rows: TimeChoice[][]): Edit[] {
  const patches = new Map<GridLine['item'], Partial<Course>>()
  for (const [index, { item, from, period }] of lines.entries()) {
    const chosen = rows[index] ?? []
    if (sameValue(chosen, choicesIn(period.times))) continue
    const patch = patches.get(item)
    patches.set(item, {
      ...patch,
      ...setTimes({ ...item.data, ...patch }, withChoices(period.times, chosen), { from }),
    })
  }
  return Array.from(patches, ([item, patch]) => change(item, patch))
}
