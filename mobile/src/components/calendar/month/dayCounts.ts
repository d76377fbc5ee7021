import { isGoingAhead, type Occurrence } from '@tendfold/core/calendar'
import { t } from '../../../i18n'

/** What one day of a month holds. */
export interface DayCounts {
  /** The visits that go ahead, without the routine ones. */
  visits: number
  routine: number
  calledOff: number
  /** Tasks, bills and the like: those still open, and those done or skipped. Only the family calendar has any. */
  due: number
  settled: number
}

export function countVisits(occurrences: readonly Occurrence[]): DayCounts {
  const goingAhead = occurrences.filter(isGoingAhead)
  const routine = goingAhead.filter(({ details }) => details.routine).length
  const calledOff = occurrences.length - goingAhead.length
  return { visits: goingAhead.length - routine, routine, calledOff, due: 0, settled: 0 }
}

/** "1 appointment, 2 routine, 1 due", for a screen reader. */
export function wordCounts({ visits, routine, calledOff, due, settled }: DayCounts): string {
  const parts = [
    t('agenda.month.count', { count: visits }),
    routine > 0 && t('agenda.month.routine', { count: routine }),
    calledOff > 0 && t('agenda.month.calledOff', { count: calledOff }),
    due > 0 && t('agenda.month.due', { count: due }),
    settled > 0 && t('agenda.month.settled', { count: settled }),
  ]
  return parts.filter(Boolean).join(', ')
}
