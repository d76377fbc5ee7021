import type { WallClock } from '../../time'
import { choice, due, instant, optional, required, type Due } from '../fields'
import { declareKind } from './declare'

/** Both sort after any real value. */
const END_OF_DAY = '24:00'
const NEVER = 'never'

function deadlineOf(dueAt: Due | undefined): string {
  return dueAt ? `${dueAt.day} ${dueAt.time ?? END_OF_DAY}` : NEVER
}

function isPast(dueAt: Due | undefined, now: WallClock): boolean {
  return deadlineOf(dueAt) < deadlineOf({ ...now })
}

export const task = declareKind(
  {
    title: required('line'),
    assigneeName: optional('name'),
    dueAt: due,
    status: { ...choice(['open', 'done'], 'open'), setByAction: true },
    doneAt: instant,
    notes: optional('notes'),
  },
  {
    section: 'tasks',
    title: ['title'],
    summary: ['assigneeName', 'dueAt'],
    order: ({ doneAt = 0, dueAt }) => [-doneAt, deadlineOf(dueAt)],
    statusField: 'status',
    filters: {
      open: ({ status }) => status !== 'done',
      done: ({ status }) => status === 'done',
      overdue: ({ status, dueAt }, now) => status !== 'done' && isPast(dueAt, now),
    },
  }
)

/** The change that finishes or reopens a task. */
export function taskProgress(done: boolean, now: number): { status: string; doneAt: number | undefined } {
  return done ? { status: 'done', doneAt: now } : { status: 'open', doneAt: undefined }
}
