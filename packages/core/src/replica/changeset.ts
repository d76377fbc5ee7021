import * as cache from '../cache'
import { places, randomId } from '../crypto'
import type { Statement } from '../device'
import type { Entry } from '../items'
import { VaultError } from '../vault/errors'
import type { Settings } from '../vault/settings'
import type { Notice, NoticeDetails, VaultState } from '../vault/state'
import { coverOf, isHeld, type Access, type Replica, type Zone } from './replica'
import { contentOf, relativesOf, statusOf } from './views'

interface RecordChange {
  /** Null drops the record from the cache. */
  cached: cache.CachedRecord | null
  entry: Entry | null
}

/** Gathers changes, stores them in one transaction, and only then shows them in memory and in the store. */
export class Changeset {
  private readonly replica: Replica
  private readonly statements: Statement[] = []
  private readonly effects: (() => void)[] = []
  private readonly records = new Map<Zone, Map<string, RecordChange>>()
  private readonly blobs = new Map<string, cache.HeldBlob | null>()
  private readonly shown: Partial<VaultState> = {}
  private relativesChanged = false

  constructor(replica: Replica) {
    this.replica = replica
  }

  run(statement: Statement): void {
    this.statements.push(statement)
  }

  async putSettings(settings: Settings): Promise<void> {
    await this.putBox('settings', settings)
    this.shown.settings = settings
  }

  putRecord(zone: Zone, cached: cache.CachedRecord, entry: Entry | null): void {
    this.changesOf(zone).set(cached.record.id, { cached, entry })
    this.relativesChanged ||= cached.record.id === zone.id && coverOf(zone)?.writeId !== cached.record.writeId
  }

  /** The server has these entries' records just as they are cached. */
  markSynced(zone: Zone, entries: Entry[]): void {
    const ids = entries.map(({ id }) => id)
    this.run(cache.markSynced(zone.id, ids))
    this.changesOf(zone)
    this.effects.push(() => entries.forEach((entry) => entry.pending && zone.entries.put({ ...entry, pending: false })))
  }

  dropRecord(zone: Zone, id: string): void {
    this.changesOf(zone).set(id, { cached: null, entry: null })
  }

  async putBox(name: string, value: unknown): Promise<void> {
    this.run(cache.putBox(name, await this.replica.identity.wrapper.sealJson(places.local(name), value)))
  }

  /** Adds the zone if it is new. */
  async putAccess(zone: Zone, access: Access): Promise<void> {
    const sealed = await this.replica.identity.wrapper.sealJson(places.local(zone.id), access)
    this.run(cache.putZone({ id: zone.id, access: sealed, position: zone.position }))
    this.alterZone(zone, () => {
      zone.access = access
      this.replica.zones.set(zone.id, zone)
    })
  }

  /** Removes the zone with its records and the refused edits kept from it. Its owner remembers that it is deleted. */
  async dropZone(zone: Zone): Promise<void> {
    this.statements.push(...cache.dropZone(zone.id))
    this.alterZone(zone, () => {
      zone.entries.clear()
      this.replica.zones.delete(zone.id)
    })
    this.dropNotices((notice) => notice.type === 'refused' && notice.item.sectionId === zone.id)
    if (zone.access.role === 'owner') await this.putAccess(zone, { ...zone.access, deleted: true })
  }

  moveTo(zone: Zone, position: cache.Position): void {
    this.run(cache.putPosition(zone.id, position))
    if (position.complete !== zone.position.complete) this.changesOf(zone)
    this.effects.push(() => (zone.position = position))
  }

  holdBlob(blob: cache.HeldBlob): void {
    this.blobs.set(blob.id, blob)
  }

  dropBlob(id: string): void {
    this.blobs.set(id, null)
  }

  notify(zone: Zone, details: NoticeDetails): void {
    const cover = coverOf(zone)?.data
    if (!cover || cover.kind === 'profile') return
    const id = randomId(this.replica.services.cipher)
    const notice: Notice = { ...details, id, relativeName: cover.displayName, sectionKind: cover.kind }
    this.shown.notices ??= [...this.replica.store.getState().notices]
    this.shown.notices.push(notice)
  }

  dropNotices(matches: (notice: Notice) => boolean): void {
    this.effects.push(() => (this.replica.sweepDue = true))
    this.shown.notices = (this.shown.notices ?? this.replica.store.getState().notices).filter(
      (notice) => !matches(notice)
    )
  }

  async commit(): Promise<void> {
    if (this.shown.notices) await this.putBox('notices', this.shown.notices)
    const statements = [...this.statements, ...this.recordStatements(), ...this.blobStatements()]
    const effective = statements.filter(({ rows }) => rows.length > 0)
    if (effective.length === 0) return
    await storing(this.replica.services.database.transact(effective))
    for (const effect of this.effects) effect()
    this.replica.store.setState({
      ...this.shown,
      ...this.applyRecords(),
      ...this.applyBlobs(),
      ...(this.relativesChanged && relativesOf(this.replica)),
    })
  }

  private alterZone(zone: Zone, effect: () => void): void {
    this.changesOf(zone)
    this.relativesChanged = true
    this.effects.push(effect)
  }

  private changesOf(zone: Zone): Map<string, RecordChange> {
    const changes = this.records.get(zone) ?? new Map<string, RecordChange>()
    this.records.set(zone, changes)
    return changes
  }

  private recordStatements(): Statement[] {
    return [...this.records].flatMap(([zone, changes]) => {
      const kept = [...changes.values()].flatMap(({ cached }) => cached ?? [])
      const dropped = [...changes.keys()].filter((id) => !changes.get(id)?.cached)
      return [...cache.putRecords(zone.id, kept), cache.dropRecords(zone.id, dropped)]
    })
  }

  private blobStatements(): Statement[] {
    const dropped = [...this.blobs.keys()].filter((id) => !this.blobs.get(id))
    return [cache.putBlobs([...this.blobs.values()].flatMap((blob) => blob ?? [])), cache.dropBlobs(dropped)]
  }

  private applyRecords(): Partial<VaultState> {
    if (this.records.size === 0) return {}
    const contents = { ...this.replica.store.getState().contents }
    for (const [zone, changes] of this.records) {
      for (const [id, { entry }] of changes) {
        if (entry) zone.entries.put(entry)
        else zone.entries.delete(id)
        this.replica.sweepDue ||= !entry
      }
      if (isHeld(this.replica, zone)) contents[zone.id] = contentOf(zone)
      else delete contents[zone.id]
    }
    return { contents }
  }

  private applyBlobs(): Partial<VaultState> {
    if (this.blobs.size === 0) return {}
    const blobs = { ...this.replica.store.getState().blobs }
    for (const [id, blob] of this.blobs) {
      if (blob) {
        this.replica.blobs.set(id, blob)
        blobs[id] = statusOf(blob)
      } else {
        this.replica.blobs.delete(id)
        delete blobs[id]
      }
    }
    return { blobs }
  }
}

/** Turns a failure of the phone's storage into one that the user can be told about. */
export function storing(work: Promise<void>): Promise<void> {
  return work.catch((cause: unknown) => {
    throw new VaultError('storageFailed', { cause })
  })
}

/** Works out a change and commits it, with no other change in between. */
export function alter(replica: Replica, build: (changes: Changeset) => Promise<void> | void): Promise<void> {
  return replica.exclusive(async () => {
    if (replica.store.getState().erased) throw new VaultError('gone')
    const changes = new Changeset(replica)
    try {
      await build(changes)
      await changes.commit()
    } catch (error) {
      replica.sweepDue = true
      throw error
    }
  })
}

/** Like `alter`, but does nothing if the zone has gone meanwhile. */
export function alterHeld(
  replica: Replica,
  zone: Zone,
  build: (changes: Changeset) => Promise<void> | void
): Promise<void> {
  return alter(replica, (changes) => (isHeld(replica, zone) ? build(changes) : undefined))
}
