import type { JoinedSection } from '@tendfold/api'
import { openRing, contexts, Sealer } from '@tendfold/core/crypto'
import { expect, test } from 'vitest'
import { part } from '../../packages/core/src/calendar/__tests__/content'
import { refusalOf } from '../contract/family'
import { backupsOf } from '../support/backup'
import { openConnected, photo, syncFully } from '../sync/household'
import { accessOn, apiOf, circle, identityOn, readableWith, serverForFile } from './circle'
import { shareSection } from './share'

const server = serverForFile()

test('all that a Calendar-only recipient can fetch and decrypt tells nothing of the rest', async () => {
  const c = await circle(server)
  const ben = await openConnected(server.url)
  const [calendarId, id] = [c.sections.calendar!.id, c.ann.vault.newId()]
  await c.attach(c.ann)
  await c.ann.vault.save(calendarId, [
    { op: 'put', id, type: 'appointment', data: { salt: id, parts: [part('2027-03-01 10:00')] } },
    { op: 'attach', parentId: id, file: { ...photo(), fileName: 'referral.jpg' } },
  ])
  await shareSection(c.ann, await openConnected(server.url), calendarId, 'editor', 'Cousin Cy')
  await shareSection(c.ann, ben, calendarId, 'editor', 'Forgetful Ben')
  await syncFully(c.ann)

  const api = apiOf(ben)
  const list = await api.listSections()
  expect(list).toMatchObject({ sections: [{ id: calendarId }], ended: [] })
  const { shareId, memberBox, ringBox } = list.sections[0] as JoinedSection
  const offer = (await identityOn(ben).wrapper.openJson(contexts.memberBox(calendarId, shareId), memberBox)) as {
    key: string
  }
  const ring = await openRing(new Sealer(ben.services.cipher, offer.key), calendarId, ringBox)
  const page = await api.readRecords(calendarId, {})
  const plain = await readableWith(ring, ben, calendarId)
  expect(JSON.parse(plain)).toHaveLength(page.records.length)
  expect((await api.listBlobs(calendarId)).map((blobId) => plain.includes(blobId))).toEqual([true, true])

  const everything = JSON.stringify([list, offer, ring, page]) + plain
  const others = Object.values(c.sections).filter(({ kind }) => kind !== 'calendar')
  const hidden = ['1938-03-01', 'Spare key', 'Harbor Bank', 'old-password', 'label.jpg', 'Cousin Cy', 'Forgetful Ben']
  for (const text of ['"Ruth"', 'Cardiology', 'referral.jpg']) expect(everything).toContain(text)
  for (const text of [...hidden, ...others.flatMap((other) => [other.id, `"${other.kind}"`])]) {
    expect(everything).not.toContain(text)
  }
  for (const zoneId of [c.profileId, ...others.map((other) => other.id)]) {
    expect(await refusalOf(api.readRecords(zoneId, {}))).toBe('not_found')
    expect(await refusalOf(api.listBlobs(zoneId))).toBe('not_found')
    expect(await readableWith([...ring, offer], c.ann, zoneId)).toBe('[]')
  }
  const onServer = JSON.stringify(await backupsOf(server).take()) + server.log()
  for (const text of [...hidden, 'Cardiology', 'calendar']) expect(onServer).not.toContain(text)
})

test.each(['removed', 'left'])(
  'no key that someone held opens a record written once they have gone (%s)',
  async (ending) => {
    const c = await circle(server)
    const [ben, cy] = [await c.join('editor'), await c.join('editor')]
    await c.remove(await c.invite())
    await syncFully(ben, cy)
    const { ring } = await accessOn(ben, c.sectionId)
    expect(ring).toHaveLength(2)
    expect(await readableWith(ring, c.ann, c.sectionId)).toContain('old-password')

    // Cy is offline, so these are queued under a key that Ben holds.
    await c.setPassword(cy, 'queued-password')
    await c.attach(cy)
    await (ending === 'removed' ? c.remove(ben) : ben.vault.sharing.leave(c.sectionId).then(c.ann.vault.sync))
    await cy.relaunch()
    await syncFully(cy, c.ann)
    expect(c.accountOn(c.ann).data.password).toBe('queued-password')
    expect(await c.ann.vault.readFile(c.attachmentsOn(c.ann)[0]!, 'file')).toEqual(photo().bytes)
    expect(await readableWith(ring, c.ann, c.sectionId)).not.toMatch(/password|label\.jpg/)

    await c.setPassword(c.ann, 'new-password')
    await syncFully(c.ann, cy)
    expect(c.accountOn(cy).data.password).toBe('new-password')
    expect(await readableWith(ring, c.ann, c.sectionId)).not.toContain('password')
  }
)
