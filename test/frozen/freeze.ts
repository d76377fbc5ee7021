// Writes the sample family in today's formats to dev/frozen/VERSION, in place of any sample of the same version.
import { cpSync, mkdirSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { isDeepStrictEqual } from 'node:util'
import { createCanvas } from '@napi-rs/canvas'
import { findItem, itemsOfType } from '@tendfold/core/items'
import { change } from '@tendfold/core/vault'
import { loadSampleFamily } from '../../dev/src/sample'
import { version } from '../../mobile/package.json'
import { shareSection } from '../sharing/share'
import { openDevice, type Device } from '../support/device'
import { startServer, type TestServer } from '../support/server'
import { photo, syncFully } from '../sync/household'
import { dumpDatabase } from './dump'
import { connectTo, pathsOf, phoneWithCache, readWhole } from './sample'

let pictureCount = 0

/** No two are the same size, so a file that opened in another's place would show. */
async function drawSmall() {
  const draw = () => new Uint8Array(createCanvas(8, ++pictureCount).encodeSync('jpeg'))
  return { bytes: draw(), thumbnail: draw() }
}

async function freeze(server: TestServer) {
  const options = { now: Date.now(), connect: connectTo(server.url) }
  const [anna, sam] = [await phoneWithCache(options), await openDevice(options)]
  const vault = await anna.relaunch()
  await vault.updateSettings({ ownName: 'Anna', namesInReminders: true })
  await loadSampleFamily(vault, anna.services.clock, drawSmall)
  await syncFully(anna)

  const { sections } = vault.store.getState().relatives[0]!
  const sharedId = sections.directory!.id
  await shareSection(anna, sam, sharedId, 'editor', 'Sam')
  // A removal gives the section a second key.
  const { shareId } = await shareSection(anna, await openDevice(options), sharedId, 'viewer', 'Lee')
  await vault.sharing.remove(sharedId, [shareId])
  const { link } = await vault.sharing.invite('Maya', [{ sectionId: sections.medical!.id, role: 'viewer' }])
  await syncFully(anna, sam)

  const directoryOn = (device: Device) => device.vault.store.getState().contents[sharedId]!
  const { id } = itemsOfType(directoryOn(anna), 'contact')[0]!
  const note = (device: Device, notes: string) =>
    device.vault.save(sharedId, [change(findItem(directoryOn(device), 'contact', id)!, { notes })])
  await note(sam, 'Park behind the clinic.')
  await note(anna, 'Use the side door.')
  await syncFully(sam, anna, sam, anna)
  const synced = await readWhole(anna)

  await note(anna, 'Written with no signal: Zoë’s café, 9 o’clock.')
  await vault.save(sharedId, [{ op: 'attach', parentId: id, file: photo(300) }])
  const unsent = Object.entries(await readWhole(anna)).filter(([key, now]) => !isDeepStrictEqual(now, synced[key]))
  const facts = {
    frozenAt: options.now,
    secureStore: Object.fromEntries(anna.secureStore),
    recoveryCode: await vault.account.recoveryCode(),
    member: { recoveryCode: await sam.vault.account.recoveryCode(), sectionId: sharedId },
    invitation: { link, sectionId: sections.medical!.id },
    settings: vault.store.getState().settings,
    synced,
    queued: Object.fromEntries(unsent),
  }
  await vault.pause()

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
