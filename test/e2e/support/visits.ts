import type { Page } from '@playwright/test'
import { expect, type Phone } from '.'
import { openCalendar } from './appointments'
import { button, field, heading, row } from './screen'

/** Gives Ruth physical therapy in New York on four Tuesdays from January 5, each needing a ride. */
export function bookTherapy(phone: Phone, displayName = 'Ruth') {
  return phone.withVault(async (vault, displayName) => {
    const timeZone = 'America/New_York'
    await vault.createProfile({ displayName, timeZone })
    const { directory, calendar } = vault.store.getState().relatives[0]!.sections
    const contactId = vault.newId()
    const contact = { name: 'Dana Okafor', category: 'therapist', phone: '(555) 010-0142 ext. 3' } as const
    await vault.save(directory!.id, [{ op: 'put', id: contactId, type: 'contact', data: contact }])
    const part = {
      timing: { day: '2027-01-05', time: '10:00', endTime: '10:45', extraDays: 0, timeZone },
      repeat: { rule: 'FREQ=WEEKLY;BYDAY=TU', ending: { type: 'until', day: '2027-01-26' } as const },
      details: {
        title: 'Physical therapy',
        location: 'Lakeside Rehab, 41 Shore Road',
        contactId,
        notes: '',
        reminderMinutes: [60],
        needsRide: true,
      },
    }
    await vault.save(calendar!.id, [
      { op: 'put', id: vault.newId(), type: 'appointment', data: { salt: 'salt', parts: [part] } },
    ])
  }, displayName)
}

/** From the home screen to the visit on January 12. */
export async function openNextVisit(page: Page) {
  await button(page, /^Ruth/).first().click()
  await openCalendar(page)
  await row(page, 'Physical therapy').first().click()
  await expect(heading(page, 'Physical therapy')).toBeVisible()
}

export async function addQuestions(page: Page, ...questions: string[]) {
  await field(page, 'Add a question').click()
  for (const question of questions) {
    await page.keyboard.insertText(question)
    await page.keyboard.press('Enter')
  }
}

export async function writeVisitNotes(page: Page, notes: string) {
  await row(page, 'Write visit notes').click()
  await field(page, 'What was said, and what happens next').fill(notes)
  await button(page, 'Save').click()
  await expect(row(page, 'Edit visit notes')).toBeVisible()
}

export async function nameDriver(page: Page, name: string) {
  await button(page, 'Someone else').click()
  await field(page, 'Their name').fill(name)
  await button(page, 'Save').click()
}
