import { readAllDeleted, readRecords } from '../../cache'
import { followId, formerIdsOf, groupBy, isTakenOff, restoredIdOf, type Item } from '../../items'
import { alterHeld, contentOf, heldSections, openVersion, type LocalSection, type Replica } from '../../replica'
import { DELETED_KEPT_MS, forgetDeleted } from '../../sync'

export interface DeletedItem {
  /** Its last version. If an editor took it off, that is the version in which they did. */
  item: Item
  /** What it was taken off. */
  parent?: Item
  /** What went with it, and would come back with it. */
  children: Item[]
  deletedAt: number
  expiresAt: number
}

/** What the owner's phone keeps for 30 days after a deletion. To bring something back, save a `restore` edit. */
export interface RecentlyDeleted {
  /** Newest first. Empty for a section that the user does not own. */
  list(sectionId: string): Promise<DeletedItem[]>
  /** Final: this phone forgets the item, with its files and earlier versions. */
  deleteNow(item: Item): Promise<void>
  /** Those of these ids that were deleted so lately that their owner could still restore them. */
  mayReturn(ids: string[]): Promise<string[]>
}

async function listDeleted(replica: Replica, section: LocalSection): Promise<DeletedItem[]> {
  const { database, clock } = replica.services
  await replica.decrypting.first(section)
  const families = groupBy(await replica.exclusive(() => readAllDeleted(database, section.id)), (row) => row.rootId)
  const restoredIds = [...families.keys()].map(restoredIdOf)
  const restored = await replica.exclusive(() => readRecords(database, section.id, restoredIds))
  const content = contentOf(section)

  const listed: DeletedItem[] = []
  for (const [rootId, rows] of families) {
    const deletedAt = rows[0]?.deletedAt ?? 0
    const expiresAt = deletedAt + DELETED_KEPT_MS
    if (expiresAt <= clock.now() || restored.has(restoredIdOf(rootId))) continue
    const opened = await Promise.all(rows.map(({ record }) => openVersion(replica, section, record)))
    const items = opened.flatMap((each) => (each && !each.isConflictCopy && each.type !== 'dismissed' ? each : []))
    const item = items.find(({ id }) => id === rootId)
    const parent = followId(content, item?.parentId ?? '')
    // What was taken off an item that is itself deleted is listed again once that item is back.
    if (!item || (item.parentId !== null && !parent)) continue
    const children = items.filter((each) => each !== item && !isTakenOff(each))
    listed.push({ item, parent, children, deletedAt, expiresAt })
  }
  return listed.sort((first, second) => second.deletedAt - first.deletedAt)
}

export function createRecentlyDeleted(
  replica: Replica,
  thenSync: (work: Promise<void>) => Promise<void>
): RecentlyDeleted {
  const { database, clock } = replica.services
  return {
    async list(sectionId) {
      const section = replica.sections.get(sectionId)
      return section ? listDeleted(replica, section) : []
    },
    async deleteNow(item) {
      const section = replica.sections.get(item.sectionId)
      if (!section) return
      const ids = [...formerIdsOf(item), item.id]
      await thenSync(alterHeld(replica, section, (changes) => forgetDeleted(replica, changes, section, ids)))
    },
    async mayReturn(ids) {
      const recent: string[] = []
      for (const section of heldSections(replica)) {
        for (const { record } of (await replica.exclusive(() => readRecords(database, section.id, ids))).values()) {
          if (record.kind === 'deleted' && record.updatedAt + DELETED_KEPT_MS > clock.now()) recent.push(record.id)
        }
      }
      return recent
    },
  }
}
