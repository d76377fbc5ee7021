import { expect, jest } from '@jest/globals'
import type * as Routes from '../../mobile/src/navigation/routes'
import type { App } from './launch'
import { platform } from './platform'

export const DAY_MS = 24 * 60 * 60 * 1000

/** That of the running app, since each launch loads its own. */
export const navigation = () => jest.requireActual<typeof Routes>('../../mobile/src/navigation/routes').navigationRef

/** Discards any form on the way. */
export async function goHome(app: App) {
  const labelled = (name: RegExp) => app.screen.queryAllByLabelText(name)[0]
  const wayOut = () => labelled(/^Discard( scan)?$/) ?? labelled(/^(Close|Back|Cancel)$/)
  await app.until(() => {
    const button = wayOut()
    if (button) app.fireEvent.press(button)
    if (button || navigation().canGoBack()) throw new Error('Could not get back to the home screen')
  })
}

/** Answers the system's own date or time picker. */
export async function pickDate(app: App, label: string, date: Date) {
  await app.tap(label)
  if (platform === 'android') return app.until(() => app.system.dateDialog.choose(date))
  const wheel = await app.until(() => app.screen.UNSAFE_getByType('RNDateTimePicker'))
  app.fireEvent(wheel, 'change', { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } })
  await app.tap('Done')
}

/** From a new phone's first screen, and ends on the hub. */
export async function addRelative(app: App, name = 'Ruth') {
  await app.tap('Add the first relative')
  await app.type('Name', name)
  await app.tap('Save')
  await app.see('Medical Log')
}

/** From the hub, to a filled form that is not yet saved. */
export async function startMedication(app: App, name = 'Lisinopril') {
  for (const button of [/Medical Log/, /^Add an? /, 'Medication']) await app.tap(button)
  await app.type('Name', name)
  await app.type('Dose', '10 mg')
  await app.type('Schedule', 'daily')
}

/** From the hub, to a form that is not yet saved. */
export async function startAppointment(app: App, title = 'Cardiology', day = new Date(Date.now() + 3 * DAY_MS)) {
  for (const button of [/^Calendar/, 'Add an appointment']) await app.tap(button)
  await app.type('Title', title)
  await pickDate(app, 'Date', day)
}

/** Ends on the page of the item or appointment. */
export async function saveForm(app: App) {
  await app.tap('Save')
  await app.find('Edit')
}

export async function addAppointment(app: App, title?: string, day?: Date) {
  await startAppointment(app, title, day)
  await saveAppointment(app)
}

/** Once Android has allowed notifications, the app offers to open the setting for exact alarms. This declines. */
export async function saveAppointment(app: App) {
  const willAsk = platform === 'android' && app.native.notifications.permission.status === 'undetermined'
  await app.tap('Save')
  if (willAsk) {
    await app.until(() => expect(app.native.notifications.permission.status).not.toBe('undetermined'))
    if (app.native.notifications.permission.status === 'granted') await app.tap('Not now')
  }
  await app.find('Edit')
}

/** In a form. */
export async function attachPhoto(app: App) {
  app.native.photos.willPick()
  for (const button of ['Attach', 'Take a photo']) await app.tap(button)
  await app.see('Added when you save')
}

/** From the home screen, and ends in Settings. */
export async function turnOnLock(app: App) {
  await app.tap('Settings')
  await app.tap('App lock', 'switch')
  await app.tap('Lock when I leave')
  await app.tap('Immediately', 'radio')
  await app.see('Immediately')
}
