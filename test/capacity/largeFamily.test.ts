import { itemsOfType } from '@tendfold/core/items'
import { expect, it, onTestFinished } from 'vitest'
import { installServer } from '../support/builtServer'
import { household, openConnected, photo, syncFully } from '../sync/household'

it('lets a family upload 10,000 records and 500 files, and restore them, under the default limits', async () => {
  const server = await installServer()
  onTestFinished(server.stop)
  await server.launch()
  const { phone, sectionId, contentOn, namesOn } = await household(server.url)
  // With the clock stopped, all of it counts as one minute's requests however slow the machine is.
  await server.setClock(Date.now())
  const ids = Array.from({ length: 10_000 }, () => phone.vault.newId())
  await phone.vault.save(
    sectionId,
    ids.map((id) => ({ op: 'put', id, type: 'contact', data: { name: id, category: 'other', notes: 'n'.repeat(300) } }))
  )
  await phone.vault.save(
    sectionId,
    ids.slice(0, 500).map((parentId, index) => ({ op: 'attach', parentId, file: photo(10_000 + index) }))
  )
  await syncFully(phone)

  const replacement = await openConnected(server.url)
  await replacement.vault.account.restore(await phone.vault.account.recoveryCode())
  await replacement.relaunch()
  await syncFully(replacement)

  for (const { vault } of [phone, replacement]) expect(vault.store.getState().syncProblem).toBeNull()
  expect(server.log().match(/"statusCode":(400|413|429|5\d\d)/g)).toBeNull()
  expect(namesOn(replacement)).toEqual([...ids, 'Dr. Mehta'].sort())
  const attachments = itemsOfType(contentOn(replacement), 'attachment')
  expect(attachments).toHaveLength(500)
  for (const attachment of attachments) {
    const { bytes } = photo(10_000 + ids.indexOf(attachment.parentId!))
    expect(Buffer.compare(await replacement.vault.readFile(attachment, 'file'), bytes)).toBe(0)
  }
})
