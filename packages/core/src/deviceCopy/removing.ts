import type { Clock, DeviceCalendar, KeyStore } from '../device'
import { runAllDespiteErrors } from '../pacing'
import { DAY_MS } from '../time'
import { FORGOTTEN_ACCOUNT } from '../vault'
import { makerOf, readMarker } from './marker'

const SEARCHED_EACH_WAY_MS = 2 * 365 * DAY_MS

export async function removeCopies(
  deviceCalendar: DeviceCalendar,
  maker: string,
  calendarId: string,
  { from, to }: { from: number; to: number }
): Promise<void> {
  const events = await deviceCalendar.events(calendarId, from, to)
  const own = events.filter(({ notes }) => readMarker(notes)?.maker === maker)
  await runAllDespiteErrors(own.map((event) => () => deviceCalendar.remove(event.id)))
}

/**
 * Removes the copies of an account that left this phone without tidying up, as after starting over or a crash while
 * erasing. The note of where they lie went with the account, so every calendar is searched.
 */
export async function removeForgottenCopies(
  { keyStore, deviceCalendar, clock }: { keyStore: KeyStore; deviceCalendar: DeviceCalendar; clock: Clock },
  currentAccountId: string
): Promise<void> {
  const forgotten = await keyStore.get(FORGOTTEN_ACCOUNT)
  if (forgotten === null || forgotten === currentAccountId) return
  const permission = await deviceCalendar.permission()
  // A later launch may be allowed in again.
  if (permission === 'denied') return
  const calendars = permission === 'granted' ? await deviceCalendar.calendars() : []
  const period = { from: clock.now() - SEARCHED_EACH_WAY_MS, to: clock.now() + SEARCHED_EACH_WAY_MS }
  for (const { id } of calendars) await removeCopies(deviceCalendar, makerOf(forgotten), id, period)
  await keyStore.remove(FORGOTTEN_ACCOUNT)
}
