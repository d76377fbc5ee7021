import type { Clock } from '@tendfold/core/device'
import { pageSetup } from './pageSetup'
import { phoneState } from './phoneStorage'

export const clockState = phoneState('clock', {
  offset: pageSetup.startAt === undefined ? 0 : pageSetup.startAt - Date.now(),
})

export const clock: Clock = {
  now: () => Date.now() + clockState.getState().offset,
  timeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
}

/** Calls the listener every second and whenever the clock is moved. Returns how to stop. */
export function onClockChange(listener: () => void): () => void {
  const timer = setInterval(listener, 1000)
  const unsubscribe = clockState.subscribe(listener)
  return () => {
    clearInterval(timer)
    unsubscribe()
  }
}
