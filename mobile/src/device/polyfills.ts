// What Hermes lacks and Expo's runtime does not add. Import this before anything else.
import 'core-js/stable/array/to-sorted'
import 'intl-pluralrules'
import { getRandomValues } from 'expo-crypto'
import { supplyTimeZones } from './timeZones'

/** The standard lets a registry never call back. The PDF library uses one only to trim a cache of short names. */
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
