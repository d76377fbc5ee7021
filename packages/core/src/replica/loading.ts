import pLimit from 'p-limit'
import type { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import * as cache from '../cache'
import type { Identity } from '../crypto'
import { noticesSchema, settingsSchema, type VaultState } from '../state'
import type { VaultServices } from '../device'
import { VaultError } from '../errors'
import { accessSchema } from './access'
import { DAMAGED, openBox, openSpared, SETTINGS_AFTER_LOSS } from './boxes'
import { DecryptQueue, decryptStep } from './decrypting'
import { decryptInto, decrypts } from './payload'
import { coverOf, emptySection, heldSections, type Replica, type LocalSection } from './replica'
import { contentOf, relativesOf, statusOf } from './views'

/** What decrypts is just as some version of the app wrote it. So if it cannot be understood, it is newer. */
function understood<Value>(schema: z.ZodType<Value>, decrypted: unknown): Value {
  const result = schema.safeParse(decrypted)
  if (!result.success) throw new VaultError('newerFormat')
  return result.data
}

/** Undefined if its keys are beyond mending. Its records stay, and the next sync brings the keys from the server. */
async function openSection(
  keyholder: Pick<Replica, 'services' | 'identity'>,
  { id, position }: cache.CachedSection
): Promise<LocalSection | undefined> {
  const access = await openSpared(keyholder, 'access', id)
  if (access === DAMAGED || access === undefined) return undefined
  return { ...emptySection(id, understood(accessSchema, access), position), decryptedTo: '' }
}

async function openCover(replica: Replica, cached: cache.CachedRecord): Promise<void> {
  const { database } = replica.services
  const section = replica.sections.get(cached.record.id)
  if (!section) return
  await decryptInto(replica, section, cached)
  if (coverOf(section)) return
  const { spare } = await cache.readCopies(database, 'cover', section.id)
  const record = cache.parseRecord(spare ?? '', cached.record)
  if (record.kind === 'deleted' || !(await decrypts(replica, section, record))) return
  await cache.mendFromSpare(database, 'cover', section.id)
  await decryptInto(replica, section, { ...cached, record })
}

/** Opens the working copy, decrypting only covers, so that launch does not grow with the data. */
export async function openReplica(services: VaultServices, identity: Identity): Promise<Replica> {
  const [settings, notices, clockError, cachedSections, covers, blobs] = await Promise.all([
    openBox({ services, identity }, 'settings', () => SETTINGS_AFTER_LOSS),
    openBox({ services, identity }, 'notices'),
    openBox({ services, identity }, 'clockError'),
    cache.readSections(services.database),
    cache.readCovers(services.database),
    cache.readBlobs(services.database),
  ])
  const opened = await Promise.all(cachedSections.map((cached) => openSection({ services, identity }, cached)))
  const sections = opened.filter((section) => section !== undefined)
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
      notices: understood(noticesSchema, notices ?? []),
      settings: understood(settingsSchema, settings ?? {}),
      syncProblem: null,
      closed: false,
    })),
  }
  await Promise.all(covers.map((cover) => openCover(replica, cover)))
  const contents = Object.fromEntries(heldSections(replica).map((section) => [section.id, contentOf(section)]))
  replica.store.setState({ contents, ...relativesOf(replica) })
  return replica
}
