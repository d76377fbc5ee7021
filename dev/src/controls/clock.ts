import { clock, clockState } from '../standIns/clock'
import { lifecycleState } from '../standIns/lifecycle'
import { whileAway } from './app'

/** Takes milliseconds since 1970, or an ISO time, which is in the phone's zone unless it names another. */
function setClock(time: number | string): void {
  const instant = new Date(time).getTime()
  if (Number.isNaN(instant)) throw new RangeError(`Not a time: ${time}`)
  whileAway(() => clockState.setState({ offset: instant - Date.now() }))
}

/** Lets time pass, where `setClock` only changes what the phone believes. */
function advanceClock(milliseconds: number): void {
  lifecycleState.setState(({ skippedMs }) => ({ skippedMs: skippedMs + Math.max(0, milliseconds) }))
  setClock(clock.now() + milliseconds)
}

export const clockControls = {
  now: clock.now,
  setClock,
  advanceClock,
}
