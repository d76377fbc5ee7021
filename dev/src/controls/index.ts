import type { Services } from '@tendfold/mobile/src/device/services'
import { currentVault } from '@tendfold/mobile/src/stores/sessionStore'
import { appControls } from './app'
import { calendarControls } from './calendar'
import { clockControls } from './clock'
import { deviceCheckControls } from './deviceCheck'
import { outsideControls } from './outside'
import { permissionControls } from './permissions'
import { planControls } from './plan'
import { reminderControls } from './reminders'
import { sampleControls } from './sample'
import { sharingControls } from './sharing'
import { storageControls } from './storage'

const controls = {
  ...appControls,
  ...clockControls,
  ...permissionControls,
  ...planControls,
  ...deviceCheckControls,
  ...reminderControls,
  ...calendarControls,
  ...outsideControls,
  ...sharingControls,
  ...storageControls,
  ...sampleControls,
}

/** Arguments and results are plain data, so that a test can call each control from outside the page. */
export type PhoneControls = typeof controls

declare global {
  interface Window {
    simulatedPhone: PhoneControls & { services: Services; currentVault: typeof currentVault }
  }
}

export function exposeControls(services: Services): void {
  window.simulatedPhone = { ...controls, services, currentVault }
}
