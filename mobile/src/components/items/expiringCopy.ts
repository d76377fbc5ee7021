import { MINUTE_MS } from '@tendfold/core/time'
import type { Services } from '../../device/services'

/** There is one clipboard, so a new copy takes over from the last. */
let stopWaiting: (() => void) | undefined

/** Copies text, and clears the clipboard a minute later or, if the app is asleep by then, when it returns. */
export async function copyForAMinute(
  { clipboard, clock, lifecycle }: Pick<Services, 'clipboard' | 'clock' | 'lifecycle'>,
  text: string
): Promise<void> {
  await clipboard.write(text)
  stopWaiting?.()
  const copiedAt = clock.now()
  let expired = false

  function clear(): void {
    expired = true
    // A phone may ignore an app that is not in front, so then, and after a failure, it is cleared again on return.
    const inFront = lifecycle.current() === 'active'
    clipboard.clear().then(
      () => inFront && stop(),
      () => undefined
    )
  }
  function stop(): void {
    clearTimeout(timer)
    stopListening()
  }
  const timer = setTimeout(clear, MINUTE_MS)
  const stopListening = lifecycle.onChange((activity) => {
    if (activity === 'active' && (expired || Math.abs(clock.now() - copiedAt) >= MINUTE_MS)) clear()
  })
  stopWaiting = stop
}
