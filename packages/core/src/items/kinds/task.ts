import type { WallClock } from '../../time'
import { choice, due, instant, internal, optional, required, type Due } from '../fields'
import { declareKind } from './declare'

/** Both sort after any real value. */
const END_OF_DAY = '24:00'
const NEVER = 'never'

function deadlineOf(dueAt: Due | undefined): string {
  return dueAt ? `${dueAt.day} ${dueAt.time ?? END_OF_DAY}` : NEVER
}

function isPast(dueAt: Due | undefined, now: WallClock): boolean {
  if (!dueAt) return false
  return dueAt.day === now.day ? (dueAt.time ?? END_OF_DAY) < now.time : dueAt.day < now.day
}

export const task = declareKind(
  {
    title: required('line'),
    assigneeName: optional('name'),
    /** The account of someone who took the task in their own name. */
    assigneeId: internal,
    dueAt: due,
    status: { ...choice(['open', 'done'], 'open'), setByAction: true },
    doneAt: instant,
    doneByName: { ...optional('name'), setByAction: true },
    doneById: internal,
    notes: optional('notes'),
  },
  {
    section: 'tasks',
    title: ['title'],
    summary: ['assigneeName', 'dueAt'],
    order: ({ doneAt = 0, dueAt }) => [-doneAt, deadlineOf(dueAt)],
    // Another name is another person, unless the form has said whose it is.
    revise: (before, after) =>
      before && before.assigneeName !== after.assigneeName && before.assigneeId === after.assigneeId
        ? { assigneeId: undefined }
        : {},
    together: [
      ['assigneeName', 'assigneeId'],
      ['status', 'doneAt', 'doneByName', 'doneById'],
    ],
    statusField: 'status',
    filters: {
      open: ({ status }) => status !== 'done',
      mine: ({ status, assigneeName, assigneeId }, _now, isMe) =>
        status !== 'done' && !!isMe?.(assigneeName, assigneeId),
      done: ({ status }) => status === 'done',
      overdue: ({ status, dueAt }, now) => status !== 'done' && isPast(dueAt, now),
    },
  }
)

type Progress = { status: string; doneAt?: number; doneByName?: string; doneById?: string }

/** The change that finishes or reopens a task. */
export function taskProgress(done: boolean, now: number, by?: { accountId: string; name: string }): Progress {
  return done
    ? { status: 'done', doneAt: now, doneByName: by?.name || undefined, doneById: by?.accountId }
    : { status: 'open', doneAt: undefined, doneByName: undefined, doneById: undefined }
}
