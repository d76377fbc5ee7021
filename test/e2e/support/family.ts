import { change, itemsOfType, type ItemType, type SectionKind } from '@tendfold/core/items'
import type { Edit } from '@tendfold/core/vault'
import { connectTo } from '../../contract/family'
import { openDevice } from '../../support/device'
import type { Phone } from './phone'
import { invite } from './sharing'

/** Gives the phone, which is Ann's, the sample family. Maria edits these sections of Ruth's from a phone with no screen. */
export async function shareWithMaria(phone: Phone, serverUrl: string, kinds: SectionKind[]) {
  await phone.withVault((vault) => vault.updateSettings({ ownName: 'Ann' }))
  await phone.loadSampleFamily()
  const device = await openDevice({ now: await phone.now(), connect: connectTo(serverUrl) })
  const { vault } = device
  await vault.updateSettings({ ownName: 'Maria' })
  for (const kind of kinds) await vault.sharing.accept((await invite(phone, kind, 'editor', 'Maria')).link)
  await phone.sync()

  const idOf = (kind: SectionKind) => vault.store.getState().relatives[0]!.sections[kind]!.id
  const content = (kind: SectionKind) => vault.store.getState().contents[idOf(kind)]!
  const save = (kind: SectionKind, ...edits: Edit[]) => vault.save(idOf(kind), edits)
  const find = (kind: SectionKind, type: ItemType, text: string) =>
    itemsOfType(content(kind), type).find(({ data }) => JSON.stringify(data).includes(text))!
  return {
    content,
    save,
    find,
    edit: (kind: SectionKind, type: ItemType, text: string, patch: object) =>
      save(kind, change(find(kind, type, text), patch)),
    /** Brings her changes to Ann's phone. */
    send: () => vault.sync().then(() => phone.sync()),
  }
}
