import { textsOf, type Field } from './fields'
import type { Phone } from './phone'

/** Something that a person saved: a text that occurs once in the story, as a field's value or a file's name. */
export interface Saved {
  text: string
  author: Phone
  itemId: string
  /** Absent for a file. */
  field?: Field
  /** The text that its author saw in the field. */
  over?: string
  bytes?: { file: Uint8Array; thumbnail?: Uint8Array }
  /** The server went back in time afterwards. */
  beforeRestore?: boolean
  /** Its author lost the section afterwards, and was told that changes were unsent. */
  countedUnsent?: boolean
}

export interface Invited {
  shareId: string
  link: string
  member: Phone
  /** The last role that an owner saw confirmed, and any that reached the server after it with no answer. */
  roles: string[]
  accepted?: boolean
  /** `tried` if the person who ended it got no answer. */
  ended?: 'tried' | 'done'
}

/** What people did, saw and were told. It is written from the screens' side, and knows nothing of how sync works. */
export class Ledger {
  readonly saved: Saved[] = []
  readonly invited: Invited[] = []
  /** Items, files and conflict copies that the owner deleted or dismissed. */
  readonly deletedIds = new Set<string>()
  /** Texts that someone looked at and threw away. */
  readonly discarded = new Set<string>()
  /** Texts that a notice gave back to someone who could only view. */
  readonly handedBack = new Set<string>()
  /** For each phone, the texts that it has shown and the blobs that it has stored since it last got the section. */
  readonly held = new Map<Phone, Set<string>>()
  profileDeleted = false
  private readonly noticeIds = new Set<string>()

  watch(phone: Phone, sectionId: string) {
    const held = this.held.get(phone) ?? new Set()
    this.held.set(phone, held)
    phone.vault.store.subscribe(({ contents, sections, notices, blobs }) => {
      for (const entry of contents[sectionId]?.entries.values() ?? []) for (const text of textsOf(entry)) held.add(text)
      for (const [id, { state }] of Object.entries(blobs)) if (state !== 'downloading') held.add(id)
      if (!contents[sectionId]) held.clear()

      for (const notice of notices.filter(({ id }) => !this.noticeIds.has(id))) {
        this.noticeIds.add(notice.id)
        if (notice.type === 'sectionEnded') {
          for (const saved of this.saved) saved.countedUnsent ||= saved.author === phone && notice.unsentChanges > 0
        } else if (sections[sectionId]?.role === 'viewer') {
          for (const text of textsOf(notice.item)) this.handedBack.add(text)
        }
      }
    })
  }
}
