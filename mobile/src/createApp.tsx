import type { ComponentType, ReactElement } from 'react'
import { App } from './App'
import type { Services } from './device/services'
import { LockContext } from './hooks/useLock'
import { checkClock } from './hooks/useNow'
import { PhoneZoneProvider } from './hooks/usePhoneSettings'
import { ServicesContext } from './hooks/useServices'
import { startLock } from './lock/startLock'
import { catchUp, openSession } from './stores/sessionStore'

/** Starts Tendfold on the given device services, and gives its root component. Call it once. */
export function createApp(device: Services): ComponentType {
  const { lock, services } = startLock(device)
  void openSession(services)
  services.lifecycle.runInBackground(() => catchUp(services))
  services.lifecycle.onChange(checkClock)
  return function Tendfold(): ReactElement {
    return (
      <ServicesContext value={services}>
        <LockContext value={lock}>
          <PhoneZoneProvider>
            <App />
          </PhoneZoneProvider>
        </LockContext>
      </ServicesContext>
    )
  }
}
