import { MAX_BATCH_WRITES } from '@tendfold/api'
import { forgetConfirmed, markForReplay, readUnsent } from '../cache'
import { alterHeld, isHeld, openBox, type Replica, type LocalSection } from '../replica'
import { Settlement } from './settling'

/** How long the phones that can write get to put back what the server lost. */
const PATIENCE_MS = 7 * 24 * 60 * 60_000

function startedAtBox(section: LocalSection): string {
  return `replay/${section.id}`
}

/** The server has lost history. Read all that it has, and then send whatever it turns out to lack. */
export function startReplay(replica: Replica, section: LocalSection): Promise<void> {
  return alterHeld(replica, section, async (changes) => {
    changes.run(markForReplay(section.id))
    changes.run(forgetConfirmed(section.id))
    changes.moveTo(section, { ...section.position, cursor: null, lastWriteCursor: null })
    await changes.putBox(startedAtBox(section), replica.services.clock.now())
  })
}

/**
 * After a server restore, a viewer may hold versions that the server lost, and cannot send them back. If no editor has
 * done so within a week, each moves into a notice, so that the viewer does not go on trusting a dose that nobody else
 * can see.
 */
export async function giveUpReplay(replica: Replica, section: LocalSection): Promise<void> {
  if (section.access.role !== 'viewer') return
  const startedAt = await openBox(replica, startedAtBox(section))
  if (typeof startedAt !== 'number' || Math.abs(replica.services.clock.now() - startedAt) < PATIENCE_MS) return
  let afterId: string | undefined = ''
  while (afterId !== undefined && isHeld(replica, section)) {
    await alterHeld(replica, section, async (changes) => {
      const settlement = new Settlement(replica, section, changes)
      const unsent = await readUnsent(replica.services.database, section.id, afterId ?? '', MAX_BATCH_WRITES)
      for (const ours of unsent) {
        const stays = ours.state !== 'replay' || ours.record.kind === 'deleted' || ours.record.id === section.id
        if (!stays) await settlement.revert(ours)
      }
      afterId = unsent.at(-1)?.record.id
    })
  }
}
