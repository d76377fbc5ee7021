import { discardBrokenCache } from '@tendfold/core/vault'
import { expect, test, vi } from 'vitest'
import { circle, serverForFile } from '../sharing/circle'
import { photo, syncFully } from '../sync/household'
import { bankOn, carryOn, restoredFrom } from '../sync/replacement'

const server = serverForFile()

test('a cache that is rebuilt in the middle of a replacement is filled before the old account goes', async () => {
  const { ann, attach } = await circle(server)
  await attach(ann)
  await syncFully(ann)
  expect(await carryOn(ann, 'copying')).toBe('copying')
  await ann.vault.pause()
  await discardBrokenCache(ann.services)
  await ann.relaunch()

  expect(await carryOn(ann)).toBe('done')
  const { account, files } = await bankOn(await restoredFrom(ann))
  expect([account.data.password, files]).toEqual(['old-password', [photo().bytes]])
})

test('a second try at a rebuild keeps what the first had saved', async () => {
  const { ann, setPassword } = await circle(server)
  await syncFully(ann)
  await setPassword(ann, 'unsent')
  await ann.vault.pause()
  vi.spyOn(ann.services.database, 'transact').mockRejectedValueOnce(new Error('The disk is full'))
  await expect(discardBrokenCache(ann.services)).rejects.toThrow()
  await discardBrokenCache(ann.services)
  await ann.relaunch()
  await syncFully(ann)
  expect((await bankOn(ann)).account.data.password).toBe('unsent')
})

test('a file that was still to be sent outlives a rebuild with no signal', async () => {
  const { ann, attach } = await circle(server)
  ann.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  await attach(ann)
  await syncFully(ann)
  await ann.vault.pause()
  await discardBrokenCache(ann.services)
  ann.network.fault = () => 'dropped'
  await ann.relaunch()
  await syncFully(ann)

  ann.network.fault = () => undefined
  await syncFully(ann)
  expect((await bankOn(await restoredFrom(ann))).files).toEqual([photo().bytes])
})
