import pLimit from 'p-limit'
import { createStore } from 'zustand/vanilla'
import * as cache from '../cache'
import { contexts, type Identity } from '../crypto'
import { noticesSchema, settingsSchema, type VaultState } from '../state'
import type { VaultServices } from '../device'
import { accessSchema } from './access'
import { DecryptQueue, decryptStep } from './decrypting'
import { decryptInto, openBox } from './payload'
import { emptySection, heldSections, type Replica, type LocalSection } from './replica'
import { contentOf, relativesOf, statusOf } from './views'

/** Opens the working copy, decrypting only covers, so that launch does not grow with the data. */
export async function openReplica(services: VaultServices, identity: Identity): Promise<Replica> {
  const [settings, notices, clockError, cachedSections, covers, blobs] = await Promise.all([
    openBox({ services, identity }, 'settings'),
    openBox({ services, identity }, 'notices'),
    openBox({ services, identity }, 'clockError'),
    cache.readSections(services.database),
    cache.readCovers(services.database),
    cache.readBlobs(services.database),
  ])
  const sections = await Promise.all(
    cachedSections.map(async ({ id, access, position }): Promise<LocalSection> => {
      const opened = accessSchema.parse(await identity.wrapper.openJson(contexts.local(id), access))
      return { ...emptySection(id, opened, position), decryptedTo: '' }
    })
  )
  const replica: Replica = {
    services,
    identity,
    api: services.connect(identity.loginToken, services.files),
    sections: new Map(sections.map((section) => [section.id, section])),
    blobs: new Map(blobs.map((blob) => [blob.id, blob])),
    sweepDue: true,
    clockError: Number(clockError ?? 0),
    exclusive: pLimit(1),
    decrypting: new DecryptQueue((section) => decryptStep(replica, section)),
    store: createStore<VaultState>(() => ({
      relatives: [],
      sections: {},
      contents: {},
      blobs: Object.fromEntries(blobs.map((blob) => [blob.id, statusOf(blob)])),
      notices: noticesSchema.parse(notices ?? []),
      settings: settingsSchema.parse(settings ?? {}),
      syncProblem: null,
      closed: false,
    })),
  }
  await Promise.all(covers.map((cover) => decryptInto(replica, replica.sections.get(cover.record.id), cover)))
  const contents = Object.fromEntries(heldSections(replica).map((section) => [section.id, contentOf(section)]))
  replica.store.setState({ contents, ...relativesOf(replica) })
  return replica
}
