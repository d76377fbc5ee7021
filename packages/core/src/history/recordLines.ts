import {
  changedGroups,
  conflictCopiesOf,
  firstStampOf,
  groupBy,
  isTakenOff,
  rulesOf,
  stampOf,
  type Author,
  type Item,
  type ItemType,
  type Stamp,
} from '../items'
import { newsRulesOf } from '../items/newsRules'
import type { NetChange } from './netChanges'
import type { DisputeNews, RecordNews } from './news'

/** What the lines of one section need to know of the present. */
export interface Present {
  profileId: string
  sectionId: string
  accountId: string
  owner(): Author
  /** The records that the journal's entries are about, and their parents, if they still exist. */
  content: { loaded: false; entries: ReadonlyMap<string, Item> }
}

export const UNKNOWN_AUTHOR: Author = { accountId: '', name: '' }

type Common = Pick<RecordNews, 'key' | 'profileId' | 'sectionId' | 'entryIds' | 'item'>

/** A phone that missed a change restores an older value. That is the doing of whoever restored it. */
function stampOfChange(before: Item, after: Item, group: string): Stamp {
  const wentBack = before.id !== after.id && stampOf(after, group).at < stampOf(before, group).at
  return stampOf(after, wentBack ? 'firstId' : group)
}

/** One line for each other person whose change is part of `after`. */
function changedLines(common: Common, before: Item, after: Item, { accountId }: Present): RecordNews[] {
  const { bookkeeping = [] } = rulesOf(after.type)
  const told = changedGroups(before, after).filter((group) => group !== 'firstId' && !bookkeeping.includes(group))
  return [...groupBy(told, (group) => stampOfChange(before, after, group).by.accountId)]
    .filter(([authorId]) => authorId !== accountId)
    .map(([authorId, groups]) => {
      const stamps = groups.map((group) => stampOfChange(before, after, group))
      const { by, at } = stamps.reduce((latest, stamp) => (stamp.at > latest.at ? stamp : latest))
      return { ...common, key: `${common.key}/${authorId}`, type: 'changed', by, at, before, after, groups }
    })
}

function restoredLines(common: Common, after: Item, { accountId }: Present): RecordNews[] {
  const { by, at } = stampOf(after, 'firstId')
  return by.accountId === accountId ? [] : [{ ...common, type: 'added', by, at, before: null, after, alsoBy: [] }]
}

function addedLines(common: Common, after: Item, present: Present): RecordNews[] {
  if (after.data.firstId) return restoredLines(common, after, present)
  const { by, at } = firstStampOf(after)
  const laterAuthors = new Map(Object.values(after.stamps ?? {}).map((stamp) => [stamp.by.accountId, stamp.by]))
  laterAuthors.delete(by.accountId)
  // One person may have moved a visit and another cancelled it. From a blank record, each deed can be told apart.
  const blank = laterAuthors.size > 0 && rulesOf(after.type).blank?.(after.data)
  if (blank) return changedLines(common, { ...after, data: blank } as Item, after, present)
  if (by.accountId === present.accountId) return []
  return [{ ...common, type: 'added', by, at, before: null, after, alsoBy: [...laterAuthors.values()] }]
}

function disputeLines(common: Common, copyId: string, record: Item, { accountId, content }: Present): DisputeNews[] {
  const copy = conflictCopiesOf<ItemType>(content, record).find(({ id }) => id === copyId)
  if (!copy) return []
  const groups = changedGroups(copy, record)
  const stamps = groups.flatMap((group) => [stampOf(copy, group), stampOf(record, group)])
  const other = stamps.find(({ by }) => by.accountId !== accountId)
  if (!other || !stamps.some(({ by }) => by.accountId === accountId)) return []
  const at = Math.max(...stamps.map((stamp) => stamp.at))
  return [{ ...common, type: 'dispute', by: other.by, at, record, copy, groups }]
}

/** The record that a version is of, as it is now. A child that was taken off is soon deleted, and is still told of. */
function recordOf(version: Item, items: ReadonlyMap<string, Item>): Item | undefined {
  if (isTakenOff(version)) return version
  return items.get(version.isConflictCopy ? (version.parentId ?? '') : version.id)
}

/** What there is to tell of a net change: nothing if it came to nothing, or if its item has gone since. */
export function linesOf({ entryIds, at, before, after }: NetChange, present: Present): (RecordNews | DisputeNews)[] {
  const { profileId, sectionId } = present
  const items = present.content.entries
  const record = after ? recordOf(after, items) : before
  const item = record?.parentId ? items.get(record.parentId) : record
  if (!record || !item) return []
  const common = { key: String(entryIds[0]), profileId, sectionId, entryIds, item }

  if (after?.isConflictCopy) return disputeLines(common, after.id, record, present)
  if (newsRulesOf(record.type).isNews?.(before?.data, (after ?? record).data) === false) return []
  if (before && after) return changedLines(common, before, after, present)
  // A child that an editor took off was told of then. Neither its deletion nor its late arrival is news.
  if ((after ?? record).data.removed === true) return []
  if (after) return addedLines(common, after, present)
  // The owner's phone also deletes what an editor took off an item, so a child's deletion may not be the owner's doing.
  const by = record.parentId ? UNKNOWN_AUTHOR : present.owner()
  return [{ ...common, type: 'deleted', by, at, before: record, after: null }]
}
