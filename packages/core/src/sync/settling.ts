import { mayWrite, type LiveRecord, type WireRecord, type WriteResult } from '@tendfold/api'
import { readDescendants, readRecords, type CachedRecord } from '../cache'
import {
  alterHeld,
  openEntry,
  openVersion,
  queueMerged,
  type Changeset,
  type Replica,
  type LocalSection,
} from '../replica'
import type { RefusalReason } from '../state'
import { handBack } from './handingBack'
import { chooseWhole, mergeRecords, rebased } from './merging'
import { keepMissedChanges } from './olderRestores'
import { hasUnsentFile, refusalOf } from './unsent'
import { isBeingMoved } from './moving'

/** Settles local records against what the server said of them, within one changeset. */
export class Settlement {
  private readonly replica: Replica
  private readonly section: LocalSection
  private readonly changes: Changeset
  private readonly deletedIds: string[] = []
  private readonly told = new Set<string>()

  constructor(replica: Replica, section: LocalSection, changes: Changeset) {
    this.replica = replica
    this.section = section
    this.changes = changes
  }

  /** Takes in a version that was read from the server. */
  async receive(theirs: WireRecord, ours?: CachedRecord): Promise<void> {
    if (theirs.kind === 'deleted' && isBeingMoved(this.replica, this.section)) return
    if (!ours && theirs.kind === 'item') return this.acceptNew(theirs)
    if (!ours || ours.state === 'synced') return this.accept(theirs)
    // A key that was made moments ago comes with the next section list. The server then refuses our write, and the
    // two versions are merged at that point.
    const lacksKey = theirs.kind !== 'deleted' && !this.section.access.ring.some(({ id }) => id === theirs.keyId)
    if (lacksKey && this.maySend(ours)) return this.keep({ ...ours, confirmed: theirs })
    return this.reconcile(theirs, ours)
  }

  /** Takes in the server's answer to a write. */
  async settle(sent: WireRecord, result?: WriteResult, ours?: CachedRecord): Promise<void> {
    if (!ours || !result) return
    if (result.outcome === 'gone') return this.discard(ours)
    if (result.outcome === 'stale') return this.reconcile(result.current, ours)
    if (result.outcome === 'superseded' && result.copy) {
      await this.keepIfNew({ record: result.copy, state: 'synced', confirmed: null })
    }
    const current = result.outcome === 'current' ? sent : result.current
    const editedSince = ours.record.writeId !== sent.writeId
    return editedSince ? this.reconcile(current, { ...ours, confirmed: sent }) : this.accept(current)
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
    if (ours.state === 'queued' || (await this.takesOnlyCopyOfFile(ours))) await this.tell(ours, 'deleted')
  }

  /** The user may not send this version, so the server's version comes back. */
  async revert(ours: CachedRecord, current = ours.confirmed): Promise<void> {
    await this.tell(ours, ours.state === 'queued' ? 'viewOnly' : 'lost')
    if (current) await this.accept(current)
    else this.changes.dropRecord(this.section, ours.record.id)
  }

  /** Call last: removes what belonged to the records that went. */
  async dropOrphans(): Promise<void> {
    if (this.deletedIds.length === 0) return
    const orphans = await readDescendants(this.replica.services.database, this.section.id, this.deletedIds)
    await Promise.all(orphans.map((orphan) => this.discard(orphan)))
  }

  private async acceptNew(record: LiveRecord): Promise<void> {
    const { replica, changes, section } = this
    const cached: CachedRecord = { record, state: 'synced', confirmed: null }
    const entry = await openEntry(replica, section, cached)
    changes.putRecord(section, cached, entry)
    if (entry) await keepMissedChanges(replica, changes, section, entry)
  }

  /** Settles an unsent record against the server's version of it. */
  private async reconcile(theirs: WireRecord, ours: CachedRecord): Promise<void> {
    const { record } = ours
    if (theirs.writeId === record.writeId || theirs.bases.includes(record.writeId)) return this.accept(theirs)
    if (theirs.kind === 'deleted') {
      await this.discard(ours)
      return this.accept(theirs)
    }
    const serverIsBehind = record.kind === 'deleted' || record.bases.includes(theirs.writeId)
    return serverIsBehind ? this.keep({ ...ours, confirmed: theirs }) : this.join(theirs, ours)
  }

  /** Neither version is known to build on the other. */
  private async join(theirs: LiveRecord, ours: CachedRecord): Promise<void> {
    const { replica, changes, section } = this
    const merged = await mergeRecords(replica, section, ours, theirs)
    if (merged?.addsNothing) return this.accept(theirs)
    // A version that we cannot send must not hide a change that was made since.
    if (!this.maySend(ours)) return this.revert(ours, theirs)
    if (merged) {
      const target = { ...theirs, type: merged.type, previous: rebased(ours, theirs) }
      await queueMerged(replica, changes, section, target, merged)
    } else {
      const { kept, copy } = chooseWhole(replica, ours, theirs)
      if (copy) await this.keepIfNew(copy)
      await this.keep(kept)
    }
  }

  /** On the owner's phone, such a file stays in Recently deleted. */
  private async takesOnlyCopyOfFile(ours: CachedRecord): Promise<boolean> {
    const { replica, section } = this
    return section.access.role !== 'owner' && hasUnsentFile(replica, await openVersion(replica, section, ours.record))
  }

  private maySend({ record }: CachedRecord): boolean {
    return mayWrite(this.section.access.role, this.section.id, record)
  }

  /** A losing version must stay on this phone as its copy, or a restored server could take the only one with it. */
  private async keepIfNew(copy: CachedRecord): Promise<void> {
    if (!(await this.cached(copy.record.id))) await this.keep(copy)
  }

  private async cached(id: string): Promise<CachedRecord | undefined> {
    return (await readRecords(this.replica.services.database, this.section.id, [id])).get(id)
  }

  private async tell(ours: CachedRecord, reason: RefusalReason): Promise<void> {
    if (ours.record.id === this.section.id || this.told.has(ours.record.id)) return
    this.told.add(ours.record.id)
    const change = await handBack(this.replica, this.section, ours)
    if (change) this.changes.notify(this.section, await refusalOf(this.replica, this.section, change, reason))
  }
}

/** Takes back the edits that the user's role no longer allows, each with a notice, and gives what may be sent. */
export async function withoutRefused(
  replica: Replica,
  section: LocalSection,
  unsent: CachedRecord[]
): Promise<CachedRecord[]> {
  if (isBeingMoved(replica, section)) return []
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
