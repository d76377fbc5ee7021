import type { ItemData, ItemType } from './item'
import type { PersonTest } from './kinds'
import { givingNewsRules } from './kinds/giving'
import { sameValue } from './sameValue'

/** How What changed treats a type of record. `before` is absent for a new one. */
export interface NewsRules<Data = Record<string, unknown>> {
  /** Without it, every change is news. */
  isNews?(before: Data | undefined, after: Data): boolean
  /** The changes that a file brought are told in one line. */
  isImport?(before: Data | undefined, after: Data): boolean
  /** Whether a phone in a pocket shows a notification for it. `after` is absent for a deletion. */
  isUrgent?(before: Data | undefined, after: Data | undefined, isMe: PersonTest): boolean
}

const NEVER_NEWS: NewsRules = { isNews: () => false }

/** A note or reading that was written and undone again is nothing to tell. */
const UNLESS_UNDONE: NewsRules<{ removed?: boolean }> = { isNews: (before, after) => !!before || !after.removed }

const FROM_CALENDAR_FILES: NewsRules<{ imported?: unknown; firstId?: unknown }> = {
  isImport(before, after) {
    const isRestored = !before && after.firstId !== undefined
    return !isRestored && after.imported !== undefined && !sameValue(before?.imported, after.imported)
  },
}

/** Any kind can come from a table. An item keeps the mark, so neither a later change nor a restore counts. */
const FROM_TABLES: NewsRules = {
  isImport: (before, after) => !before && after.fromTable === true && after.firstId === undefined,
}

function urgentOnceMine<Data>(isMine: (data: Data, isMe: PersonTest) => boolean): NewsRules<Data> {
  return { isUrgent: (before, after, isMe) => !!after && isMine(after, isMe) && !(before && isMine(before, isMe)) }
}

const NEWS_RULES: { [Type in ItemType]?: NewsRules<ItemData<Type>> } = {
  appointment: FROM_CALENDAR_FILES,
  scheduleChange: FROM_CALENDAR_FILES,
  ride: urgentOnceMine(({ driver }, isMe) => !!driver && isMe(driver.name, driver.accountId)),
  task: urgentOnceMine(
    ({ status, assigneeName, assigneeId }, isMe) => status !== 'done' && isMe(assigneeName, assigneeId)
  ),
  turn: urgentOnceMine(
    ({ status, takenBy }, isMe) => status === 'open' && !!takenBy && isMe(takenBy.name, takenBy.accountId)
  ),
  medication: { isUrgent: () => true },
  giving: givingNewsRules,
  note: UNLESS_UNDONE,
  reading: UNLESS_UNDONE,
  medicationDeleted: NEVER_NEWS,
  dismissed: NEVER_NEWS,
}

export function newsRulesOf(type: ItemType): NewsRules {
  return { ...FROM_TABLES, ...(NEWS_RULES[type] as NewsRules | undefined) }
}
