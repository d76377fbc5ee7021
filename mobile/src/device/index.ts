import { createApi } from '@tendfold/api'
import { Image } from 'expo-image'
import { addressBook } from './addressBook'
import { createBlobFiles } from './blobFiles'
import { cipher } from './cipher'
import { clipboard } from './clipboard'
import { clock } from './clock'
import { createDatabase } from './database'
import { DateInput } from './DateInput'
import { deviceCalendar } from './deviceCalendar'
import { deviceCheck } from './deviceCheck'
import { images } from './images'
import { keyStore } from './keyStore'
import { createLifecycle } from './lifecycle'
import { createLinks } from './links'
import { createNotifier } from './notifier'
import { sweepInbox } from './openedFile'
import { outside } from './outside'
import { loadPdfCipher } from './pdfCipher'
import { pickers } from './pickers'
import { printer } from './printer'
import { region } from './region'
import { createScreenPrivacy } from './screenPrivacy'
import type { Services } from './services'
import { deleteTemporaryFiles, sweepTemporaryFiles } from './temporaryFiles'

/** The real phone. Call it once, as the bundle loads and after `polyfills`. */
export function createDeviceServices(serverUrl: string): Services {
  sweepTemporaryFiles()
  // If it fails, the next launch tries again.
  sweepInbox().catch(() => undefined)
  return {
    cipher,
    keyStore,
    database: createDatabase(),
    files: createBlobFiles(),
    clock,
    connect: (loginToken, transport) => createApi({ baseUrl: serverUrl, loginToken, transport }),
    notifier: createNotifier(),
    deviceCalendar,
    addressBook,
    pickers,
    images,
    outside,
    printer,
    loadPdfCipher,
    links: createLinks(),
    clipboard,
    deviceCheck,
    screenPrivacy: createScreenPrivacy(),
    lifecycle: createLifecycle(),
    region,
    async clearTemporary() {
      deleteTemporaryFiles()
      await Image.clearMemoryCache()
    },
    DateInput,
  }
}
