import { dueOf, passesFilter, sortedItems, type Due, type Item, type SectionContent } from '../../items'
import { addDays, instantOf, wallClockAt } from '../../time'
import type { Relative, VaultState } from '../../state'
import { isGoingAhead, nextOccurrences, occurrencesIn } from '../agenda'
import type { Occurrence } from '../occurrence'
import { fewOfEach } from './fewOfEach'

/** These limits are for each relative, so that one with a busy week does not crowd the others out. */
const APPOINTMENTS_EACH = 4
const TASKS_EACH = 3
const DUE_WITHIN_DAYS = 7

interface Dated {
  key: string
  relative: Relative
  at: number
}

export type ComingAppointment = Dated & { type: 'appointment'; occurrence: Occurrence }
export type ComingTask = Dated & { type: 'task'; task: Item<'task'>; due: Due; overdue: boolean }

export interface ComingUp {
  /** Overdue tasks, then the rest, each earliest first. */
  entries: (ComingAppointment | ComingTask)[]
  /** The due and overdue tasks that did not fit. */
  moreTasks: { relative: Relative; count: number }[]
}

function appointmentsOf(relative: Relative, content: SectionContent, now: number): ComingAppointment[] {
  const isNext = fewOfEach(1, now, 1)
  return nextOccurrences(content, now, APPOINTMENTS_EACH, (each) => isGoingAhead(each) && isNext(each)).map(
    (occurrence) => ({ type: 'appointment', key: occurrence.key, relative, at: occurrence.startAt, occurrence })
  )
}

function tasksOf(relative: Relative, content: SectionContent, now: number): ComingTask[] {
  const clock = wallClockAt(now, relative.timeZone)
  const lastDay = addDays(clock.day, DUE_WITHIN_DAYS)
  return sortedItems(content, 'task').flatMap((task) => {
    const due = dueOf(task.data.dueAt)
    if (!due || due.day > lastDay || !passesFilter(task, 'open', clock)) return []
    const at = instantOf(due.day, due.time ?? '23:59', relative.timeZone)
    return { type: 'task', key: task.id, relative, at, task, due, overdue: passesFilter(task, 'overdue', clock) }
  })
}

const isOverdue = (entry: ComingAppointment | ComingTask): boolean => entry.type === 'task' && entry.overdue

/** The part of the vault's contents that `comingUp` reads. */
export function datedContents({ sections, contents }: VaultState): VaultState['contents'] {
  const isDated = (id: string): boolean => sections[id]?.kind === 'calendar' || sections[id]?.kind === 'tasks'
  return Object.fromEntries(Object.entries(contents).filter(([id, { loaded }]) => loaded && isDated(id)))
}

/** Every relative's next appointments (one per series) and due or overdue tasks. Unloaded sections are left out. */
export function comingUp({ relatives, contents }: Pick<VaultState, 'relatives' | 'contents'>, now: number): ComingUp {
  const entries: ComingUp['entries'] = []
  const moreTasks: ComingUp['moreTasks'] = []
  for (const relative of relatives) {
    const calendar = contents[relative.sections.calendar?.id ?? '']
    const tasks = contents[relative.sections.tasks?.id ?? '']
    const due = tasks?.loaded ? tasksOf(relative, tasks, now) : []
    if (calendar?.loaded) entries.push(...appointmentsOf(relative, calendar, now))
    entries.push(...due.slice(0, TASKS_EACH))
    if (due.length > TASKS_EACH) moreTasks.push({ relative, count: due.length - TASKS_EACH })
  }
  entries.sort((first, second) => Number(isOverdue(second)) - Number(isOverdue(first)) || first.at - second.at)
  return { entries, moreTasks }
}

/** The appointments that go ahead on the relative's present day, those already over too. */
export function countToday({ timeZone }: Relative, content: SectionContent, now: number): number {
  const { day } = wallClockAt(now, timeZone)
  return occurrencesIn(content, { firstDay: day, lastDay: day, timeZone }, isGoingAhead).length
}

export function countOverdue(relative: Relative, content: SectionContent, now: number): number {
  return tasksOf(relative, content, now).filter(isOverdue).length
}
