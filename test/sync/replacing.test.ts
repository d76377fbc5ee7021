import { conflictCopiesOf, findItem } from '@tendfold/core/items'
import { expect, test, vi } from 'vitest'
import { apiOf, circle, serverForFile, stateOf } from '../sharing/circle'
import { shareSection } from '../sharing/share'
import { openConnected, photo, syncFully } from './household'
import { bankIdOn, bankOn, carryOn, replacementOn, restoredFrom } from './replacement'

const server = serverForFile()

/** Ann's phone, a phone of hers that a thief has, and Ben, who edits the Financial Vault. It has one file. */
async function robbedFamily() {
  const family = await circle(server)
  await family.attach(family.ann)
  const ben = await family.join('editor')
  const stolen = await openConnected(server.url, family.ann)
  await syncFully(family.ann, stolen, ben)
  return { ...family, ben, stolen }
}

test.each(['item', 'relative', 'account'])(
  'a thief who deletes the %s once it has begun clears nothing',
  async (what) => {
    const { ann, stolen, sectionId, profileId, accountOn } = await robbedFamily()
    await ann.vault.codeReplacement.begin()
    if (what === 'item') await stolen.vault.save(sectionId, [{ op: 'delete', item: accountOn(stolen) }])
    if (what === 'relative') await stolen.vault.deleteProfile(profileId)
    if (what === 'account') await stolen.vault.account.erase()
    await syncFully(stolen)

    expect(await carryOn(ann)).toBe('done')
    const { account, files } = await bankOn(await restoredFrom(ann))
    expect([account.data.password, files]).toEqual(['old-password', [photo().bytes]])
  }
)

test('what she writes once it has begun never reaches the old account', async () => {
  const { ann, stolen, setPassword, attach, accountOn, attachmentsOn } = await robbedFamily()
  await ann.vault.codeReplacement.begin()
  await setPassword(ann, 'written-later')
  await attach(ann)
  await carryOn(ann, 'sending')
  await syncFully(stolen)
  expect([accountOn(stolen).data.password, attachmentsOn(stolen).length]).toEqual(['old-password', 1])

  await carryOn(ann)
  const { account, files } = await bankOn(await restoredFrom(ann))
  expect([account.data.password, files.length]).toEqual(['written-later', 2])
})

test('the old account stays until the new code is saved and the server has every file', async () => {
  const { ann, stolen } = await robbedFamily()
  await carryOn(ann, 'sending')
  ann.network.fault = (request) => (request.startsWith('PUT /attachments') ? 'dropped' : undefined)
  expect(await carryOn(ann)).toBe('sending')

  await ann.vault.updateSettings({ recoveryCodeSaved: false })
  ann.network.fault = () => undefined
  await ann.relaunch()
  expect(await carryOn(ann, 'done', false)).toBe('sending')
  expect((await apiOf(stolen).listSections()).sections).toHaveLength(7)

  await ann.vault.account.erase()
  await expect(apiOf(stolen).listSections()).rejects.toMatchObject({ code: 'account_erased' })
})

test('history, conflict copies, Recently deleted, settings and her authorship go along', async () => {
  const { ann, ben, sectionId, profileId, setPassword, attachmentsOn } = await robbedFamily()
  await setPassword(ben, 'by-ben')
  ann.now += 1000
  await setPassword(ann, 'by-ann')
  await syncFully(ben, ann)
  const [attachment] = attachmentsOn(ann)
  await ann.vault.save(sectionId, [{ op: 'detach', attachment: attachment! }])
  await ann.vault.updateSettings({ lockEnabled: true, copyRelatives: { [profileId]: true } })
  await ann.vault.writeLocal('reminders', { sectionId })
  expect(await carryOn(ann)).toBe('done')

  const { content, account } = await bankOn(ann)
  expect(account.editedBy).toEqual({ accountId: ann.vault.accountId, name: 'Ann' })
  expect(conflictCopiesOf(content, account).map(({ data }) => data.password)).toEqual(['by-ben'])
  expect((await ann.vault.history.earlierVersions(account)).map(({ data }) => data.password)).toContain('old-password')
  expect(stateOf(ann).settings).toMatchObject({
    lockEnabled: true,
    copyRelatives: { [stateOf(ann).relatives[0]!.id]: true },
  })
  expect(await ann.vault.readLocal('reminders')).toEqual({ sectionId: bankIdOn(ann) })

  await ann.vault.save(bankIdOn(ann), [{ op: 'restore', id: attachment!.id }])
  await syncFully(ann)
  const { name, offers } = replacementOn(ann)!.toInvite[0]!
  await ben.vault.sharing.accept((await ann.vault.sharing.invite(name, offers)).link)
  expect(findItem(stateOf(ben).contents[bankIdOn(ann)]!, 'account', account.id)!.data).toEqual(account.data)
  expect((await bankOn(await restoredFrom(ann))).files).toEqual([photo().bytes])
})

test('a file that is damaged on her phone is fetched again before the old account goes', async () => {
  const { ann, attachmentsOn } = await robbedFamily()
  await ann.services.files.write(attachmentsOn(ann)[0]!.data.file.id, new Uint8Array(40))
  expect(await carryOn(ann)).toBe('done')
  expect((await bankOn(await restoredFrom(ann))).files).toEqual([photo().bytes])
})

test.each(['was never sent', 'will not download'])('a file that %s is listed', async (why) => {
  const { ann, ben, attach } = await robbedFamily()
  const failing = why === 'was never sent' ? ben : ann
  failing.network.fault = (request) => (/^(PUT|GET) \/attachments/.test(request) ? 'dropped' : undefined)
  await attach(ben)
  await syncFully(ben)
  if (failing === ann) {
    await carryOn(ann)
    expect(replacementOn(ann)).toMatchObject({ step: 'reading', wait: 'stalled' })
    await ann.vault.codeReplacement.stopWaiting()
  }
  await carryOn(ann, 'sending')
  ann.network.fault = () => undefined
  expect(await carryOn(ann)).toBe('done')
  expect(replacementOn(ann)!.missingFiles).toEqual([
    { fileName: 'label.jpg', relativeName: 'Ruth', sectionKind: 'financial' },
  ])
})

test('she leaves what others shared with her, after sending her edits to it', async () => {
  const { ann, ben, setPassword, accountOn, participants } = await robbedFamily()
  await setPassword(ben, 'unsent')
  expect(await carryOn(ben)).toBe('done')
  await syncFully(ann)
  expect([accountOn(ann).data.password, participants(), stateOf(ben).relatives]).toEqual(['unsent', [], []])
})

test('a phone with only shared sections takes over with the owner’s code, once its edits are sent', async () => {
  const { ann, ben, sections, setPassword } = await robbedFamily()
  await shareSection(ann, ben, sections.calendar!.id)
  const code = await ann.vault.account.recoveryCode()
  await setPassword(ben, 'by-ben')
  ben.network.fault = (request) => (request.endsWith('/records') ? 'dropped' : undefined)
  await expect(ben.vault.account.restore(code)).rejects.toMatchObject({ code: 'unsentChanges' })

  ben.network.fault = () => undefined
  await ben.vault.account.restore(code)
  await ben.relaunch()
  await syncFully(ben)
  expect(Object.values(stateOf(ben).sections).map(({ role }) => role)).toEqual(Array(6).fill('owner'))
  expect((await bankOn(ben)).account.data.password).toBe('by-ben')
  expect(stateOf(ben).settings).toMatchObject({ restoring: false, offersReplacement: true })
})

test('a sweep that the move overtakes leaves the new account’s files alone', async () => {
  const { ann } = await robbedFamily()
  await carryOn(ann, 'copying')
  const { database } = ann.services
  const query = database.query.bind(database)
  let moving: Promise<void> | undefined
  vi.spyOn(database, 'query').mockImplementation(async (sql, params) => {
    // The move joins the queue while the sweep looks for unused blobs, and so runs before the sweep deletes files.
    if (!moving && /FROM blobs\s+LEFT JOIN/.test(sql)) {
      moving = ann.vault.codeReplacement.moveToNewAccount()
      await new Promise(setImmediate)
    }
    return query(sql, params)
  })
  await ann.vault.dismissNotice()
  await ann.vault.filesSettled()
  expect(stateOf(ann).closed).toBe(true)

  await moving
  await ann.relaunch()
  expect((await bankOn(ann)).files).toEqual([photo().bytes])
})
