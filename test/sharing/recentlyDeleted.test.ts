import { findOccurrence, visitNotesEdit } from '@tendfold/core/calendar'
import {
  attachmentsOf,
  childrenOf,
  conflictCopiesOf,
  findLinked,
  itemsOfType,
  visitRecordId,
} from '@tendfold/core/items'
import { DAY_MS } from '@tendfold/core/time'
import { change } from '@tendfold/core/vault'
import { describe, expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import type { Device } from '../support/device'
import { openConnected, photo, syncFully } from '../sync/household'
import { accessOn, apiOf, circle, readableWith, serverForFile, stateOf } from './circle'
import { shareSection } from './share'

const server = serverForFile()
const DAY = '2027-03-01'

/** Ann's bank account has a photo, and Ben can edit it. */
async function withAccount() {
  const c = await circle(server)
  await c.attach(c.ann)
  const ben = await c.join('editor')
  await syncFully(c.ann, ben)
  const { id } = c.accountOn(c.ann)
  const contentOn = (device: Device) => stateOf(device).contents[c.sectionId]!
  const followedOn = (device: Device) => findLinked(contentOn(device), 'account', id)!
  return {
    ...c,
    ben,
    id,
    contentOn,
    followedOn,
    deletedOn: (device: Device) => device.vault.recentlyDeleted.list(c.sectionId),
    deleteOn: (device: Device) => device.vault.save(c.sectionId, [{ op: 'delete', item: followedOn(device) }]),
    restoreOn: (device: Device, deletedId = id) => device.vault.save(c.sectionId, [{ op: 'restore', id: deletedId }]),
    fileOn: (device: Device) =>
      device.vault.readFile(attachmentsOf(contentOn(device), followedOn(device).id)[0]!, 'file'),
  }
}

describe('Ann deletes an appointment while Ben adds visit notes and a photo', () => {
  test.each(['before she syncs', 'as her deletion is on its way'])(
    'he syncs %s, and she restores it all',
    async (when) => {
      const { ann, sections } = await circle(server)
      const ben = await openConnected(server.url)
      const [calendarId, id] = [sections.calendar!.id, ann.vault.newId()]
      const calendarOn = (device: Device) => stateOf(device).contents[calendarId]!
      await ann.vault.save(calendarId, [
        { op: 'put', id, type: 'appointment', data: { salt: id, parts: [part(`${DAY} 10:00`)] } },
      ])
      await shareSection(ann, ben, calendarId, 'editor')
      await syncFully(ben)
      await ben.vault.updateSettings({
        ownName: 'Ben',
        ownReminders: { [id]: [15] },
        copyAppointments: { [id]: false },
      })

      await ann.vault.save(calendarId, [{ op: 'delete', item: calendarOn(ann).entries.get(id)! }])
      await ben.vault.save(calendarId, [
        visitNotesEdit(findOccurrence(calendarOn(ben), id, DAY)!, 'Halve the dose'),
        { op: 'attach', parentId: id, occurrenceDate: DAY, file: photo() },
      ])
      if (when === 'before she syncs') await syncFully(ben)
      else ann.network.fault = async (request) => void (/^POST .*records$/.test(request) && (await syncFully(ben)))
      await syncFully(ann, ann, ann, ben)

      for (const device of [ann, ben]) expect([...calendarOn(device).entries.keys()]).toEqual([calendarId])
      expect(await apiOf(ann).listBlobs(calendarId)).toEqual([])
      const told = { reason: 'deletedHere', parent: { id }, item: { editedBy: { name: 'Ben' } } }
      expect(stateOf(ann).notices).toMatchObject([told, told])
      await ben.vault.history.refresh()
      expect(JSON.stringify(ben.vault.history.store.getState().unseen)).toContain('Cardiology')

      await (await ann.relaunch()).save(calendarId, [{ op: 'restore', id }])
      await syncFully(ann, ben)
      expect(stateOf(ann).notices).toEqual([])
      const restored = findLinked(calendarOn(ben), 'appointment', id)!
      expect(childrenOf(calendarOn(ben), restored.id, 'visitNotes')).toMatchObject([
        {
          id: visitRecordId('visitNotes', restored, DAY),
          data: { text: 'Halve the dose' },
        },
      ])
      expect(await ben.vault.readFile(attachmentsOf(calendarOn(ben), restored.id, DAY)[0]!, 'file')).toEqual(
        photo().bytes
      )
      expect(stateOf(ben).settings.ownReminders).toEqual({ [restored.id]: [15] })
      expect(stateOf(ben).settings.copyAppointments).toEqual({ [restored.id]: false })
    }
  )
})

describe('a file that Ben takes off', () => {
  async function takenOff() {
    const c = await withAccount()
    const [attachment] = c.attachmentsOn(c.ben)
    await c.ben.vault.save(c.sectionId, [{ op: 'detach', attachment: attachment! }])
    await syncFully(c.ben, c.ann, c.ben)
    return { ...c, attachmentId: attachment!.id }
  }

  test('leaves the server at Ann’s next sync, and she can put it back', async () => {
    const c = await takenOff()
    expect([await apiOf(c.ann).listBlobs(c.sectionId), await c.ben.services.files.list()]).toEqual([[], []])
    expect(await c.deletedOn(c.ben)).toEqual([])
    expect(await c.deletedOn(c.ann)).toMatchObject([
      { item: { editedBy: { accountId: c.ben.vault.accountId } }, parent: { id: c.id } },
    ])
    await c.restoreOn(c.ann, c.attachmentId)
    await syncFully(c.ann, c.ben)
    expect(await c.fileOn(c.ben)).toEqual(photo().bytes)
    expect(await c.deletedOn(c.ann)).toEqual([])
  })

  test.each(['after her deletion reaches him', 'before it reaches him', 'as it is on its way to the server'])(
    'comes back by his Undo %s',
    async (when) => {
      const { ann, ben, ...c } = await withAccount()
      const { undo } = await ben.vault.save(c.sectionId, [{ op: 'detach', attachment: c.attachmentsOn(ben)[0]! }])
      await syncFully(ben)
      if (when.startsWith('as')) {
        ann.network.fault = async (request) => {
          if (/^POST .*records$/.test(request)) await ben.vault.save(c.sectionId, undo.splice(0)).then(ben.vault.sync)
        }
      }
      await syncFully(ann)
      if (when.startsWith('after')) await syncFully(ben)
      await ben.vault.save(c.sectionId, undo.splice(0))
      await syncFully(ben, ann, ben)
      const cy = await c.join('viewer')
      await syncFully(cy)
      for (const device of [ann, ben, cy]) {
        expect([c.attachmentsOn(device).length, stateOf(device).notices]).toEqual([1, []])
        expect(await c.fileOn(device)).toEqual(photo().bytes)
      }
      expect(await c.deletedOn(ann)).toEqual([])
    }
  )

  test('is freed after 30 days', async () => {
    const c = await takenOff()
    c.ann.now += 30 * DAY_MS - 1
    await syncFully(c.ann)
    expect(await c.ann.services.files.list()).toHaveLength(2)
    c.ann.now += 1
    await syncFully(c.ann)
    expect([await c.deletedOn(c.ann), await c.ann.services.files.list()]).toEqual([[], []])
  })
})

test('"Delete now" is final, also for what was restored before', async () => {
  const c = await withAccount()
  await c.ann.vault.save(c.sectionId, (await c.deleteOn(c.ann)).undo)
  const { undo } = await c.deleteOn(c.ann)
  const [deleted, ...others] = await c.deletedOn(c.ann)
  await c.ann.vault.recentlyDeleted.deleteNow(deleted!.item)
  await syncFully(c.ann)
  expect([others, await c.ann.services.database.query('SELECT id FROM deleted')]).toEqual([[], []])
  expect([await c.ann.services.files.list(), await apiOf(c.ann).listBlobs(c.sectionId)]).toEqual([[], []])
  await expect(c.ann.vault.save(c.sectionId, undo)).rejects.toMatchObject({ code: 'gone' })
})

test.each(['Ann', 'Ben'])(
  'deleting and undoing offline keeps Ben’s edit and the file, if %s syncs first',
  async (first) => {
    const c = await withAccount()
    await c.ann.vault.save(c.sectionId, [change(c.accountOn(c.ann), { notes: 'Joint account' })])
    await c.ann.vault.save(c.sectionId, (await c.deleteOn(c.ann)).undo)
    await c.setPassword(c.ben, 'new-password')
    await syncFully(...(first === 'Ann' ? [c.ann, c.ben, c.ann] : [c.ben, c.ann, c.ben]))
    const cy = await c.join('viewer')
    await syncFully(cy)
    for (const device of [c.ann, c.ben, cy]) {
      expect(itemsOfType(c.contentOn(device), 'account')).toMatchObject([
        { data: { password: 'new-password', notes: 'Joint account' } },
      ])
      expect(stateOf(device).notices).toEqual([])
    }
    expect(await c.fileOn(cy)).toEqual(photo().bytes)
  }
)

test('a restored item has both Ann’s unsent edit and the one that Ben made meanwhile', async () => {
  const c = await withAccount()
  await c.ann.vault.save(c.sectionId, [change(c.accountOn(c.ann), { notes: 'Joint account' })])
  await c.deleteOn(c.ann)
  await c.setPassword(c.ben, 'new-password')
  await syncFully(c.ben, c.ann)
  await c.restoreOn(c.ann)
  expect(c.followedOn(c.ann).data).toMatchObject({ password: 'new-password', notes: 'Joint account' })
})

test('her tablet keeps what the server says was deleted, and restoring there too undoes no later change', async () => {
  const c = await withAccount()
  const tablet = await openConnected(server.url, c.ann)
  await syncFully(tablet)
  await c.deleteOn(c.ann)
  await syncFully(c.ann, tablet)
  expect(await c.deletedOn(tablet)).toMatchObject([{ item: { id: c.id }, children: [{ type: 'attachment' }] }])

  await c.restoreOn(c.ann)
  await c.ann.vault.save(c.sectionId, [change(c.followedOn(c.ann), { password: 'new-password' })])
  tablet.now += DAY_MS
  await c.restoreOn(tablet)
  await syncFully(c.ann, tablet, c.ann, c.ben)
  for (const device of [c.ann, tablet, c.ben]) {
    expect(itemsOfType(c.contentOn(device), 'account')).toMatchObject([{ data: { password: 'new-password' } }])
    expect(conflictCopiesOf(c.contentOn(device), c.followedOn(device))).toEqual([])
    expect(await c.fileOn(device)).toEqual(photo().bytes)
  }
})

test('deleting the relative empties Recently deleted', async () => {
  const c = await withAccount()
  await c.deleteOn(c.ann)
  expect(JSON.stringify(await c.ann.services.database.query('SELECT * FROM deleted'))).not.toMatch(/Harbor|label\.jpg/)
  await c.ann.vault.deleteProfile(c.profileId)
  await syncFully(c.ann)
  expect([await c.ann.services.database.query('SELECT id FROM deleted'), await c.ann.services.files.list()]).toEqual([
    [],
    [],
  ])
})

test('someone invited later can decrypt nothing that was overwritten, deleted or taken off', async () => {
  const c = await withAccount()
  const closedId = c.ann.vault.newId()
  await c.ann.vault.save(c.sectionId, [
    { op: 'put', id: closedId, type: 'account', data: { institution: 'Closed Bank', accountNumber: '9' } },
    { op: 'attach', parentId: closedId, file: { ...photo(), fileName: 'statement.jpg' } },
  ])
  await c.setPassword(c.ann, 'disputed-password')
  await syncFully(c.ann)
  c.ben.now += DAY_MS
  await c.setPassword(c.ben, 'other-password')
  await c.ben.vault.save(c.sectionId, [{ op: 'detach', attachment: c.attachmentsOn(c.ben)[0]! }])
  await syncFully(c.ben, c.ann)
  const [conflictCopy] = conflictCopiesOf(c.contentOn(c.ann), c.accountOn(c.ann))
  await c.ann.vault.save(c.sectionId, [
    { op: 'dismiss', conflictCopy: conflictCopy! },
    { op: 'delete', item: c.contentOn(c.ann).entries.get(closedId)! },
    change(c.accountOn(c.ann), { password: 'Tulip42' }),
  ])
  await syncFully(c.ann)

  const cy = await c.join('viewer')
  const readable = await readableWith((await accessOn(cy, c.sectionId)).ring, cy, c.sectionId)
  expect(readable).toContain('Tulip42')
  expect(readable).not.toMatch(/-password|Closed Bank|\.jpg/)
  expect(await apiOf(cy).listBlobs(c.sectionId)).toEqual([])
})
