import { MINUTE_MS } from '@tendfold/core/time'
import type { Services } from '../../device/services'

type ClipboardServices = Pick<Services, 'clipboard' | 'clock' | 'keyStore' | 'lifecycle'>

/** The time of the copy is stored under this key, since the system may close the app before the minute is up. */
const COPIED_AT = 'tendfold.copied-at'

/** There is one clipboard, so a new copy takes over from the last. */
let stopWaiting: (() => void) | undefined

function clearAMinuteAfter(copiedAt: number, { clipboard, clock, keyStore, lifecycle }: ClipboardServices): void {
  const timeLeft = (): number => Math.max(0, MINUTE_MS - Math.abs(clock.now() - copiedAt))
  let expired = false

  async function clear(): Promise<void> {
    expired = true
    const inFront = lifecycle.current() === 'active'
    await clipboard.clear()
    if (!inFront) return
    stop()
    await keyStore.remove(COPIED_AT)
  }
  function stop(): void {
    clearTimeout(timer)
    stopListening()
  }
  // A phone may not let a background app clear the clipboard. In that case, or after a failure, it is cleared again
  // when the app returns.
  const tryToClear = (): void => void clear().catch(() => undefined)
  const timer = setTimeout(tryToClear, timeLeft())
  const stopListening = lifecycle.onChange((activity) => {
    if (activity === 'active' && (expired || timeLeft() === 0)) tryToClear()
  })
  stopWaiting?.()
  stopWaiting = stop
}

/** Copies text, and clears the clipboard a minute later or, if the app is asleep by then, when it returns. */
export async function copyForAMinute(services: ClipboardServices, text: string): Promise<void> {
  const now = services.clock.now()
  await services.keyStore.set(COPIED_AT, String(now))
  clearAMinuteAfter(now, services)
  await services.clipboard.write(text)
}

/** Call at launch. If the app was closed before it could clear a copied secret, this finishes the job. */
export async function resumeClipboardExpiry(services: ClipboardServices): Promise<void> {
  // If the key store cannot be read, opening the vault says so.
  const copiedAt = await services.keyStore.get(COPIED_AT).catch(() => null)
  if (copiedAt !== null) clearAMinuteAfter(Number(copiedAt), services)
}
