import type { Page } from '@playwright/test'
import { expect, type Phone } from '.'
import { button, fillFields } from './screen'

export const COPY_SWITCH = 'Copy to your phone’s calendar'

export const newYork = (dayAndTime: string) => Date.parse(`${dayAndTime}:00-05:00`)

/** From the hub. */
export const openCalendar = (page: Page) => button(page, /^Calendar,/).click()

export async function saveAppointment(page: Page, fields: Record<string, string> = {}) {
  await fillFields(page, fields)
  await button(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Appointment', exact: true })).toBeVisible()
}

/** From the Calendar, and ends on the new appointment. */
export async function addAppointment(page: Page, fields: Record<string, string>) {
  await button(page, 'Add an appointment').click()
  await saveAppointment(page, fields)
}

/** The events in the phone's calendars that the app made. */
export async function copiesOn(phone: Phone) {
  return (await phone.calendarEvents()).filter(({ notes }) => notes.includes('tendfold:'))
}
