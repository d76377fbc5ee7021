import { expect, test, type Phone } from './support'
import { codeGroups, showRecoveryCode } from './support/account'
import { button, field, heading, shown } from './support/screen'

const SAVE_CARD = /^Save your recovery code/
const PROGRESS = 'Bringing your information back'

/** A relative with one document and its file, whose bytes are the relative's name. Gives the Document Vault's id. */
const addRelative = (phone: Phone, name: string) =>
  phone.withVault(async (vault, displayName) => {
    const profileId = await vault.createProfile({ displayName, timeZone: 'America/New_York' })
    const sectionId = vault.store.getState().relatives.find(({ id }) => id === profileId)!.sections.documents!.id
    const id = vault.newId()
    const file = {
      kind: 'file',
      fileName: 'will.txt',
      mimeType: 'text/plain',
      bytes: new TextEncoder().encode(displayName),
    }
    await vault.save(sectionId, [
      { op: 'put', id, type: 'document', data: { title: 'Will', docType: 'will' } },
      { op: 'attach', parentId: id, file },
    ])
    return sectionId
  }, name)

const filesOn = (phone: Phone) =>
  phone.withVault(async (vault) => {
    const items = Object.values(vault.store.getState().contents).flatMap(({ entries }) => [...entries.values()])
    const files = items.filter(({ type }) => type === 'attachment').map((item) => vault.readFile(item, 'file'))
    return (await Promise.all(files)).map((bytes) => new TextDecoder().decode(bytes)).sort()
  })

/** Gives a check that the phone is back to how it was before the app used it. */
async function fillRemindersAndCalendar(phone: Phone) {
  const ownEvents = await phone.calendarEvents()
  await phone.setPermission('notifications', 'granted')
  await phone.setPermission('calendar', 'granted')
  await phone.loadSampleFamily()
  await phone.withVault((vault) => {
    const copyRelatives = Object.fromEntries(vault.store.getState().relatives.map(({ id }) => [id, true]))
    return vault.updateSettings({ calendarId: 'personal', copyRelatives })
  })
  await phone.sync()
  expect(await phone.scheduledReminders()).not.toEqual([])
  expect((await phone.calendarEvents()).length).toBeGreaterThan(ownEvents.length)
  return async () => {
    await expect(button(phone.page, 'Add the first relative')).toBeVisible()
    await expect.poll(() => phone.scheduledReminders()).toEqual([])
    await expect.poll(() => phone.deliveredReminders()).toEqual([])
    await expect.poll(async () => new Set(await phone.calendarEvents())).toEqual(new Set(ownEvents))
    expect(await phone.withServices(({ files }) => files.list())).toEqual([])
  }
}

test('the code shows only after the device check, and the card stays until it is saved', async ({ phone }) => {
  const { page } = phone
  await expect(button(page, SAVE_CARD)).toBeHidden()
  await addRelative(phone, 'Ruth')
  await button(page, SAVE_CARD).click()

  await phone.setDeviceCheck('wait')
  await button(page, 'Show my code').click()
  await button(page, 'Cancel the check').click()
  await expect(button(page, 'Show my code')).toBeEnabled()
  await expect(codeGroups(phone)).toHaveCount(0)
  await expect(button(page, 'I have saved it')).toBeHidden()

  await phone.setDeviceCheck('pass')
  const code = await showRecoveryCode(phone)
  await button(page, 'Copy the code').click()
  await expect.poll(() => phone.clipboard()).toBe(code.replaceAll(' ', '-'))
  await phone.sendToBackground()
  await phone.advanceClock(61_000)
  await phone.bringToForeground()
  await expect.poll(() => phone.clipboard()).toBe('')
  await expect(button(page, 'Show my code')).toBeVisible()
  await expect(codeGroups(phone)).toHaveCount(0)

  await phone.setDeviceCheck('noPasscode')
  expect(await showRecoveryCode(phone)).toBe(code)
  await button(page, 'I have saved it').click()
  await expect(button(page, /^Ruth/)).toBeVisible()
  await expect(button(page, SAVE_CARD)).toBeHidden()
})

test('a third phone restores owned and shared sections with their files', async ({ phone, openPhone }) => {
  const [brother, third] = await Promise.all([openPhone('brother'), openPhone('third')])
  await addRelative(phone, 'Ruth')
  const sectionId = await addRelative(brother, 'Walter')
  await brother.sync()
  const { link } = await brother.withVault(
    (vault, sectionId) => vault.sharing.invite('Anna', [{ sectionId, role: 'viewer' }]),
    sectionId
  )
  await phone.withVault((vault, text) => vault.sharing.accept(text), link)
  await phone.sync()
  await button(phone.page, SAVE_CARD).click()
  const code = await showRecoveryCode(phone)

  const { page } = third
  await page.route('**/attachments/*', (route) => route.abort())
  await button(page, 'I have a recovery code').click()
  await field(page, 'Recovery code').fill(code.toLowerCase())
  await third.setOffline(true)
  await button(page, 'Restore my information').click()
  await expect(shown(page, /^Restoring needs a connection/)).toBeVisible()
  await third.setOffline(false)
  await button(page, 'Restore my information').click()

  await expect(shown(page, 'Files: 0 of 2')).toBeVisible()
  await expect(button(page, /^Ruth/)).toBeVisible()
  await expect(button(page, /^Walter/)).toContainText('Shared with you')
  await expect(button(page, SAVE_CARD)).toBeHidden()
  await third.reload()
  await expect(shown(page, 'Files: 0 of 2')).toBeVisible()

  await page.unrouteAll()
  await third.sync()
  await expect(heading(page, PROGRESS)).toBeHidden()
  expect(await filesOn(third)).toEqual(['Ruth', 'Walter'])
})

test('a reinstalled phone shows its first download, not the welcome', async ({ phone }) => {
  const { page } = phone
  await addRelative(phone, 'Ruth')
  await phone.sync()
  await page.route('**/sections', (route) => route.abort())
  await phone.resetWithSecureStore(await phone.secureStore())
  await expect(shown(page, /^Paused for now/)).toBeVisible()
  await expect(button(page, 'Add the first relative')).toBeHidden()
  await page.unrouteAll()
  await phone.sync()
  await expect(button(page, /^Ruth/)).toBeVisible()
  await expect(heading(page, PROGRESS)).toBeHidden()
})

test('erasing needs the word and the server, and then leaves nothing on the phone', async ({ phone }) => {
  const { page } = phone
  const expectNothingLeft = await fillRemindersAndCalendar(phone)
  const code = await phone.withVault((vault) => vault.account.recoveryCode())
  await button(page, 'Settings').click()
  await button(page, 'Erase my account').click()
  await button(page, 'Erase everything').click()
  await expect(shown(page, /^Type the word ERASE/)).toBeVisible()

  await field(page, 'Type ERASE to confirm').fill('erase ')
  await phone.setOffline(true)
  await phone.sync()
  await expect(shown(page, 'Offline. Erasing needs a connection.')).toBeVisible()
  await button(page, 'Erase everything').click()
  await expect(shown(page, /^The server did not confirm/)).toBeVisible()
  expect(await phone.scheduledReminders()).not.toEqual([])

  await phone.setOffline(false)
  await button(page, 'Erase everything').click()
  await expect(shown(page, /^Your account was erased/)).toBeVisible()
  await expectNothingLeft()
  expect(Object.values(await phone.secureStore())).not.toContain(code)
})

test('starting over leaves no reminder or calendar copy of the old data', async ({ phone }) => {
  const expectNothingLeft = await fillRemindersAndCalendar(phone)
  await phone.loseSecureStore()
  await button(phone.page, 'Start over').click()
  await button(phone.page, 'Erase and start over').click()
  await expectNothingLeft()
})
