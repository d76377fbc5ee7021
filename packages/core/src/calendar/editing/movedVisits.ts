import type { Edit, SectionContent, Timing } from '../../items'
import { byStart } from '../agenda'
import { recordOf, type Occurrence } from '../occurrence'
import { seriesOf } from '../series'
import { draftOf, type AppointmentDraft } from './draft'
import { changesBetween, isSameTiming, retimed } from './draftChanges'
import { scheduleEdit } from './occurrenceEdits'
import { latestVersionOf, type EditScope } from './scopes'

/** A visit that was moved by itself stores its own time and zone, so a change to its series does not reach it unaided. */
interface SeriesEdit {
  draft: AppointmentDraft
  seen: Occurrence
  scope: EditScope
  content: SectionContent
}

function movedVisitsInScope({ seen, scope, content }: SeriesEdit): Occurrence[] {
  if (scope === 'one') return []
  const series = seriesOf(content, latestVersionOf(seen, content).appointment)
  return series.singles
    .filter(
      ({ originalDate }) => originalDate > seen.originalDate || (scope === 'all' && originalDate < seen.originalDate)
    )
    .map(({ originalDate }) => series.occurrenceOrDropped(originalDate))
    .filter((visit) => visit.moved && visit.status !== 'dropped')
}

/**
 * The coming visits that were moved to another day at their series' usual hour, and would stay at that hour although the
 * edit changes it. Only the user knows whether they should follow.
 */
export function visitsLeftAtFormerTime(edit: SeriesEdit, now: number): Occurrence[] {
  const changes = changesBetween(draftOf(edit.seen), edit.draft)
  if (!changes.start && !changes.length) return []
  return movedVisitsInScope(edit)
    .filter(
      ({ timing, part, endAt }) =>
        endAt > now && timing.time === part.timing.time && !isSameTiming(timing, retimed(timing, changes))
    )
    .sort(byStart)
}

/**
 * The new timings of moved visits. The `followers` take the series' new time. When the series goes from New York to
 * Chicago, all that were moved in New York time go to Chicago too, at the same hour.
 */
export function retimeMovedVisits(edit: SeriesEdit, followers: readonly Occurrence[]): Map<Occurrence, Timing> {
  const { draft, seen } = edit
  const timings = new Map<Occurrence, Timing>()
  const formerZone = draft.timeZone === seen.timing.timeZone ? undefined : seen.timing.timeZone
  if (!formerZone && followers.length === 0) return timings
  const changes = changesBetween(draftOf(seen), draft)
  for (const visit of movedVisitsInScope(edit)) {
    if (followers.some(({ key }) => key === visit.key)) timings.set(visit, retimed(visit.timing, changes))
    else if (visit.timing.timeZone === formerZone) timings.set(visit, { ...visit.timing, timeZone: draft.timeZone })
  }
  return timings
}

/** Stores the new timings, except of the visits that `planned` already takes to another date with theirs. */
export function retimingEdits(timings: ReadonlyMap<Occurrence, Timing>, planned: readonly Edit[]): Edit[] {
  const changed = new Set<unknown>(planned.flatMap((edit) => (edit.op === 'change' ? edit.seen : [])))
  return [...timings].flatMap(([visit, timing]) =>
    changed.has(recordOf(visit, 'scheduleChange')) ? [] : scheduleEdit(visit, { timing })
  )
}
