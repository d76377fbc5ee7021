import { execFile } from 'node:child_process'
import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, it } from 'vitest'
import { HARMLESS_MENTIONS } from '../hermes/harmless'
import { mentionsOfLacking } from '../hermes/mentions'

const MOBILE = join(import.meta.dirname, '../../mobile')
const SERVER_URL = 'https://release-check.example'
/** A first export shares two cores with the other tests, and speed is not what is checked. */
const EXPORT_TIMEOUT_MS = 40 * 60_000

const scratch = mkdtempSync(join(tmpdir(), 'tendfold-release-'))
afterAll(() => rmSync(scratch, { recursive: true, force: true }))

async function run(command, args, serverUrl = SERVER_URL) {
  const settings = { EXPO_PUBLIC_SERVER_URL: serverUrl, EXPO_NO_DOTENV: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const env = { ...process.env, ...settings, NODE_ENV: 'production' }
  const { stdout } = await promisify(execFile)(command, args, { cwd: MOBILE, env, maxBuffer: Infinity })
  return stdout
}

describe('the release bundles', () => {
  const dist = join(scratch, 'dist')
  beforeAll(() => run('npm', ['run', 'build', '--', '--output-dir', dist]), EXPORT_TIMEOUT_MS)

  function read(platform, pattern) {
    const folder = join(dist, '_expo/static/js', platform)
    const names = readdirSync(folder).filter((name) => pattern.test(name))
    expect(names).toHaveLength(1)
    return readFileSync(join(folder, names[0]))
  }

  describe.each(['ios', 'android'])('for %s', (platform) => {
    const sources = () => JSON.parse(read(platform, /\.map$/)).sources

    it('take our own code only from the app and its packages', () => {
      const ours = sources().filter((path) => /\.\w+$/.test(path) && !path.includes('node_modules/'))
      expect(ours).toEqual(expect.arrayContaining(['/mobile/index.ts', '/mobile/src/device/notifier.ts']))
      const shipped = /^\/(mobile\/(index\.ts|src\/|assets\/)|packages\/(api|core)\/src\/)/
      expect(ours.filter((path) => !shipped.test(path) || path.includes('__tests__'))).toEqual([])
    })

    it('hold no browser or server library', () => {
      const unshipped = /node_modules\/(sql\.js|react-native-web|react-dom|idb-keyval|fastify|pg|@tendfold)\//
      expect(sources().filter((path) => unshipped.test(path))).toEqual([])
    })

    it('need nothing that Hermes lacks', () => {
      expect(mentionsOfLacking(sources())).toEqual(HARMLESS_MENTIONS)
    })

    it('have the viewer’s gestures compiled as worklets', () => {
      expect(read(platform, /\.(hbc|js)$/).includes('reactNativeZoomToolkit_ResumableZoom')).toBe(true)
    })

    it('hold the address that they were built for', () => {
      expect(read(platform, /\.(hbc|js)$/).includes(SERVER_URL)).toBe(true)
    })
  })
})

describe('the native projects', () => {
  let ios, manifest
  beforeAll(async () => {
    const { modResults } = JSON.parse(await run('npx', ['expo', 'config', '--type', 'introspect', '--json']))._internal
    ios = modResults.ios
    manifest = modResults.android.manifest.manifest
  })

  /** Gradle merges each Expo module's own manifest into the app's. */
  async function modulePermissions() {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']
    return JSON.parse(await run('npx', args))
      .modules.flatMap(({ projects }) =>
        projects.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
      )
      .filter(existsSync)
      .flatMap((path) => [...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
      .map(([, name]) => name)
  }

  it('have no iOS entitlement, push included, and no plain http', () => {
    expect(ios.entitlements).toEqual({})
    expect(ios.infoPlist.UIBackgroundModes.toSorted()).toEqual(['fetch', 'processing'])
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false)
  })

  it('explain each iOS permission in our own words', () => {
    const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))
    expect(texts.map(([key]) => key.replace(/^NS|UsageDescription$/g, '')).sort()).toEqual([
      'Calendars',
      'CalendarsFullAccess',
      'Camera',
      'Contacts',
      'FaceID',
      'PhotoLibrary',
    ])
    expect(texts.filter(([, text]) => text.includes('PRODUCT_NAME'))).toEqual([])
  })

  it('ask Android for these permissions only', async () => {
    const entries = manifest['uses-permission'].map(({ $ }) => $)
    const names = new Set([...entries.map((entry) => entry['android:name']), ...(await modulePermissions())])
    for (const entry of entries) if (entry['tools:node'] === 'remove') names.delete(entry['android:name'])
    expect([...names].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'READ_CONTACTS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_CALENDAR',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  it('stay out of Android backups', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false')
  })

  it.each([
    ['', 'is not set'],
    ['http://release-check.example', 'must start with https://'],
  ])('cannot be configured with the address %j', async (serverUrl, reason) => {
    await expect(run('npx', ['expo', 'config', '--type', 'prebuild'], serverUrl)).rejects.toThrow(reason)
  })
})
