import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import * as cache from '../cache'
import { places, type Identity } from '../crypto'
import { settingsSchema } from '../vault/settings'
import type { Notice, VaultState } from '../vault/state'
import type { VaultServices } from '../vault/vault'
import { decryptInto, DecryptQueue, decryptStep } from './decrypting'
import { emptyZone, heldZones, type Access, type Replica, type Zone } from './replica'
import { contentOf, relativesOf, statusOf } from './views'

export async function openBox(
  { services, identity }: Pick<Replica, 'services' | 'identity'>,
  name: string
): Promise<unknown> {
  const sealed = await cache.readBox(services.database, name)
  return sealed && identity.wrapper.openJson(places.local(name), sealed)
}

/** Opens the working copy, decrypting only covers, so that launch does not grow with the data. */
export async function openReplica(services: VaultServices, identity: Identity): Promise<Replica> {
  const [settings, notices, cachedZones, covers, blobs] = await Promise.all([
    openBox({ services, identity }, 'settings'),
    openBox({ services, identity }, 'notices'),
    cache.readZones(services.database),
    cache.readCovers(services.database),
    cache.readBlobs(services.database),
  ])
  const zones = await Promise.all(
    cachedZones.map(async ({ id, access, position }): Promise<Zone> => {
      const opened = (await identity.wrapper.openJson(places.local(id), access)) as Access
      return { ...emptyZone(id, opened, position), decryptedTo: '' }
    })
  )
  const replica: Replica = {
    services,
    identity,
    api: services.connect(identity.loginToken, services.files),
    zones: new Map(zones.map((zone) => [zone.id, zone])),
    blobs: new Map(blobs.map((blob) => [blob.id, blob])),
    sweepDue: true,
    exclusive: pLimit(1),
    decrypting: new DecryptQueue((zone) => decryptStep(replica, zone)),
    store: createStore<VaultState>(() => ({
      relatives: [],
      sections: {},
      contents: {},
      blobs: Object.fromEntries(blobs.map((blob) => [blob.id, statusOf(blob)])),
      notices: (notices ?? []) as Notice[],
      settings: settingsSchema.parse(settings ?? {}),
      syncProblem: null,
      erased: false,
    })),
  }
  await Promise.all(covers.map((cover) => decryptInto(replica, replica.zones.get(cover.record.id), cover)))
  const contents = Object.fromEntries(heldZones(replica).map((zone) => [zone.id, contentOf(zone)]))
  replica.store.setState({ contents, ...relativesOf(replica) })
  return replica
}
