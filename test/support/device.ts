import { ApiError, type Api, type Connect } from '@tendfold/api'
import { openVault, type Vault, type VaultServices } from '@tendfold/core/vault'
import initSqlJs from 'sql.js'
import { withServerClock } from '../../dev/src/standIns/serverClock'
import { createSqlJsDatabase } from '../../dev/src/standIns/sqlJsDatabase'
import { webCipher } from '../../dev/src/standIns/webCipher'
import { createMemoryFiles } from '../fakes/memoryFiles'

export interface DeviceOptions {
  /** Stands still until a test sets `device.now`. */
  now?: number
  timeZone?: string
  /** Without it, no server ever answers. */
  connect?: Connect
  /** What the server's clock shows. Without it, the server agrees with `device.now`. */
  serverClock?: () => number
  /** Makes this a second device of the same account. */
  sameAccountAs?: Device
}

export interface Device {
  now: number
  timeZone: string
  secureStore: Map<string, string>
  services: VaultServices
  vault: Vault
  /** Forgets everything in memory and opens the vault again from storage. */
  relaunch(): Promise<Vault>
}

const noServer: Connect = () => new Proxy({} as Api, { get: () => () => Promise.reject(new ApiError('unreachable')) })

/** A real vault on storage that lives in memory. */
export async function openDevice(options: DeviceOptions = {}): Promise<Device> {
  const sqlite = new (await initSqlJs()).Database()
  const secureStore = new Map(options.sameAccountAs?.secureStore)
  const device = {
    now: options.now ?? Date.parse('2024-05-10T14:00:00Z'),
    timeZone: options.timeZone ?? 'America/New_York',
    secureStore,
  } as Device
  device.services = {
    cipher: webCipher,
    database: createSqlJsDatabase(sqlite),
    files: createMemoryFiles(),
    clock: { now: () => device.now, timeZone: () => device.timeZone },
    connect: options.connect ? withServerClock(options.connect, options.serverClock ?? (() => device.now)) : noServer,
    keyStore: {
      get: async (name) => secureStore.get(name) ?? null,
      set: async (name, value) => void secureStore.set(name, value),
      remove: async (name) => void secureStore.delete(name),
    },
  }
  device.relaunch = async () => {
    await device.vault?.pause()
    const opening = await openVault(device.services)
    if (opening.status !== 'ready') throw new Error(`The vault did not open: ${opening.status}`)
    return (device.vault = opening.vault)
  }
  await device.relaunch()
  return device
}
