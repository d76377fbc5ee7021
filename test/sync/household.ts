import { conflictCopiesOf, findItem, itemsOfType } from '@tendfold/core/items'
import { change, type NewFile } from '@tendfold/core/vault'
import { openDevice, type Device } from '../support/device'
import { createNetwork } from '../support/network'

export async function openConnected(url: string, sameAccountAs?: Device) {
  const network = createNetwork(url)
  return Object.assign(await openDevice({ connect: network.connect, sameAccountAs }), { network })
}

export function photo(size = 2000): NewFile {
  const bytes = new Uint8Array(size).map((_, index) => index % 251)
  return { kind: 'photo', fileName: 'label.jpg', mimeType: 'image/jpeg', bytes, thumbnail: bytes.slice(0, 100) }
}

export async function syncFully(...devices: Device[]) {
  for (const { vault } of devices) {
    await vault.sync()
    await vault.filesSettled()
  }
}

/** An owner's phone and tablet, in step, with one contact in Ruth's Directory. */
export async function household(url: string) {
  const phone = await openConnected(url)
  const tablet = await openConnected(url, phone)
  const profileId = await phone.vault.createProfile({ displayName: 'Ruth', timeZone: 'America/New_York' })
  const sectionId = phone.vault.store.getState().relatives[0]!.sections.directory!.id
  const contentOn = (device: Device) => device.vault.store.getState().contents[sectionId]!

  async function add(device: Device, name: string) {
    const id = device.vault.newId()
    await device.vault.save(sectionId, [{ op: 'put', id, type: 'contact', data: { name, category: 'doctor' } }])
    return id
  }
  const contactId = await add(phone, 'Dr. Mehta')
  const contactOn = (device: Device, id = contactId) => findItem(contentOn(device), 'contact', id)!
  await syncFully(phone, tablet)

  return {
    phone,
    tablet,
    profileId,
    sectionId,
    contactId,
    add,
    contentOn,
    contactOn,
    namesOn: (device: Device) =>
      itemsOfType(contentOn(device), 'contact')
        .map(({ data }) => data.name)
        .sort(),
    copiesOn: (device: Device) => conflictCopiesOf(contentOn(device), contactOn(device)),
    edit: (device: Device, patch: object) => device.vault.save(sectionId, [change(contactOn(device), patch)]),
    attach: (device: Device, file: NewFile) =>
      device.vault.save(sectionId, [{ op: 'attach', parentId: contactId, file }]),
    remove: (device: Device) => device.vault.save(sectionId, [{ op: 'delete', item: contactOn(device) }]),
  }
}
