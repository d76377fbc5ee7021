import { createApi } from '@tendfold/api'
import type { Services } from '@tendfold/mobile/src/device/services'
import { addressBook } from './addressBook'
import { createBrowserBilling } from './billing'
import { blobFiles } from './blobFiles'
import { loadEvents } from './calendarStorage'
import { clipboard } from './clipboard'
import { clock, onClockChange } from './clock'
import { DateInput } from './DateInput'
import { deviceCalendar } from './deviceCalendar'
import { deviceCheck } from './deviceCheck'
import { images } from './images'
import { openJournaledDatabase } from './journaledDatabase'
import { keyStore } from './keyStore'
import { lifecycle } from './lifecycle'
import { links } from './links'
import { phoneNetwork } from './network'
import { notifier, ringDueReminders } from './notifier'
import { outside } from './outside'
import { loadPdfCipher } from './pdfCipher'
import { pickers, temporaryFiles } from './pickers'
import { printer } from './printer'
import { region } from './region'
import { screenPrivacy } from './screenPrivacy'
import { withServerClock } from './serverClock'
import { webCipher } from './webCipher'

export async function createBrowserServices(serverUrl: string): Promise<Services> {
  const [database] = await Promise.all([openJournaledDatabase(), loadEvents()])
  // A phone rings reminders while the app is closed, so ring the overdue ones before the app starts.
  ringDueReminders()
  onClockChange(ringDueReminders)

  return {
    cipher: webCipher,
    keyStore,
    database,
    files: blobFiles,
    clock,
    connect: withServerClock(
      (loginToken, transport) => createApi({ baseUrl: serverUrl, loginToken, transport, adapter: phoneNetwork }),
      clock.now
    ),
    notifier,
    deviceCalendar,
    addressBook,
    pickers,
    images,
    outside,
    printer,
    loadPdfCipher,
    links,
    clipboard,
    deviceCheck,
    screenPrivacy,
    lifecycle,
    billing: createBrowserBilling(),
    region,
    clearTemporary: async () => temporaryFiles.clear(),
    DateInput,
  }
}
