import type { WireRecord } from '@tendfold/api'
import { readDescendants, type CachedRecord } from '../cache'
import { openEntry, type Changeset, type Replica, type Zone } from '../replica'

/** Settles local records against what the server said of them, within one changeset. */
export class Settlement {
  private readonly replica: Replica
  private readonly zone: Zone
  private readonly changes: Changeset
  private readonly deletedIds: string[] = []
  private readonly told = new Set<string>()

  constructor(replica: Replica, zone: Zone, changes: Changeset) {
    this.replica = replica
    this.zone = zone
    this.changes = changes
  }

  /** The server's version becomes ours. */
  accept(record: WireRecord): Promise<void> {
    if (record.kind === 'deleted') this.deletedIds.push(record.id)
    return this.keep({ record, state: 'synced', confirmed: null })
  }

  async keep(cached: CachedRecord): Promise<void> {
    this.changes.putRecord(this.zone, cached, await openEntry(this.replica, this.zone, cached))
  }

  /** The record, or its parent, was deleted elsewhere. */
  async discard(ours: CachedRecord): Promise<void> {
    this.deletedIds.push(ours.record.id)
    this.changes.dropRecord(this.zone, ours.record.id)
    await this.tellAuthor(ours, 'deleted')
  }

  /** The user may not make this change, so the server's version comes back. */
  async revert(ours: CachedRecord): Promise<void> {
    await this.tellAuthor(ours, 'viewOnly')
    if (ours.confirmed) await this.accept(ours.confirmed)
    else this.changes.dropRecord(this.zone, ours.record.id)
  }

  /** Call last: removes what belonged to the records that went. */
  async dropOrphans(): Promise<void> {
    if (this.deletedIds.length === 0) return
    const orphans = await readDescendants(this.replica.services.database, this.zone.id, this.deletedIds)
    await Promise.all(orphans.map((orphan) => this.discard(orphan)))
  }

  private async tellAuthor(ours: CachedRecord, reason: 'viewOnly' | 'deleted'): Promise<void> {
    if (ours.state !== 'queued' || this.told.has(ours.record.id)) return
    this.told.add(ours.record.id)
    const item = await openEntry(this.replica, this.zone, ours)
    if (item && item.type !== 'unreadable' && item.type !== 'dismissed' && !item.isConflictCopy) {
      this.changes.notify(this.zone, { type: 'refused', reason, item })
    }
  }
}
