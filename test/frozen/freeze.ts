// Writes the sample family in today's formats to dev/frozen/VERSION, in place of any sample of the same version.
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { createCanvas } from '@napi-rs/canvas'
import { showChangeAlert } from '@tendfold/core/alerts'
import { firstCourse, itemDraftOf } from '@tendfold/core/items'
import { createReminders, saveDoseReminders } from '@tendfold/core/reminders'
import { saveTable } from '@tendfold/core/tables'
import { MINUTE_MS } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import { loadSampleFamily } from '../../dev/src/sample'
import { version } from '../../mobile/package.json'
import { FakeNotifier } from '../fakes/notifier'
import { shareSection } from '../sharing/share'
import { runSql } from '../support/database'
import { openDevice, type Device } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { photo, syncFully } from '../sync/household'
import { dumpDatabase } from './dump'
import { fillEveryFormat, TODAY } from './everyFormat'
import { connectTo, pathsOf, phoneWithCache, readWhole, REMINDER_WORDS, sectionOn } from './sample'

let pictureCount = 0

/** No two are the same size, so a file that opened in another's place would show. */
async function drawSmall() {
  const draw = () => new Uint8Array(createCanvas(8, ++pictureCount).encodeSync('jpeg'))
  return { bytes: draw(), thumbnail: draw() }
}

/** Stops before the last step, which waits for the new code to be saved. Gives the former code. */
async function beginReplacingCode(anna: Device) {
  const formerCode = await anna.vault.account.recoveryCode()
  await anna.vault.codeReplacement.begin()
  await syncFully(anna)
  await anna.vault.codeReplacement.moveToNewAccount()
  await anna.relaunch()
  await syncFully(anna)
  return formerCode
}

/** Leaves news that Anna has seen and news that she has not, a conflict copy, and a notice. */
async function editDirectoryTogether(anna: Device, sam: Device) {
  const [annas, sams] = [await sectionOn(anna, 'directory'), await sectionOn(sam, 'directory')]
  const edit = (directory, name: string, patch: object) => directory.save(change(directory.item(name), patch))

  await edit(sams, 'Helen Brandt', { phone: 'Home: (555) 010-0198\nMobile: (555) 010-0199' })
  await edit(annas, 'Helen Brandt', { address: '50 Linden Street' })
  await syncFully(sam, anna, sam)
  await anna.vault.history.refresh()
  await anna.vault.history.markSeen(anna.vault.history.store.getState().unseen)

  const rows = ['Oak Dental', 'Town Taxi'].map((name) => ({ draft: itemDraftOf('contact', { name }) }))
  await saveTable(sam.vault, sams.id, { kind: 'contact', rows, today: TODAY })
  await edit(sams, 'Dr. Priya Mehta', { notes: 'Park behind the clinic.' })
  await edit(annas, 'Dr. Priya Mehta', { notes: 'Use the side door.' })
  await edit(sams, 'Martin Cho', { notes: 'He retires in July.' })
  await annas.save({ op: 'delete', item: annas.item('Martin Cho') })
  await syncFully(sam, anna, sam, anna)
}

/** Gives the reminders that the phone's system would then hold. */
async function setReminders({ vault, services: { clock } }: Device) {
  const notifier = Object.assign(new FakeNotifier(clock), { access: 'granted' })
  await createReminders({ vault, notifier, clock, words: REMINDER_WORDS }).reconcile()
  await showChangeAlert({ vault, notifier, clock }, { privateTitle: () => 'Changes', namedTitle: () => 'Changes' })
  return notifier.waiting
}

async function editWithNoSignal(anna: Device) {
  const { item, save } = await sectionOn(anna, 'directory')
  await save(change(item('Dr. Priya Mehta'), { notes: 'Written with no signal: Zoë’s café, 9 o’clock.' }))
  await save({ op: 'attach', parentId: item('Dr. Priya Mehta').id, file: photo(300) })
  await save(change(item('Marisol Reyes'), { notes: 'Has moved away.' }))
  await save({ op: 'delete', item: item('Marisol Reyes') })
}

async function freeze(server: TestServer) {
  const options = { now: Date.parse(`${TODAY}T14:00Z`), connect: connectTo(server.url) }
  const anna = await phoneWithCache(options)
  const [sam, maria, lee] = [await openDevice(options), await openDevice(options), await openDevice(options)]
  await anna.relaunch()
  for (const [ownName, { vault }] of Object.entries({ Anna: anna, Sam: sam, Maria: maria })) {
    await vault.updateSettings({ ownName })
  }
  await loadSampleFamily(anna.vault, anna.services.clock, drawSmall)
  await syncFully(anna)
  await shareSection(anna, lee, (await sectionOn(anna, 'calendar')).id, 'viewer', 'Lee')
  const formerRecoveryCode = await beginReplacingCode(anna)

  sam.now = maria.now = options.now + 5 * MINUTE_MS
  anna.now = options.now + 10 * MINUTE_MS
  await fillEveryFormat(anna)
  await syncFully(anna)

  const { vault } = anna
  const { directory, medical, calendar, tasks } = vault.store.getState().relatives[0]!.sections
  await shareSection(anna, sam, directory.id, 'editor', 'Sam')
  await shareSection(anna, maria, medical.id, 'editor', 'Maria')
  // A removal gives the section a second key.
  const { shareId } = await shareSection(anna, lee, directory.id, 'viewer', 'Lee')
  await vault.sharing.remove(directory.id, [shareId])
  const toOne = await vault.sharing.invite('Maya', [{ sectionId: medical.id, role: 'viewer' }])
  const toSeveral = await vault.sharing.invite('Noor', [
    { sectionId: calendar.id, role: 'viewer' },
    { sectionId: tasks.id, role: 'editor' },
  ])
  await syncFully(anna, sam, maria)
  await editDirectoryTogether(anna, sam)

  // Leaving the app writes the index of what to decrypt first. Maria's record arrives after that, so the index lacks it.
  await vault.pause()
  const medication = { name: 'Amoxicillin', ...firstCourse({ dose: '500 mg', startDate: TODAY }) }
  await maria.vault.save(medical.id, [{ op: 'put', id: maria.vault.newId(), type: 'medication', data: medication }])
  await syncFully(maria, anna)

  await vault.updateSettings({ namesInReminders: true, onlyMyVisits: true })
  await saveDoseReminders(vault, medical.id, true)
  const reminders = await setReminders(anna)
  await vault.updateSettings({ changeAlerts: false, offersReplacement: true })
  await vault.updateSettings({ inviterNames: { [sam.vault.accountId]: 'Sam' } })

  const synced = await readWhole(anna)
  await editWithNoSignal(anna)
  const onPhone = await readWhole(anna)
  const facts = {
    frozenAt: anna.now,
    secureStore: Object.fromEntries(anna.secureStore),
    recoveryCode: await vault.account.recoveryCode(),
    formerRecoveryCode,
    member: { recoveryCode: await sam.vault.account.recoveryCode(), sectionId: directory.id },
    invitation: { link: toOne.link, sectionId: medical.id },
    invitationToSeveral: toSeveral.link,
    settings: vault.store.getState().settings,
    reminders,
    historyBytes: await runSql(server.databaseUrl, 'SELECT id, history_bytes::int AS bytes FROM sections ORDER BY id'),
    synced,
    queued: Object.fromEntries(Object.entries(onPhone).filter(([id, entry]) => !isDeepStrictEqual(entry, synced[id]))),
    queuedDeletions: Object.keys(synced).filter((id) => !onPhone[id]),
  }
  await vault.filesSettled()

  const paths = pathsOf(version)
  rmSync(paths.folder, { recursive: true, force: true })
  mkdirSync(paths.phoneBlobs, { recursive: true })
  writeFileSync(paths.facts, `${JSON.stringify(facts, null, 1)}\n`)
  anna.sqlite.run('VACUUM')
  writeFileSync(paths.cache, anna.sqlite.export())
  const { files } = anna.services
  for (const blobId of await files.list()) writeFileSync(join(paths.phoneBlobs, blobId), await files.read(blobId))
  writeFileSync(paths.dump, await dumpDatabase(server.databaseUrl))
  cpSync(server.blobDir, paths.serverBlobs, { recursive: true })
  console.log(`Wrote dev/frozen/${version}`)
}

const server = await startServer()
await freeze(server).finally(server.stop)
