import { expect, it } from '@jest/globals'
import { type App, launch, platform } from './launch'
import { toPath } from './modules/disk'
import { addRelative, turnOnLock } from './steps'

const PDF = Buffer.from('%PDF-1.7 last will\nstartxref\n9\n%%EOF')
const LENT = 'content://com.android.externalstorage.documents/document/primary%3ADownload%2FLast%20will.pdf'

function handOver({ disk }: App['native']) {
  if (platform === 'ios') return disk.put(`${disk.documents}/Inbox/Last will.pdf`, PDF)
  disk.put(toPath(LENT), PDF)
  return LENT
}

const plainCopies = ({ disk }: App['native']) =>
  [...disk.files].filter(([, { bytes }]) => PDF.equals(bytes)).map(([path]) => path)

it('takes a PDF from a closed app through the lock, and leaves no plain copy of its own', async () => {
  let app = await launch()
  const { native } = app
  await addRelative(app)
  await app.tap('Back')
  await turnOnLock(app)
  app.quit()

  if (platform === 'ios') native.disk.put(`${native.disk.documents}/Inbox/Left by a crash.pdf`, PDF)
  native.deviceCheck.nextErrors.push('user_cancel')
  app = await launch({ native, link: handOver(native) })
  await app.see('Tendfold is locked')
  await app.until(() => expect(native.deviceCheck.nextErrors).toEqual([]))
  expect(app.shows(/Last will/)).toBe(false)
  await app.tap('Unlock')
  await app.tap(/^New document/)
  await app.tap('Save')
  await app.see('PDF · 1 KB')
  await app.until(() => expect(plainCopies(native)).toEqual(platform === 'ios' ? [] : [toPath(LENT)]))
})

it('neither takes nor deletes one of its own files when a link names it', async () => {
  const app = await launch()
  await addRelative(app)
  const path = `${app.native.disk.documents}/own.pdf`
  app.system.openLink(app.native.disk.put(path, PDF))
  await app.see('This file was not added')
  await app.tap('Done')
  expect(plainCopies(app.native)).toEqual([path])
})
