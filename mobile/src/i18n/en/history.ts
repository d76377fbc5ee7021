import type { KindName } from '@tendfold/core/items'

/** What an item has become, by the stored value of its kind's status field. */
const statuses: Partial<Record<KindName, Record<string, string>>> = {
  medication: { true: 'resumed', false: 'stopped' },
  task: { done: 'done', open: 'reopened' },
}

export const news = {
  title: 'What changed',
  unseen: 'Changed since you last looked',
  count_one: '{{count}} change',
  count_other: '{{count, number}} changes',
  countToday: '{{changes}} today',
  countSince: '{{changes}} since {{day}}',
  andMore: '{{first}}, and\u00a0{{count, number}}\u00a0more',
  seenBefore: 'Seen before',
  emptyTitle: 'Nothing has changed',
  emptyMessage: 'When someone else adds or changes something in a section that you share, it shows here.',
  someone: 'Someone else',
  fromTo: '{{from}} → {{to}}',
  labelled: '{{label}}: {{words}}',
  statuses,
  did: {
    added: '{{who}} added {{name}}',
    changed: '{{who}} changed {{name}}',
    deleted: '{{who}} deleted {{name}}',
    restored: '{{who}} restored {{name}}',
    dispute: '{{who}} and you both changed {{name}}',
    import: '{{who}} imported a file',
  },
  item: {
    added: '{{name}} was added',
    changed: '{{name}} was changed',
    deleted: '{{name}} was deleted',
    restored: '{{name}} was restored',
    dispute: '{{name}} has two versions',
    disputeHint: '{{who}} and you changed the same thing. Check which is right.',
  },
  profile: '{{name}}’s profile',
  cleared: 'removed',
  secretChanged: 'changed',
  newSecret: 'new {{label}}',
  clearedSecret: '{{label}} removed',
  imported_one: '{{count}} item was imported',
  imported_other: '{{count, number}} items were imported',
  member: { joined: '{{name}} joined', left: '{{name}} left' },
  file: { added: 'new attachment', removed: 'attachment removed' },
  visit: {
    moved: '{{name}} was moved',
    cancelled: '{{name}} was cancelled',
    skipped: '{{name}} was skipped',
    scheduled: '{{name}} is back on the calendar',
    series: 'This holds for other visits in the series too',
    movedFrom: 'Moved from {{when}}',
  },
  turn: {
    open: 'due again',
    skipped: 'skipped',
    taken: '{{name}}’s turn',
    givenBack: 'turn given back',
    day: 'For {{day}}',
  },
  visitNotes: { added: 'new visit notes', changed: 'visit notes changed', removed: 'visit notes removed' },
  question: {
    added: 'new question',
    changed: 'question changed',
    asked: 'question asked',
    removed: 'question removed',
  },
} as const

export const versions = {
  title: 'Earlier versions',
  intro:
    'Each version shows where it differs from the present one. This phone keeps the versions that it has seen for a year.',
  savedBy: 'Saved by {{who}}',
  same: 'The same as now',
  putBack: 'Put this back',
  putBackSpoken: 'Put this back: {{when}}',
  wasPutBack: 'The earlier version is back.',
  showOlder: 'Show older versions',
  emptyTitle: 'No earlier versions',
  emptyMessage: 'When this is changed, what it said before shows here.',
} as const
