import type { Page } from '@playwright/test'
import { expect, test, type Phone } from './support'
import { addAppointment, saveAppointment } from './support/appointments'
import { addItem, editItem } from './support/items'
import { button, field, fillFields, goBack, mentioning, row, shown, startInSection } from './support/screen'
import { bookTherapy, openNextVisit } from './support/visits'

/** Deletes the one record of this type and undoes that, which gives it a new id, without touching the screen. */
function deleteAndUndo(phone: Phone, type: string) {
  return phone.withVault(async (vault, type) => {
    const all = Object.values(vault.store.getState().contents).flatMap(({ entries }) => [...entries.values()])
    const item = all.find((each) => each.type === type)!
    const { undo } = await vault.save(item.sectionId, [{ op: 'delete', item }])
    await vault.save(item.sectionId, undo)
  }, type)
}

const visits = (page: Page) => row(page, 'Physical therapy')

test('a form whose appointment was deleted and restored saves into it', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Calendar')
  await addAppointment(page, { Title: 'Cardiology', Date: '2027-01-14' })
  await button(page, 'Edit').click()
  await fillFields(page, { Place: 'Harbor Heart' })
  await deleteAndUndo(phone, 'appointment')
  await expect(mentioning(page, /This was deleted|Overlaps/)).toBeHidden()
  await saveAppointment(page)
  await goBack(page)
  await expect(button(page, /Cardiology/)).toHaveText([/Harbor Heart/])
})

test('so does a change to one visit of a series, and so do its notes', async ({ phone }) => {
  const { page } = phone
  await bookTherapy(phone)
  await openNextVisit(page)
  await row(page, 'Move to another time').click()
  await fillFields(page, { Starts: '14:30' })
  await deleteAndUndo(phone, 'appointment')
  await saveAppointment(page)

  await row(page, 'Write visit notes').click()
  await field(page, 'What was said, and what happens next').fill('Bring the walker')
  await deleteAndUndo(phone, 'appointment')
  await saveAppointment(page)
  await expect(shown(page, 'Bring the walker')).toBeVisible()
  await goBack(page)
  await expect(visits(page)).toHaveCount(3)
  await expect(visits(page).filter({ hasText: '2:30' })).toHaveCount(1)
})

test('the page of an item that was deleted and restored goes on showing it', async ({ phone }) => {
  const { page } = phone
  await startInSection(page, 'Directory')
  await addItem(page, { Name: 'Dana' })
  await deleteAndUndo(phone, 'contact')
  await editItem(page, { Notes: 'Mornings only' })
  await expect(shown(page, 'Mornings only')).toBeVisible()
  await goBack(page)
  await expect(row(page, 'Dana')).toHaveCount(1)
})
