// The native side of each Expo module that the app reaches, after its Swift and Kotlin source. The modules' own
// JavaScript and the app's adapters run on top of it unchanged.
import { defineBackgroundTask } from './backgroundTask'
import { createBridge, type Platform } from './bridge'
import { defineCalendar } from './calendar'
import { defineClipboard } from './clipboard'
import { defineContacts } from './contacts'
import { defineCrypto } from './crypto'
import { createDisk } from './disk'
import { defineDocumentPicker } from './documentPicker'
import { defineFileSystem } from './fileSystem'
import { defineImageManipulator } from './imageManipulator'
import { defineImagePicker } from './imagePicker'
import { defineIntentLauncher } from './intentLauncher'
import { defineLocalAuthentication } from './localAuthentication'
import { defineLocalization } from './localization'
import { defineNotifications } from './notifications'
import { definePrint } from './print'
import { defineScreenCapture } from './screenCapture'
import { defineSecureStore } from './secureStore'
import { defineSharing } from './sharing'
import { defineSqlite } from './sqlite'

/** One phone. `modules` belongs in `globalThis.expo.modules`, and the rest is for tests to watch and steer it with. */
export function createNativeModules(platform: Platform) {
  const bridge = createBridge(platform)
  const disk = createDisk(bridge)
  const sqlite = defineSqlite(bridge)
  defineCrypto(bridge)
  defineFileSystem(bridge, disk)

  return {
    modules: bridge.modules,
    calls: bridge.calls,
    once: bridge.once,
    untilReleased: bridge.untilReleased,
    disk,
    keychain: defineSecureStore(bridge),
    notifications: defineNotifications(bridge),
    calendar: defineCalendar(bridge),
    contacts: defineContacts(bridge),
    photos: defineImagePicker(bridge, disk),
    images: defineImageManipulator(bridge, disk),
    documents: defineDocumentPicker(bridge, disk),
    deviceCheck: defineLocalAuthentication(bridge),
    clipboard: defineClipboard(bridge),
    printer: definePrint(bridge, disk),
    sharedFiles: defineSharing(bridge, disk),
    intents: defineIntentLauncher(bridge),
    screenCapture: defineScreenCapture(bridge),
    region: defineLocalization(bridge),
    backgroundTask: defineBackgroundTask(bridge),

    /** The app is closed. What it stored and scheduled stays for the next launch. */
    quit() {
      bridge.endProcess()
      sqlite.closeConnections()
    },
  }
}
