import type { Clock } from '@tendfold/core/device'
import { getCalendars } from 'expo-localization'

export const clock: Clock = {
  now: () => Date.now(),
  // Asked of the system each time: the JavaScript engine may keep the zone that it started in.
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
}
