import { summarizeMedications } from '@tendfold/core/emergency'
import {
  attachmentsOf,
  changeDose,
  conflictCopiesOf,
  findItem,
  itemDraftOf,
  KINDS,
  patchFromCopy,
  resumeCourse,
  revisedData,
  spansOf,
  takenOn,
  taskProgress,
  type KindName,
} from '@tendfold/core/items'
import { change, editProfile } from '@tendfold/core/vault'
import { describe, expect, test } from 'vitest'
import { accessOn, circle, readableWith, serverForFile, stateOf } from '../sharing/circle'
import { shareSection } from '../sharing/share'
import { household, openConnected, photo, syncFully } from './household'

const server = serverForFile()
const TODAY = '2027-01-08'

/** Ann, and Ben who can edit, in step on one item. Each save is two seconds after the last. */
async function sharing(type: KindName, data: object) {
  const { ann, sections } = await circle(server)
  const ben = await openConnected(server.url)
  await ben.vault.updateSettings({ ownName: 'Ben' })
  const sectionId = sections[KINDS[type].section]!.id
  const id = ann.vault.newId()
  function save(device, ...edits) {
    for (const each of [ann, ben]) each.now += 2000
    return device.vault.save(sectionId, edits)
  }
  await save(ann, { op: 'put', id, type, data })
  await shareSection(ann, ben, sectionId, 'editor')
  await syncFully(ann, ben)

  const contentOn = (device) => stateOf(device).contents[sectionId]!
  const itemOn = (device) => findItem(contentOn(device), type, id)!
  const edit = (device, patch) => save(device, change(itemOn(device), patch))
  return {
    ann,
    ben,
    sectionId,
    save,
    edit,
    contentOn,
    itemOn,
    copiesOn: (device) => conflictCopiesOf(contentOn(device), itemOn(device)),
    saveForm(device, typed) {
      const seen = itemOn(device).data
      return edit(device, revisedData(type, seen, { ...itemDraftOf(type, seen), ...typed }, TODAY))
    },
  }
}

describe.each(['Ann', 'Ben'])('Ben adds a note offline, and %s syncs first', (first) => {
  async function expectBothToStand({ ann, ben, saveForm, itemOn, copiesOn }, hers: object) {
    await saveForm(ben, { notes: 'Ask Dr. Mehta' })
    await syncFully(...(first === 'Ann' ? [ann, ben, ann] : [ben, ann, ben]))
    for (const device of [ann, ben]) {
      expect(itemOn(device)).toMatchObject({ pending: false, data: { ...hers, notes: 'Ask Dr. Mehta' } })
      expect(copiesOn(device)).toEqual([])
    }
  }

  test('her halved dose stands, in the emergency summary too', async () => {
    const family = await sharing('medication', { name: 'Warfarin', dose: '5 mg' })
    await family.edit(family.ann, changeDose(family.itemOn(family.ann).data, { from: TODAY, dose: '2.5 mg' }))
    await expectBothToStand(family, family.itemOn(family.ann).data)
    expect(spansOf(family.itemOn(family.ben).data)).toMatchObject([
      { period: { dose: '5 mg' } },
      { period: { dose: '2.5 mg' } },
    ])
    const { lines } = summarizeMedications(family.contentOn(family.ben), family.ben.now, 'UTC')
    expect(lines).toMatchObject([{ hasConflictCopy: false }])
    expect(takenOn(lines[0].item.data, TODAY).period.dose).toBe('2.5 mg')
  })

  test('the medication that she resumed is still taken', async () => {
    const stopped = { name: 'Warfarin', dose: '5 mg', active: false, stopDate: '2026-12-01' }
    const family = await sharing('medication', stopped)
    await family.edit(family.ann, resumeCourse(family.itemOn(family.ann).data, { from: TODAY }))
    await expectBothToStand(family, family.itemOn(family.ann).data)
    expect(takenOn(family.itemOn(family.ben).data, TODAY)).toMatchObject({ state: 'taken', lastDay: undefined })
  })

  test('the task that she ticked is still done', async () => {
    const family = await sharing('task', { title: 'Refill', status: 'open' })
    const done = taskProgress(true, family.ann.now, { accountId: family.ann.vault.accountId, name: 'Ann' })
    await family.edit(family.ann, done)
    await expectBothToStand(family, done)
  })
})

describe('a disputed field', () => {
  async function dispute() {
    const family = await sharing('account', { institution: 'Pine Bank', accountNumber: '9001', password: 'hunter2' })
    await family.edit(family.ann, { notes: 'Ann’s note', accountType: 'Savings' })
    await family.edit(family.ben, { notes: 'Ben’s note', username: 'ruth' })
    await syncFully(family.ann, family.ben, family.ann)
    return family
  }

  test.each([
    ['Use this version', 'Ann’s note'],
    ['Dismiss', 'Ben’s note'],
  ])('"%s" changes nothing else, and can be undone', async (answer, notes) => {
    const { ann, ben, save, edit, itemOn, copiesOn } = await dispute()
    await edit(ann, { password: 'changed since' })
    const before = itemOn(ann).data
    expect(before).toMatchObject({ notes: 'Ben’s note', accountType: 'Savings', username: 'ruth' })

    const [conflictCopy] = copiesOn(ann)
    const adopting = answer === 'Dismiss' ? [] : [change(itemOn(ann), patchFromCopy(itemOn(ann), conflictCopy!))]
    const { undo } = await save(ann, ...adopting, { op: 'dismiss', conflictCopy })
    await syncFully(ann, ben)
    expect(itemOn(ben).data).toEqual({ ...before, notes })
    expect(copiesOn(ben)).toEqual([])

    await save(ann, ...undo)
    await syncFully(ann, ben)
    expect(itemOn(ben).data).toEqual(before)
    expect(copiesOn(ben)).toMatchObject([{ editedBy: { name: 'Ann' }, data: { ...before, notes: 'Ann’s note' } }])
  })

  test('its conflict copy keeps no other field readable', async () => {
    const { ann, sectionId, edit } = await dispute()
    await edit(ann, { password: 'changed since' })
    await syncFully(ann)
    const readable = await readableWith((await accessOn(ann, sectionId)).ring, ann, sectionId)
    expect(readable).toContain('Ann’s note')
    expect(readable).not.toContain('hunter2')
  })
})

describe('Undo', () => {
  test('takes back a form’s fields and files, and leaves what someone else changed since', async () => {
    const data = { name: 'Dr. Mehta', category: 'doctor', phone: '555 0100' }
    const { ann, ben, save, edit, itemOn, copiesOn, contentOn } = await sharing('contact', data)
    const seen = itemOn(ben)
    const { undo } = await save(ben, change(seen, { phone: undefined, email: 'a@b.example' }), {
      op: 'attach',
      parentId: seen.id,
      file: photo(),
    })
    await edit(ann, { notes: 'Mornings' })
    await syncFully(ann, ben)
    await save(ben, ...undo)
    await syncFully(ben, ann)
    expect(itemOn(ann).data).toEqual({ ...data, notes: 'Mornings' })
    expect([...copiesOn(ann), ...attachmentsOf(contentOn(ann), seen.id)]).toEqual([])
  })

  test('keeps a value that it overwrites unseen as a conflict copy', async () => {
    const { ann, ben, save, edit, itemOn, copiesOn } = await sharing('emergencyFact', { label: 'Blood', value: 'A' })
    const { undo } = await edit(ann, { value: 'B' })
    await syncFully(ann, ben)
    await edit(ben, { value: 'AB' })
    await syncFully(ben, ann)
    await save(ann, ...undo)
    expect([itemOn(ann), ...copiesOn(ann)].map(({ data }) => data.value)).toEqual(['A', 'AB'])
  })
})

test('an item with no room for stamps can still be changed, and one past the limit is refused', async () => {
  const { ann, edit, itemOn, copiesOn } = await sharing('emergencyFact', { label: 'A', value: 'x'.repeat(65_300) })
  await edit(ann, { label: 'B' })
  await expect(edit(ann, { label: 'C'.repeat(500) })).rejects.toMatchObject({ code: 'recordTooLarge' })
  expect([itemOn(ann), ...copiesOn(ann)].map(({ data }) => data.label)).toEqual(['B'])
})

test('a profile keeps the changes of two devices and of an open form, and Undo takes back only its own', async () => {
  const { phone, tablet, profileId } = await household(server.url)
  const ruth = stateOf(phone).relatives[0]!
  await editProfile(phone.vault, profileId, ruth, { ...ruth, displayName: 'Ruth W.' })
  await editProfile(tablet.vault, profileId, ruth, { ...ruth, timeZone: 'Europe/London' })
  await syncFully(phone, tablet, phone)
  const undo = await editProfile(phone.vault, profileId, ruth, { ...ruth, notes: 'Likes tea' })
  await editProfile(tablet.vault, profileId, ruth, { ...ruth, birthDate: '1938-03-01' })
  await syncFully(phone, tablet, phone)
  const others = { displayName: 'Ruth W.', timeZone: 'Europe/London', birthDate: '1938-03-01' }
  expect(stateOf(tablet).relatives).toMatchObject([{ ...others, notes: 'Likes tea' }])

  await undo!()
  await syncFully(phone, tablet)
  expect(stateOf(tablet).relatives).toMatchObject([{ ...others, notes: undefined }])
})
