import { isTakenOff, putBack, rulesOf, type Edit } from '../items'
import type { Written } from './writes'

function undoOfWrite({ before, after }: Written): Edit[] {
  if (before && !isTakenOff(before) && isTakenOff(after)) return [{ op: 'reattach', child: after }]
  if (before) return before.isConflictCopy ? [] : [putBack(after, before)]
  if (after.type === 'attachment') return [{ op: 'detach', attachment: after }]
  const data = rulesOf(after.type).blank?.(after.data)
  return data ? [putBack(after, { data })] : []
}

/** What takes back a save, given its edits, the items that they changed and the records that they deleted. */
export function undoOf(edits: Edit[], written: Map<string, Written>, deletedIds: string[]): Edit[] {
  // Only the copies that the user dismissed come back, and not the hidden ones that went along with an edit.
  const reopened = edits.flatMap((edit): Edit[] => {
    const conflictCopy = edit.op === 'dismiss' && written.get(edit.conflictCopy.id)?.before
    return conflictCopy ? [{ op: 'reopen', conflictCopy }] : []
  })
  const restored = deletedIds.map((id): Edit => ({ op: 'restore', id }))
  return [...[...written.values()].flatMap(undoOfWrite), ...reopened, ...restored]
}
