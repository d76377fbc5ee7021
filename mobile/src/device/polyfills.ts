// What Hermes lacks and Expo's runtime does not add. Import this before anything else.
import 'core-js/stable/array/to-sorted'
import 'intl-pluralrules'
import { getRandomValues } from 'expo-crypto'
import { supplyTimeZones } from './timeZones'

/** A `FinalizationRegistry` that does nothing, as the standard allows. The PDF library only trims a cache with it. */
class IdleFinalizationRegistry {
  register(): void {}

  unregister(): boolean {
    return false
  }
}

const globals: { crypto?: unknown; FinalizationRegistry?: unknown } = globalThis
globals.crypto ??= { getRandomValues }
globals.FinalizationRegistry ??= IdleFinalizationRegistry

supplyTimeZones()
