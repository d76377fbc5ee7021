import { fromWallMs, LATEST_DAY, type WallClock } from '../../time'
import { due, dueOf, type Due } from '../due'
import { choice, instant, internal, optional, required } from '../fields'
import { assigneeFields, reviseAssignee } from './assignee'
import { personOf, type Dates } from './dates'
import { declareKind } from './declare'
import type { Person } from './turn'

/** Both sort after any real value. */
const END_OF_DAY = '24:00'
const NEVER = 'never'

const REOPENED: Progress = { status: 'open', doneAt: undefined, doneByName: undefined, doneById: undefined }

function deadlineOf(dueAt: Due | undefined): string {
  return dueAt ? `${dueAt.day} ${dueAt.time ?? END_OF_DAY}` : NEVER
}

function isPast(dueAt: Due | undefined, now: WallClock): boolean {
  // Whether a repeating task is late depends on its ticks, which only the schedule reads.
  if (!dueAt || dueAt.repeat) return false
  return dueAt.day === now.day ? (dueAt.time ?? END_OF_DAY) < now.time : dueAt.day < now.day
}

export const task = declareKind(
  {
    title: required('line'),
    ...assigneeFields,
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
    order: ({ doneAt = 0, dueAt }) => [-doneAt, deadlineOf(dueOf(dueAt))],
    // A repeating task is done date by date, so giving a finished task a repeat reopens it.
    revise: (before, after) => ({ ...reviseAssignee(before, after), ...(after.dueAt?.repeat && REOPENED) }),
    together: [
      ['assigneeName', 'assigneeId'],
      ['status', 'doneAt', 'doneByName', 'doneById'],
    ],
    dates: (data) => ({
      sort: 'task',
      due: dueOf(data.dueAt),
      responsible: personOf(data.assigneeName, data.assigneeId),
      settles: 'together',
      noticeDays: 7,
      reminderMinutes: [0],
      ringsFor: 'responsible',
      ...(!data.dueAt?.repeat && tickedInItsOwnFields(data)),
    }),
    neededUntil({ status, doneAt = 0, dueAt }) {
      if (status !== 'done' || dueAt?.repeat) return LATEST_DAY
      const [doneOn, dueOn = doneOn] = [fromWallMs(doneAt).day, dueOf(dueAt)?.day]
      return dueOn > doneOn ? dueOn : doneOn
    },
    statusField: 'status',
    filters: {
      open: ({ status }) => status !== 'done',
      mine: ({ status, assigneeName, assigneeId }, _now, isMe) =>
        status !== 'done' && !!isMe?.(assigneeName, assigneeId),
      done: ({ status }) => status === 'done',
      overdue: ({ status, dueAt }, now) => status !== 'done' && isPast(dueOf(dueAt), now),
    },
  }
)

type Progress = { status: string; doneAt?: number; doneByName?: string; doneById?: string }

function tickedInItsOwnFields(own: Progress): Pick<Dates, 'progressOn' | 'patches'> {
  const doneBy = personOf(own.doneByName, own.doneById)
  return {
    progressOn: () => (own.status === 'done' ? { status: 'done', doneAt: own.doneAt, doneBy } : { status: 'open' }),
    patches: {
      progress: (progress) => taskProgress(progress.status !== 'open', progress.doneAt ?? 0, progress.doneBy),
      responsible: (person) => ({ assigneeName: person?.name || undefined, assigneeId: person?.accountId }),
    },
  }
}

/** The change that finishes or reopens a task. */
export function taskProgress(done: boolean, now: number, by?: Person): Progress {
  return done ? { status: 'done', doneAt: now, doneByName: by?.name || undefined, doneById: by?.accountId } : REOPENED
}
