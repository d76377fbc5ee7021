import { isTakenOff, type Item } from '../items'
import type { VersionEntry } from './entries'

/** Where a run of entries took a record, whatever it passed through on the way. */
export interface NetChange extends Pick<VersionEntry, 'at' | 'before' | 'after'> {
  entryIds: number[]
}

/** A restored item has a new id, and remembers its first. */
const firstIdOf = ({ id, data }: Item): unknown => data.firstId ?? id

const hasGone = ({ after }: NetChange): boolean => !after || isTakenOff(after)

/** An item that was deleted and then restored has not gone, and is not new. */
function joinRestored(changes: NetChange[]): NetChange[] {
  const deletions = new Map(
    changes.flatMap((change) => (change.before && hasGone(change) ? [[firstIdOf(change.before), change] as const] : []))
  )
  const undone = new Set<NetChange>()
  const joined = changes.map((change) => {
    const deletion = !change.before && change.after && deletions.get(firstIdOf(change.after))
    if (!deletion) return change
    undone.add(deletion)
    return { ...change, before: deletion.before, entryIds: [...deletion.entryIds, ...change.entryIds] }
  })
  return joined.filter((change) => !undone.has(change))
}

/** The children that came back along with their item have nothing of their own to tell. */
function withoutRestoredChildren(changes: NetChange[]): NetChange[] {
  const restoredIds = new Set(changes.flatMap(({ before, after }) => (!before && after?.data.firstId ? after.id : [])))
  return changes.filter(
    ({ after }) => !(after?.parentId && restoredIds.has(after.id) && restoredIds.has(after.parentId))
  )
}

/**
 * Joins the entries of each record, given oldest first. A run ends where the user changed the record themselves, so
 * that the next one starts from what they saved.
 */
export function netChangesOf(entries: VersionEntry[]): NetChange[] {
  const runs: NetChange[] = []
  const latestRuns = new Map<string, NetChange>()
  for (const { id, recordId, at, before, after } of entries) {
    const run = latestRuns.get(recordId)
    if (run && run.after?.writeId === before?.writeId) {
      // The owner's phone deletes what an editor took off. The deed to tell of is the editor's.
      if (after || !hasGone(run)) Object.assign(run, { at, after })
      run.entryIds.push(id)
    } else {
      const started = { entryIds: [id], at, before, after }
      runs.push(started)
      latestRuns.set(recordId, started)
    }
  }
  return joinRestored(withoutRestoredChildren(runs))
}
