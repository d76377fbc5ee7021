import { due, dueOf } from '../due'
import { flag, optional, required } from '../fields'
import { assigneeFields, reviseAssignee } from './assignee'
import { DAY_MINUTES, personOf } from './dates'
import { declareKind } from './declare'

export const bill = declareKind(
  {
    payee: required('name'),
    /** Kept as typed, currency and all, since nothing is ever added up. */
    amount: { ...optional('line'), followsTitle: true },
    dueAt: { ...due, isDayOnly: true },
    autopay: flag(false),
    ...assigneeFields,
    /** The financial account that it is paid from. */
    accountId: optional('account'),
    notes: optional('notes'),
  },
  {
    section: 'financial',
    title: ['payee'],
    summary: ['dueAt', 'assigneeName'],
    revise: reviseAssignee,
    together: [['assigneeName', 'assigneeId']],
    dates: ({ dueAt, autopay, assigneeName, assigneeId }) => ({
      sort: 'bill',
      due: dueOf(dueAt),
      responsible: personOf(assigneeName, assigneeId),
      settles: autopay ? 'automatically' : 'separately',
      noticeDays: 7,
      reminderMinutes: autopay ? [] : [3 * DAY_MINUTES],
      ringsFor: 'responsible',
    }),
  }
)
