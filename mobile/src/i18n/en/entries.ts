const USUAL = {
  title: '{{name}}',
  lateTitle: '{{name}}',
  due: 'Due {{when}}',
  late: 'Overdue since {{when}}',
  lateMark: 'Overdue',
  /** For the middle of a sentence. */
  done: 'done',
} as const

/** A dated entry on Home, in the family calendar, in search, in What changed and on paper. */
export const entries = {
  sorts: {
    task: USUAL,
    bill: { ...USUAL, done: 'paid' },
    expiry: { ...USUAL, title: '{{name}} expires', due: '{{when}}', late: 'Expired {{when}}', lateMark: 'Expired' },
    refill: { ...USUAL, title: '{{name}} runs out', due: '{{when}}', late: 'Ran out {{when}}', lateMark: 'Ran out' },
    dose: USUAL,
  },
  you: 'You',
  autopay: 'Autopay {{when}}',
  skipped: 'Skipped',
  missed: 'Not ticked',
} as const

export const familyCalendar = {
  title: 'Family calendar',
  show: 'Dates to show',
  mine: 'Mine',
  emptyTitle: 'Nothing coming up',
  emptyMessage: 'Every relative’s visits, tasks, bills and expiring papers show here, from the sections that you have.',
  noneMineTitle: 'Nothing is yours yet',
  noneMineMessage: 'The visits that you go to show here, with the tasks and bills that have your name on them.',
  emptyDay: 'Nothing on this day.',
  noneMineOnDay: 'Nothing of yours on this day.',
} as const
