import { MINUTE_MS } from '@tendfold/core/time'
import { useSyncExternalStore } from 'react'
import { useServices } from './useServices'

const listeners = new Set<() => void>()
let ticker: ReturnType<typeof setInterval> | undefined

/** Looks every second, so that a clock that was set, or an app that woke, shows at once. */
function subscribe(listener: () => void): () => void {
  listeners.add(listener)
  ticker ??= setInterval(() => listeners.forEach((notify) => notify()), 1000)
  return () => {
    listeners.delete(listener)
    if (listeners.size > 0) return
    clearInterval(ticker)
    ticker = undefined
  }
}

/** The current minute, in milliseconds since 1970. */
export function useNow(): number {
  const { clock } = useServices()
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS)
}
