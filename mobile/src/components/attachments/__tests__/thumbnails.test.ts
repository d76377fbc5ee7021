import { attachmentsOf } from '@tendfold/core/items'
import { expect, it, vi } from 'vitest'
import { attachmentEdits, NO_ATTACHMENT_CHANGES } from '../changes'
import { readThumbnailUri, thumbnailsOf } from '../pictureUris'
import { openDevice } from '../../../../../test/support/device'

const photo = { kind: 'photo', fileName: 'a.jpg', mimeType: 'image/jpeg' }
const file = () => ({ ...photo, bytes: Uint8Array.of(9, 9, 9), thumbnail: Uint8Array.of(1, 2, 3) })

async function phoneWithPhoto() {
  const device = await openDevice()
  const { vault } = device
  const profileId = await vault.createProfile({ displayName: 'Ruth', timeZone: 'UTC' })
  const sectionId = vault.store.getState().relatives[0].sections.medical.id
  const id = vault.newId()
  await vault.save(sectionId, [
    { op: 'put', id, type: 'medication', data: { name: 'Lisinopril', dose: '10 mg' } },
    ...attachmentEdits({ ...NO_ATTACHMENT_CHANGES, added: [{ id: 'new', file }] }, id),
  ])
  const [attachment] = attachmentsOf(vault.store.getState().contents[sectionId], id)
  return { device, vault, profileId, attachment }
}

it('decrypts only the thumbnail, once', async () => {
  const { device, vault, attachment } = await phoneWithPhoto()
  const read = vi.spyOn(device.services.files, 'read')
  await readThumbnailUri(vault, attachment)
  expect(await readThumbnailUri(vault, attachment)).toBe('data:image/jpeg;base64,AQID')
  expect(read.mock.calls).toEqual([[attachment.data.thumbnail.id]])
  expect([...thumbnailsOf(vault).keys()]).toEqual([attachment.data.thumbnail.id])
})

it('forgets thumbnails with their vault or their section', async () => {
  const { device, vault, profileId, attachment } = await phoneWithPhoto()
  await readThumbnailUri(vault, attachment)
  const reopened = await device.relaunch()
  expect(thumbnailsOf(reopened).size).toBe(0)

  await readThumbnailUri(reopened, attachment)
  await reopened.deleteProfile(profileId)
  expect(thumbnailsOf(reopened).size).toBe(0)
})

it('does not let a form save while a file is being prepared', () => {
  expect(() => attachmentEdits({ ...NO_ATTACHMENT_CHANGES, preparing: true }, 'item')).toThrow(/still being attached/)
})
