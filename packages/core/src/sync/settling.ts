import { conflictCopyOf, mayWrite, type WireRecord, type WriteResult } from '@tendfold/api'
import { readDescendants, readRecords, type CachedRecord } from '../cache'
import { alterHeld, openEntry, type Changeset, type Replica, type LocalSection } from '../replica'
import type { RefusalReason } from '../state'

/** Settles local records against what the server said of them, within one changeset. */
export class Settlement {
  private readonly replica: Replica
  private readonly section: LocalSection
  private readonly changes: Changeset
  private readonly deletedIds: string[] = []
  private readonly receivedIds = new Set<string>()
  private readonly told = new Set<string>()

  constructor(replica: Replica, section: LocalSection, changes: Changeset) {
    this.replica = replica
    this.section = section
    this.changes = changes
  }

  /** Takes in a version that was read from the server. */
  async receive(theirs: WireRecord, ours?: CachedRecord): Promise<void> {
    this.receivedIds.add(theirs.id)
    if (!ours || ours.state === 'synced') return this.accept(theirs)
    const { record, state } = ours
    if (theirs.writeId === record.writeId || theirs.bases.includes(record.writeId)) return this.accept(theirs)
    if (theirs.kind === 'deleted') {
      await this.discard(ours)
      return this.accept(theirs)
    }
    const waiting = { ...ours, confirmed: theirs }
    const canWait = state === 'queued' || mayWrite(this.section.access.role, this.section.id, record)
    // A lost version that we cannot send must not hide a change that was made since.
    const serverIsBehind = record.kind === 'deleted' || record.bases.includes(theirs.writeId)
    if (canWait || serverIsBehind) return this.keep(waiting)
    return (await this.serverHas(conflictCopyOf(record).id)) ? this.accept(theirs) : this.revert(waiting)
  }

  /** Takes in the server's answer to a write. */
  async settle(sent: WireRecord, result?: WriteResult, ours?: CachedRecord): Promise<void> {
    if (!ours || !result) return
    if (result.outcome === 'gone') return this.discard(ours)
    if (result.outcome === 'superseded' && result.copy) await this.acceptIfNew(result.copy)
    const current = result.outcome === 'current' ? sent : result.current
    const editedSince = ours.record.writeId !== sent.writeId
    return editedSince ? this.keep({ ...ours, confirmed: current }) : this.accept(current)
  }

  /** The server's version becomes ours. */
  accept(record: WireRecord): Promise<void> {
    if (record.kind === 'deleted') this.deletedIds.push(record.id)
    return this.keep({ record, state: 'synced', confirmed: null })
  }

  async keep(cached: CachedRecord): Promise<void> {
    this.changes.putRecord(this.section, cached, await openEntry(this.replica, this.section, cached))
  }

  /** The record, or its parent, was deleted elsewhere. */
  async discard(ours: CachedRecord): Promise<void> {
    this.deletedIds.push(ours.record.id)
    this.changes.dropRecord(this.section, ours.record.id)
    if (ours.state === 'queued') await this.tell(ours, 'deleted')
  }

  /** The user may not send this version, so the server's version comes back. */
  async revert(ours: CachedRecord): Promise<void> {
    await this.tell(ours, ours.state === 'queued' ? 'viewOnly' : 'lost')
    if (ours.confirmed) await this.accept(ours.confirmed)
    else this.changes.dropRecord(this.section, ours.record.id)
  }

  /** Call last: removes what belonged to the records that went. */
  async dropOrphans(): Promise<void> {
    if (this.deletedIds.length === 0) return
    const orphans = await readDescendants(this.replica.services.database, this.section.id, this.deletedIds)
    await Promise.all(orphans.map((orphan) => this.discard(orphan)))
  }

  /** The losing version must stay on this phone as its copy, or a restored server could take the only one with it. */
  private async acceptIfNew(copy: WireRecord): Promise<void> {
    if (!(await this.cached(copy.id))) await this.accept(copy)
  }

  private async serverHas(id: string): Promise<boolean> {
    return (await this.cached(id))?.state === 'synced' || this.receivedIds.has(id)
  }

  private async cached(id: string): Promise<CachedRecord | undefined> {
    return (await readRecords(this.replica.services.database, this.section.id, [id])).get(id)
  }

  private async tell(ours: CachedRecord, reason: RefusalReason): Promise<void> {
    if (ours.record.id === this.section.id || this.told.has(ours.record.id)) return
    this.told.add(ours.record.id)
    const item = await openEntry(this.replica, this.section, ours)
    if (!item || item.type === 'unreadable' || item.type === 'dismissed') return
    if (reason === 'lost' || !item.isConflictCopy) this.changes.notify(this.section, { type: 'refused', reason, item })
  }
}

/** Takes back the edits that the user's role no longer allows, each with a notice, and gives what may be sent. */
export async function withoutRefused(
  replica: Replica,
  section: LocalSection,
  unsent: CachedRecord[]
): Promise<CachedRecord[]> {
  const allowed = ({ record }: CachedRecord): boolean => mayWrite(section.access.role, section.id, record)
  const refusedIds = unsent.filter((ours) => ours.state === 'queued' && !allowed(ours)).map(({ record }) => record.id)
  if (refusedIds.length > 0) {
    await alterHeld(replica, section, async (changes) => {
      const settlement = new Settlement(replica, section, changes)
      const refused = await readRecords(replica.services.database, section.id, refusedIds)
      for (const ours of refused.values()) await settlement.revert(ours)
    })
  }
  return unsent.filter(allowed)
}
