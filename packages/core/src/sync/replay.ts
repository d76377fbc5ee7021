import { MAX_BATCH_WRITES } from '@tendfold/api'
import { forgetConfirmed, markForReplay, readUnsent } from '../cache'
import { alterHeld, isHeld, openBox, type Replica, type Zone } from '../replica'
import { Settlement } from './settling'

/** How long the phones that can write get to put back what the server lost. */
const PATIENCE_MS = 7 * 24 * 60 * 60_000

function startedAtBox(zone: Zone): string {
  return `replay/${zone.id}`
}

/** The server has lost history. Read all that it has, and then send whatever it turns out to lack. */
export function startReplay(replica: Replica, zone: Zone): Promise<void> {
  return alterHeld(replica, zone, async (changes) => {
    changes.run(markForReplay(zone.id))
    changes.run(forgetConfirmed(zone.id))
    changes.moveTo(zone, { ...zone.position, cursor: null, witness: null })
    await changes.putBox(startedAtBox(zone), replica.services.clock.now())
  })
}

/**
 * A viewer cannot send what the server lost. If nobody else has in a week, each such version moves into a notice, so
 * that the viewer does not go on trusting what nobody else can see.
 */
export async function giveUpReplay(replica: Replica, zone: Zone): Promise<void> {
  if (zone.access.role !== 'viewer') return
  const startedAt = await openBox(replica, startedAtBox(zone))
  if (typeof startedAt !== 'number' || Math.abs(replica.services.clock.now() - startedAt) < PATIENCE_MS) return
  let afterId: string | undefined = ''
  while (afterId !== undefined && isHeld(replica, zone)) {
    await alterHeld(replica, zone, async (changes) => {
      const settlement = new Settlement(replica, zone, changes)
      const unsent = await readUnsent(replica.services.database, zone.id, afterId ?? '', MAX_BATCH_WRITES)
      for (const ours of unsent) {
        const stays = ours.state !== 'replay' || ours.record.kind === 'deleted' || ours.record.id === zone.id
        if (!stays) await settlement.revert(ours)
      }
      afterId = unsent.at(-1)?.record.id
    })
  }
}
