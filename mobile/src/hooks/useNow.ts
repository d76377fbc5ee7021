import { MINUTE_MS } from '@tendfold/core/time'
import { useSyncExternalStore } from 'react'
import { useServices } from './useServices'

const listeners = new Set<() => void>()
let ticker: ReturnType<typeof setInterval> | undefined

/** Brings every screen up to the present. It runs each second, and whenever the user returns to the app. */
export function checkClock(): void {
  listeners.forEach((notify) => notify())
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  ticker ??= setInterval(checkClock, 1000)
  return () => {
    listeners.delete(listener)
    if (listeners.size > 0) return
    clearInterval(ticker)
    ticker = undefined
  }
}

/** A value that follows the clock. The screen is drawn again only when the value changes. */
export function useFromClock<Value extends string | number>(derive: (now: number) => Value): Value {
  const { clock } = useServices()
  return useSyncExternalStore(subscribe, () => derive(clock.now()))
}

/** The current minute, in milliseconds since 1970. */
export function useNow(): number {
  return useFromClock((now) => Math.floor(now / MINUTE_MS) * MINUTE_MS)
}
