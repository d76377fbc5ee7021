import * as cache from '../cache'
import { contexts, randomId } from '../crypto'
import type { Statement } from '../device'
import type { Entry } from '../items'
import { VaultError } from '../errors'
import type { Notice, NoticeDetails, Settings, VaultState } from '../state'
import type { Access } from './access'
import { choicesFollowing, keepingDeleted } from './deletions'
import { includeFamilies } from './firstPart'
import { memberRows, versionRows } from './journaling'
import { coverOf, isHeld, type Replica, type LocalSection } from './replica'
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
  private readonly journalRows: cache.NewJournalRow[] = []
  private readonly journalErasures: Statement[] = []
  private readonly effects: (() => void)[] = []
  private readonly records = new Map<LocalSection, Map<string, RecordChange>>()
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

  putRecord(section: LocalSection, cached: cache.CachedRecord, entry: Entry | null): void {
    this.changesOf(section).set(cached.record.id, { cached, entry })
    this.relativesChanged ||= cached.record.id === section.id && coverOf(section)?.writeId !== cached.record.writeId
  }

  /** The server has these entries' records just as they are cached. */
  markSynced(section: LocalSection, entries: Entry[]): void {
    const ids = entries.map(({ id }) => id)
    this.run(cache.markSynced(section.id, ids))
    this.changesOf(section)
    this.effects.push(() => {
      for (const entry of entries) {
        section.outbox.delete(entry.id)
        if (entry.pending) section.entries.put({ ...entry, pending: false })
      }
    })
  }

  dropRecord(section: LocalSection, id: string): void {
    this.changesOf(section).set(id, { cached: null, entry: null })
  }

  /** Takes every version of these records out of the journal, for a deletion that is final. */
  forgetHistory(section: LocalSection, recordIds: string[]): void {
    this.journalErasures.push(cache.dropRowsOfRecords(section.id, recordIds))
  }

  async putBox(name: string, value: unknown): Promise<void> {
    this.run(cache.putBox(name, await this.replica.identity.wrapper.sealJson(contexts.local(name), value)))
  }

  /** Adds the section if it is new. */
  async putAccess(section: LocalSection, access: Access): Promise<void> {
    const sealed = await this.replica.identity.wrapper.sealJson(contexts.local(section.id), access)
    this.journalRows.push(...(await memberRows(this.replica, section, access)))
    this.run(cache.putSection({ id: section.id, access: sealed, position: section.position }))
    this.alterSection(section, () => {
      section.access = access
      this.replica.sections.set(section.id, section)
    })
  }

  /**
   * Removes the section, its records, its journal and the notices of its refused edits. An owner's phone keeps an
   * empty section marked as deleted, in order to tell the server.
   */
  async dropSection(section: LocalSection): Promise<void> {
    this.statements.push(...cache.dropSection(section.id))
    this.journalErasures.push(cache.dropJournalOf(section.id))
    this.alterSection(section, () => {
      section.entries.clear()
      section.outbox.clear()
      this.replica.sections.delete(section.id)
    })
    this.dropNotices((notice) => notice.type === 'refused' && notice.item.sectionId === section.id)
    if (section.access.role === 'owner') await this.putAccess(section, { ...section.access, deleted: true })
  }

  moveTo(section: LocalSection, position: cache.Position): void {
    this.run(cache.putPosition(section.id, position))
    if (position.complete !== section.position.complete) this.changesOf(section)
    this.effects.push(() => (section.position = position))
  }

  holdBlob(blob: cache.HeldBlob): void {
    this.blobs.set(blob.id, blob)
  }

  dropBlob(id: string): void {
    this.blobs.set(id, null)
  }

  notify(section: LocalSection, details: NoticeDetails): void {
    const cover = coverOf(section)?.data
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
    const settings = choicesFollowing(this.records, this.shown.settings ?? this.replica.store.getState().settings)
    if (settings) await this.putSettings(settings)
    const keeping = keepingDeleted(this.records, this.replica.services.clock.now())
    const statements = [...this.statements, ...keeping, ...this.recordStatements(), ...this.blobStatements()]
    const effective = statements.filter(({ rows }) => rows.length > 0)
    if (effective.length + this.journalErasures.length === 0) return
    await storing(this.storeWithJournal(effective))
    await this.widenFirstParts()
    for (const effect of this.effects) effect()
    this.replica.store.setState({
      ...this.shown,
      ...this.applyRecords(),
      ...this.applyBlobs(),
      ...(this.relativesChanged && relativesOf(this.replica)),
    })
  }

  /** The change is stored by now, so a failure here only makes the section wait until it is decrypted whole. */
  private async widenFirstParts(): Promise<void> {
    for (const [section, changes] of this.records) {
      if (!section.firstPart) continue
      const records = [...changes.values()].flatMap(({ cached }) => cached?.record ?? [])
      await includeFamilies(this.replica, section, records).catch(() => (section.firstPart = null))
    }
  }

  /** A journal that is damaged or full must not stop the change itself, which is then stored without it. */
  private async storeWithJournal(statements: Statement[]): Promise<void> {
    const { database } = this.replica.services
    const journal = [...(await this.journalAdditions().catch(() => [])), ...this.journalErasures]
    if (journal.length === 0) return database.transact(statements)
    return database.transact([...statements, ...journal]).catch(() => database.transact(statements))
  }

  private async journalAdditions(): Promise<Statement[]> {
    const ofSections = [...this.records].map(([section, changes]) => {
      const versions = [...changes.values()].flatMap(({ cached, entry }) => (cached ? { cached, entry } : []))
      return versionRows(this.replica, section, versions)
    })
    const rows = [this.journalRows, ...(await Promise.all(ofSections))].flat()
    return cache.appendToJournal(rows, this.replica.services.clock.now())
  }

  private alterSection(section: LocalSection, effect: () => void): void {
    this.changesOf(section)
    this.relativesChanged = true
    this.effects.push(effect)
  }

  private changesOf(section: LocalSection): Map<string, RecordChange> {
    const changes = this.records.get(section) ?? new Map<string, RecordChange>()
    this.records.set(section, changes)
    return changes
  }

  private recordStatements(): Statement[] {
    return [...this.records].flatMap(([section, changes]) => {
      const kept = [...changes.values()].flatMap(({ cached }) => cached ?? [])
      const dropped = [...changes.keys()].filter((id) => !changes.get(id)?.cached)
      return [...cache.putRecords(section.id, kept), cache.dropRecords(section.id, dropped)]
    })
  }

  private blobStatements(): Statement[] {
    const dropped = [...this.blobs.keys()].filter((id) => !this.blobs.get(id))
    return [cache.putBlobs([...this.blobs.values()].flatMap((blob) => blob ?? [])), cache.dropBlobs(dropped)]
  }

  private applyRecords(): Partial<VaultState> {
    if (this.records.size === 0) return {}
    const contents = { ...this.replica.store.getState().contents }
    for (const [section, changes] of this.records) {
      for (const [id, { cached, entry }] of changes) {
        if (cached && cached.state !== 'synced') section.outbox.set(id, cached)
        else section.outbox.delete(id)
        if (entry) section.entries.put(entry)
        else section.entries.delete(id)
        this.replica.sweepDue ||= !entry
      }
      if (isHeld(this.replica, section)) contents[section.id] = contentOf(section)
      else delete contents[section.id]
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
    if (replica.store.getState().closed) throw new VaultError('gone')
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

/** Like `alter`, but does nothing if the section has gone meanwhile. */
export function alterHeld(
  replica: Replica,
  section: LocalSection,
  build: (changes: Changeset) => Promise<void> | void
): Promise<void> {
  return alter(replica, (changes) => (isHeld(replica, section) ? build(changes) : undefined))
}
