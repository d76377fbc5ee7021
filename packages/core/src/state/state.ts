import type { ApiErrorCode, MemberRole, Role } from '@tendfold/api'
import type { SectionContent, SectionKind } from '../items'
import type { Notice } from './notices'
import type { Settings } from './settings'

export interface Participant {
  shareId: string
  /** Null until they accept. */
  accountId: string | null
  name: string
  role: MemberRole
  status: 'invited' | 'accepted'
  expiresAt: number
}

export interface Section {
  id: string
  profileId: string
  kind: SectionKind
  role: Role
  /** Who else has it. Only its owner knows. */
  participants: Participant[]
  /** The names of those whose removal the server has not confirmed, and who may therefore still have it. */
  removing?: string[]
  /** Set while a section that someone else owns has stopped updating: when it was last known to be up to date. */
  stalledSince?: number
}

export interface ProfileFields {
  displayName: string
  timeZone: string
  /** A small JPEG in base64. */
  photo?: string
  birthDate?: string
  notes?: string
}

/** A relative, as far as the sections that this person holds tell. */
export interface Relative extends ProfileFields {
  id: string
  owned: boolean
  sections: Partial<Record<SectionKind, Section>>
}

/** A blob with no entry has not reached this phone. `progress` runs from 0 to 1. */
export type BlobStatus =
  { state: 'stored' | 'waitingToUpload' } | { state: 'uploading' | 'downloading'; progress: number }

/** Why the last sync stopped short. `device` means that this phone could not store what came. */
export type SyncProblem = ApiErrorCode | 'device'

export interface VaultState {
  /** Ordered by name. */
  relatives: Relative[]
  sections: Record<string, Section>
  /** By section id. */
  contents: Record<string, SectionContent>
  /** The blobs on this phone, by id. Read one with `blobStatusOf`. */
  blobs: Record<string, BlobStatus>
  /** The few blobs on their way, apart from the rest so that their progress copies little. */
  transfers?: Record<string, BlobStatus>
  /** The blobs that the server has, by section id. A section is absent while that is not known. */
  serverFiles?: Record<string, { mark: string | null; ids: ReadonlySet<string> } | undefined>
  notices: Notice[]
  settings: Settings
  syncProblem: SyncProblem | null
  /** The minute in which records were last exchanged in full. Absent until that has happened since launch. */
  syncedAt?: number
  /** The account was erased, or another was restored onto this phone. The vault is of no more use: open a new one. */
  closed: boolean
}

export function blobStatusOf({ transfers, blobs }: VaultState, blobId: string): BlobStatus | undefined {
  return transfers?.[blobId] ?? blobs[blobId]
}
