import type { Entry, Item } from '@tendfold/core/items'
import { VaultError } from '@tendfold/core/vault'
import initSqlJs from 'sql.js'
import { createDice } from './dice'
import type { EditedType } from './fields'
import type { Backup, Host } from './host'
import { Ledger } from './ledger'
import { Phone } from './phone'
import { Wire } from './wire'

export type World = Awaited<ReturnType<typeof createWorld>>

export const START = Date.parse('2024-05-10T14:00:00Z')
export const DAY = 24 * 60 * 60_000

/** An empty server, an owner's phone and tablet, and two relatives. The phone has made a profile. */
export async function createWorld(host: Host, seed: number, log: (line: string) => void) {
  await host.restore(host.empty)
  const dice = createDice(`story ${seed}`)
  const wire = new Wire(host, dice, log)
  wire.serverTime = START
  const ledger = new Ledger()
  const { Database } = await initSqlJs()
  const phoneOf = (name: string, secureStore = new Map<string, string>()) =>
    new Phone(name, new Database(), secureStore, createDice(`${name} ${seed}`), wire)
  const ownersSecrets = new Map<string, string>()
  const owners = [phoneOf('phone', ownersSecrets), phoneOf('tablet', ownersSecrets)] as const
  const members = [phoneOf('ben'), phoneOf('cy')] as const
  const phones = [...owners, ...members]
  for (const phone of phones) {
    phone.now = START
    await phone.launch()
  }
  const profileId = await owners[0].vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const sectionId = owners[0].state.relatives[0]!.sections.directory!.id
  for (const phone of phones) ledger.watch(phone, sectionId)
  wire.onServed = ({ method, url, payload }, { status }) => {
    const invited = method === 'PATCH' && status === 200 && ledger.invited.find(({ shareId }) => url.endsWith(shareId))
    if (invited) invited.roles.push(JSON.parse(String(payload)).role)
  }

  const surprises: unknown[] = []
  let texts = 0
  return {
    ...{ seed, host, dice, wire, ledger, log, owners, members, phones, profileId, sectionId, surprises },
    backups: [] as Backup[],
    /** The item as it was when each person opened its form. */
    forms: new Map<Phone, Item<EditedType>>(),
    newText: (phone: Phone) => `${phone.name}-${++texts}`,
    newTime: () => new Date(++texts * 60_000).toISOString().slice(11, 16),
    entriesOn: (phone: Phone): Entry[] =>
      [...(phone.state.contents[sectionId]?.entries.values() ?? [])].sort((a, b) => (a.id < b.id ? -1 : 1)),
    /** Lets work run beside the story. The app may refuse it with a message, but fail in no other way. */
    begin(work: Promise<unknown> | void) {
      work?.catch((error) => (error instanceof VaultError ? log(`  refused: ${error.code}`) : surprises.push(error)))
    },
    async restart(phone: Phone) {
      log(`${phone.name} restarts`)
      await phone.launch()
      ledger.watch(phone, sectionId)
      await phone.vault.load(sectionId)
    },
  }
}
