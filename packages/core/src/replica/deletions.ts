import { copyToDeleted, type CachedRecord } from '../cache'
import type { Statement } from '../device'
import { formerIdsOf, type Entry } from '../items'
import type { Settings } from '../state'
import type { LocalSection } from './replica'

/** What a changeset does to each record, by section and id. */
type RecordChanges = Map<LocalSection, Map<string, { cached: CachedRecord | null; entry: Entry | null }>>

/** Keeps for Recently deleted whatever these changes delete from the user's own sections, whoever asked for it. */
export function keepingDeleted(records: RecordChanges, now: number): Statement[] {
  return [...records].flatMap(([section, changes]) => {
    if (section.access.role !== 'owner') return []
    const goneIds = [...changes.keys()].filter((id) => !changes.get(id)?.entry)
    const deletedAlone = goneIds.filter((id) => {
      const tombstone = changes.get(id)?.cached?.record
      const parent = changes.get(tombstone?.parentId ?? '')?.cached?.record
      // The server gives a child that goes with its parent the time of the parent's deletion.
      return tombstone && !(parent?.kind === 'deleted' && parent.updatedAt === tombstone.updatedAt)
    })
    return [copyToDeleted(section.id, deletedAlone, 'children', now), copyToDeleted(section.id, goneIds, 'items', now)]
  })
}

/** Moves this phone's choices for deleted items to the new ids that these changes restore them under. */
export function choicesFollowing(records: RecordChanges, settings: Settings): Settings | undefined {
  const newIds = new Map<string, string>()
  for (const changes of records.values()) {
    for (const [id, { entry }] of changes)
      if (entry) for (const formerId of formerIdsOf(entry)) newIds.set(formerId, id)
  }
  const { ownReminders, copyAppointments } = settings
  if (![...newIds.keys()].some((id) => id in ownReminders || id in copyAppointments)) return undefined
  const moved = <Choice>(choices: Record<string, Choice>): Record<string, Choice> =>
    Object.fromEntries(Object.entries(choices).map(([id, choice]) => [newIds.get(id) ?? id, choice]))
  return { ...settings, ownReminders: moved(ownReminders), copyAppointments: moved(copyAppointments) }
}
