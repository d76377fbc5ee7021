import { attachmentsOf, itemsOfType } from '@tendfold/core/items'
import { saveAgain, refusalTargetOf } from '@tendfold/core/vault'
import { expect, onTestFinished, test } from 'vitest'
import { startServer } from '../support/server'
import { household, photo, syncFully } from './household'

test('a change to a deleted item is saved as new together with its refused file', async () => {
  const server = await startServer()
  onTestFinished(() => server.stop())
  const { phone, tablet, sectionId, contactId, contentOn, edit, attach, remove } = await household(server.url)
  await edit(tablet, { name: 'Dr. Priya Mehta' })
  await attach(tablet, photo())
  await remove(phone)
  await syncFully(phone, tablet)

  const state = tablet.vault.store.getState()
  const savable = state.notices.filter(
    (notice) =>
      notice.type === 'refused' && refusalTargetOf(state.sections[sectionId], contentOn(tablet), notice.item).action
  )
  expect(state.notices).toHaveLength(2)
  expect(savable).toMatchObject([{ item: { type: 'contact' } }])
  await saveAgain(tablet.vault, savable[0]!.id)
  await syncFully(tablet, phone)

  expect(tablet.vault.store.getState().notices).toEqual([])
  const [contact] = itemsOfType(contentOn(phone), 'contact')
  expect(contact!.id).not.toBe(contactId)
  expect(contact!.data.name).toBe('Dr. Priya Mehta')
  const [attachment] = attachmentsOf(contentOn(phone), contact!.id)
  expect(await phone.vault.readFile(attachment!, 'file')).toEqual(photo().bytes)
})
