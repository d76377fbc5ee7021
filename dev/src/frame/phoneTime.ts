import { MINUTE_MS } from '@tendfold/core/time'
import { useSyncExternalStore } from 'react'
import { clock, onClockChange } from '../standIns/clock'

const DAY = { weekday: 'short', month: 'short', day: 'numeric' } as const

export const formatDay = new Intl.DateTimeFormat(undefined, DAY).format
export const formatMoment = new Intl.DateTimeFormat(undefined, { ...DAY, hour: 'numeric', minute: '2-digit' }).format

export function usePhoneMinute(): number {
  return useSyncExternalStore(onClockChange, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS)
}
