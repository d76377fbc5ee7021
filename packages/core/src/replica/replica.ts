import type { Api, MemberRole, Share } from '@tendfold/api'
import type { StoreApi } from 'zustand/vanilla'
import type { HeldBlob, Position } from '../cache'
import type { Identity, KeyRing, Sealer } from '../crypto'
import type { Item } from '../items'
import type { VaultState } from '../vault/state'
import type { VaultServices } from '../vault/vault'
import type { DecryptQueue } from './decrypting'
import { EntryTable } from './entryTable'

interface BaseAccess {
  ring: KeyRing
  /** Names the server's version of the access that this one last agreed with. */
  mark: string | null
}

export interface OwnerAccess extends BaseAccess {
  role: 'owner'
  profileId: string
  zoneName: string
  shares: Share[]
  /** Who each share is for, by share id. */
  names: Record<string, string>
  /** The zone is empty, and is remembered only to tell a server that has not heard, or has forgotten. */
  deleted?: boolean
}

export interface MemberAccess extends BaseAccess {
  role: MemberRole
  profileId: string
  shareId: string
}

export type Access = OwnerAccess | MemberAccess

/** One of a profile's six sections, or the seventh zone that holds the profile itself. */
export interface Zone {
  readonly id: string
  access: Access
  position: Position
  readonly entries: EntryTable
  /** The id up to which the cache is decrypted into `entries`, or null once all of it is. */
  decryptedTo: string | null
  /** By key id. */
  readonly sealers: Map<string, Sealer>
}

/** The working copy on this phone. Only a `Changeset` alters it, so memory and cache never disagree. */
export interface Replica {
  readonly services: VaultServices
  readonly identity: Identity
  readonly api: Api
  readonly store: StoreApi<VaultState>
  readonly zones: Map<string, Zone>
  readonly blobs: Map<string, HeldBlob>
  readonly decrypting: DecryptQueue
  /** Something may have left a file unused. */
  sweepDue: boolean
  /** Runs tasks one at a time. A task never waits for the network, so a save never does. */
  exclusive<Result>(task: () => Promise<Result>): Promise<Result>
}

export function emptyZone(id: string, access: Access, position: Position): Zone {
  return { id, access, position, entries: new EntryTable(), decryptedTo: null, sealers: new Map() }
}

/** False once the zone is deleted or lost, which can happen while a request about it is under way. */
export function isHeld(replica: Replica, zone: Zone): boolean {
  return replica.zones.get(zone.id) === zone && !(zone.access.role === 'owner' && zone.access.deleted)
}

export function heldZones(replica: Replica): Zone[] {
  return [...replica.zones.values()].filter((zone) => isHeld(replica, zone))
}

export function coverOf(zone: Zone): Item<'cover'> | undefined {
  const cover = zone.entries.get(zone.id)
  return cover?.type === 'cover' ? cover : undefined
}
