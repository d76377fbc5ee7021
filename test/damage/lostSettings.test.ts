import { change, openVault } from '@tendfold/core/vault'
import { expect, test } from 'vitest'
import { accessOn, apiOf, circle, readableWith, serverForFile, stateOf } from '../sharing/circle'
import { openDevice, type Device } from '../support/device'
import { syncFully } from '../sync/household'
import { bankIdOn, bankOn, carryOn, replacementOn, restoredFrom } from '../sync/replacement'

const server = serverForFile()

async function replacingUpTo(step: string) {
  const { ann, sectionId } = await circle(server)
  const stolen = await openDevice({ connect: ann.services.connect, sameAccountAs: ann })
  await syncFully(ann, stolen)
  const { ring } = await accessOn(stolen, sectionId)
  expect(await carryOn(ann, step)).toBe(step)
  return { ann, thief: apiOf(stolen), thiefReads: () => readableWith(ring, stolen, sectionId) }
}

async function loseSettings(phone: Device) {
  await phone.vault.pause()
  const damage = ["boxes SET sealed = '{' WHERE name", "spares SET copy = '{' WHERE key"]
  await phone.services.database.transact(damage.map((sql) => ({ sql: `UPDATE ${sql} = 'settings'`, rows: [[]] })))
  await phone.relaunch()
  expect(stateOf(phone).settings.ownName).toBe('')
}

test.each(['reading', 'copying', 'sending'])(
  'a replacement outlives the loss of the settings while %s',
  async (step) => {
    const { ann, thief, thiefReads } = await replacingUpTo(step)
    await loseSettings(ann)
    await ann.vault.save(bankIdOn(ann), [change((await bankOn(ann)).account, { password: 'new-password' })])
    await syncFully(ann)
    expect(await thiefReads()).not.toContain('new-password')

    expect(await carryOn(ann)).toBe('done')
    await expect(thief.listSections()).rejects.toMatchObject({ code: 'account_erased' })
    expect((await bankOn(await restoredFrom(ann))).account.data.password).toBe('new-password')
  }
)

test('one that is finished does not begin again', async () => {
  const { ann } = await replacingUpTo('done')
  await loseSettings(ann)
  expect(replacementOn(ann)).toBeUndefined()
})

test('if the whole cache goes before the new account is filled, the old account keeps its copy', async () => {
  const { ann, thiefReads } = await replacingUpTo('sending')
  await ann.services.database.erase()
  await ann.relaunch()
  await ann.vault.updateSettings({ recoveryCodeSaved: true })
  await syncFully(ann, ann)
  expect(await thiefReads()).toContain('old-password')
})

test('starting over in the middle of one erases nothing on the server', async () => {
  const { ann, thiefReads } = await replacingUpTo('sending')
  await ann.services.keyStore.remove('tendfold.recovery-code')
  await (await openVault(ann.services)).startOver()
  await ann.relaunch()
  await ann.vault.updateSettings({ recoveryCodeSaved: true })
  await syncFully(ann, ann)
  expect(await thiefReads()).toContain('old-password')
})
