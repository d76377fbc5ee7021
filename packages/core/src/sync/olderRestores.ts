import { readDeletedWith } from '../cache'
import { changedGroups, formerIdsOf, stampOf, type Entry, type Item } from '../items'
import { openVersion, type Changeset, type LocalSection, type Replica } from '../replica'

function hasNewerChange(kept: Item, restored: Item): boolean {
  const differing = changedGroups(restored, kept).filter((group) => group !== 'firstId')
  return differing.some((group) => stampOf(kept, group).at > stampOf(restored, group).at)
}

/**
 * Another of the owner's phones can restore an item without ever having seen its last changes. If this phone's Recently
 * deleted has them, they go into a notice, from which they are merged after the sync like any change that met a deletion.
 */
export async function keepMissedChanges(
  replica: Replica,
  changes: Changeset,
  section: LocalSection,
  arrived: Entry
): Promise<void> {
  const deletedId = section.access.role === 'owner' ? formerIdsOf(arrived).at(-1) : undefined
  if (deletedId === undefined || arrived.type === 'unreadable') return
  const rows = await readDeletedWith(replica.services.database, section.id, [deletedId])
  const item = await openVersion(replica, section, rows.find(({ record }) => record.id === deletedId)?.record)
  if (item?.type === arrived.type && hasNewerChange(item, arrived))
    changes.notify(section, { type: 'refused', reason: 'deletedHere', item })
}
