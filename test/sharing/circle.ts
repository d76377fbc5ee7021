import type { LiveRecord, MemberRole } from '@tendfold/api'
import { readSections } from '@tendfold/core/cache'
import { identityOf, parseRecoveryCode, contexts, Sealer } from '@tendfold/core/crypto'
import { attachmentsOf, findItem } from '@tendfold/core/items'
import type { OwnerAccess } from '@tendfold/core/replica'
import { change } from '@tendfold/core/vault'
import { afterAll, beforeAll } from 'vitest'
import type { Device } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { openConnected, photo } from '../sync/household'
import { inviteToSection, shareSection } from './share'

/** The real server, for the length of a test file. */
export function serverForFile() {
  const server = {} as TestServer
  beforeAll(async () => void Object.assign(server, await startServer()))
  afterAll(() => server.stop())
  return server
}

export const stateOf = ({ vault }: Device) => vault.store.getState()

export const identityOn = ({ services, secureStore }: Device) =>
  identityOf(services.cipher, parseRecoveryCode(secureStore.get('tendfold.recovery-code')!)!)

/** The routes as this person could call them without the app. */
export const apiOf = (device: Device) => device.services.connect(identityOn(device).loginToken, device.services.files)

/** The keys, and for an owner the access list, that a phone has stored. */
export async function accessOn(device: Device, sectionId: string) {
  const section = (await readSections(device.services.database)).find(({ id }) => id === sectionId)!
  return (await identityOn(device).wrapper.openJson(contexts.local(sectionId), section.access)) as OwnerAccess
}

/** All that `keys` open of the records that `fetcher` can get from the server, as JSON. */
export async function readableWith(keys: { key: string }[], fetcher: Device, sectionId: string) {
  const { records } = await apiOf(fetcher).readRecords(sectionId, {})
  const tries = (records.filter(({ kind }) => kind !== 'deleted') as LiveRecord[]).flatMap((record) => {
    const context = contexts.record(sectionId, record)
    return keys.map(({ key }) =>
      new Sealer(fetcher.services.cipher, key).openJson(context, record.sealed).catch(() => [])
    )
  })
  return JSON.stringify((await Promise.all(tries)).flat())
}

/** Ann, who owns Ruth's profile, with one bank account in its Financial Vault. Nothing has been synced. */
export async function circle({ url }: TestServer) {
  const ann = await openConnected(url)
  await ann.vault.updateSettings({ ownName: 'Ann' })
  const profile = { displayName: 'Ruth', timeZone: 'America/New_York', birthDate: '1938-03-01', notes: 'Spare key' }
  const profileId = await ann.vault.createProfile(profile)
  const { sections } = stateOf(ann).relatives[0]!
  const sectionId = sections.financial!.id
  const id = ann.vault.newId()
  const data = { institution: 'Harbor Bank', accountNumber: '4417 1234', password: 'old-password' }
  await ann.vault.save(sectionId, [{ op: 'put', id, type: 'account', data }])
  const accountOn = (device: Device) => findItem(stateOf(device).contents[sectionId]!, 'account', id)!

  return {
    ann,
    profileId,
    sections,
    sectionId,
    accountOn,
    invite: (role: MemberRole = 'viewer') => inviteToSection(ann.vault, sectionId, { name: 'Ben', role }),
    remove: (...shares: { shareId: string }[]) =>
      ann.vault.sharing.remove(
        sectionId,
        shares.map(({ shareId }) => shareId)
      ),
    participants: (device: Device = ann) => stateOf(device).sections[sectionId]!.participants,
    setPassword: (device: Device, password: string) =>
      device.vault.save(sectionId, [change(accountOn(device), { password })]),
    attach: (device: Device) => device.vault.save(sectionId, [{ op: 'attach', parentId: id, file: photo() }]),
    attachmentsOn: (device: Device) => attachmentsOf(stateOf(device).contents[sectionId]!, id),
    async join(role: MemberRole) {
      const member = await openConnected(url)
      return Object.assign(member, await shareSection(ann, member, sectionId, role))
    },
  }
}
