import type { Author, Item } from '../items'

interface Line {
  /** Unique among the lines: a key for lists. */
  key: string
  profileId: string
  sectionId: string
  /** When it was done. For someone who joined or left, when this phone heard of it. */
  at: number
  /** The journal entries that it tells of. */
  entryIds: number[]
}

interface ItemLine extends Line {
  /** The name is empty if it is not known. */
  by: Author
  /** The item that the line opens, as it is now. For a child record it is the parent, and for a deleted item its last version. */
  item: Item
}

/**
 * What one person did to one record, which is `item` itself or a child of it. Tell only of `groups`, the keys of the
 * fields that they changed: `before` and `after` may also differ in what someone else changed.
 */
export type RecordNews = ItemLine &
  /** `alsoBy` are the others who have changed it since, so that `after` is their work too. */
  (
    | { type: 'added'; before: null; after: Item; alsoBy: Author[] }
    | { type: 'changed'; before: Item; after: Item; groups: string[] }
    | { type: 'deleted'; before: Item; after: null }
  )

/** The user and `by` changed the same `groups` of `record`, and nobody has settled `copy`, the version that lost. */
export interface DisputeNews extends ItemLine {
  type: 'dispute'
  record: Item
  copy: Item
  groups: string[]
}

export interface ImportNews extends Line {
  type: 'import'
  by: Author
  /** The items that it added or changed. */
  itemIds: string[]
  /** What it did to the items that were there already. */
  changes: RecordNews[]
}

/** Only the owner hears of these. Erasing an account counts as leaving. */
export interface MemberNews extends Line {
  type: 'joined' | 'left'
  /** As the owner typed it in the invitation. */
  name: string
  sectionIds: string[]
}

/** One line of What changed. */
export type News = RecordNews | DisputeNews | ImportNews | MemberNews

/** The lines about single records, with those that an import's line stands for. */
export function recordNewsIn(news: readonly News[]): RecordNews[] {
  return news.flatMap((line) => {
    if (line.type === 'import') return line.changes
    return 'after' in line ? line : []
  })
}
