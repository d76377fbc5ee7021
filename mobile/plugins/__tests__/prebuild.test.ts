// Runs prebuild on a copy of the app, since `expo config` leaves out whatever edits Swift or Kotlin.
import { execFile } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, expect, it } from 'vitest'
import { replaceInTemplate } from '../replaceInTemplate'

const MOBILE = join(import.meta.dirname, '../..')
const MODULES = join(MOBILE, '../node_modules')
const PREBUILD_TIMEOUT_MS = 300_000

const project = mkdtempSync(join(tmpdir(), 'tendfold-prebuild-'))
const generated = (path) => readFileSync(join(project, path), 'utf8').replace(/\s+/g, ' ')

beforeAll(async () => {
  for (const path of ['app.config.ts', 'package.json', 'assets', 'plugins', 'src/device/serverUrl.ts']) {
    cpSync(join(MOBILE, path), join(project, path), { recursive: true })
  }
  symlinkSync(MODULES, join(project, 'node_modules'))
  const settings = { EXPO_PUBLIC_SERVER_URL: 'https://prebuild.example', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const args = ['expo', 'prebuild', '--no-install', '--template', join(MODULES, 'expo/template.tgz')]
  await promisify(execFile)('npx', args, { cwd: project, env: { ...process.env, ...settings, NODE_ENV: 'production' } })
}, PREBUILD_TIMEOUT_MS)

afterAll(() => rmSync(project, { recursive: true, force: true }))

it('gives iOS one scene, and leaves the window to its delegate', () => {
  const plist = generated('ios/Tendfold/Info.plist')
  expect(plist).toContain('<key>UIApplicationSupportsMultipleScenes</key> <false/>')
  const [, delegateName] = plist.match(/<key>UISceneDelegateClassName<\/key> <string>(\w+)</)
  expect(generated('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(`@objc(${delegateName})`)

  const appDelegate = generated('ios/Tendfold/AppDelegate.swift')
  expect(appDelegate).toContain('class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider {')
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/)
})

it('starts JavaScript when iOS launches the app with no scene', () => {
  expect(generated('ios/Tendfold/AppDelegate.swift')).toMatch(/connectedScenes\.isEmpty \{ \S+\.initializeReactHost\(/)
})

it('keeps the link that Android hands to an app that is still starting', () => {
  expect(generated('android/app/src/main/java/com/tendfold/app/MainActivity.kt')).toMatch(
    /override fun onNewIntent\(.+\) \{ setIntent\(intent\) super\.onNewIntent\(intent\) \}/
  )
})

it('drops the old link when Android revives the app', () => {
  expect(generated('android/app/src/main/java/com/tendfold/app/MainActivity.kt')).toMatch(
    /if \(savedInstanceState != null \|\| isFromRecents\) intent\.data = null .*super\.onCreate\(null\)/
  )
})

it('offers to open PDFs and calendar files, and only ever as a copy or a loan', () => {
  const plist = generated('ios/Tendfold/Info.plist')
  expect(plist).toContain('<string>com.adobe.pdf</string> <string>com.apple.ical.ics</string>')
  expect(plist).toContain('<key>LSSupportsOpeningDocumentsInPlace</key> <false/>')
  const manifest = generated('android/app/src/main/AndroidManifest.xml')
  expect(manifest).toContain('<data android:scheme="content" android:mimeType="application/pdf"/>')
  expect(manifest).not.toContain('android:scheme="file"')
})

it('may read contacts, and never write them', () => {
  expect(generated('ios/Tendfold/Info.plist')).toContain('<key>NSContactsUsageDescription</key> <string>Add someone')
  const manifest = generated('android/app/src/main/AndroidManifest.xml')
  expect(manifest).toContain('android.permission.READ_CONTACTS"/>')
  expect(manifest).toContain('android.permission.WRITE_CONTACTS" tools:node="remove"')
})

it('does not mirror its English screens on a right-to-left phone', () => {
  expect(generated('android/app/src/main/res/values/strings.xml')).toMatch(/"ExpoLocalization_supportsRTL"[^>]*>false</)
})

it('edits a template once, and stops a build whose template has changed', () => {
  const edit = (source) => replaceInTemplate(source, /class Main \{/, 'class Main { fun added()')
  expect(edit(edit('class Main { }'))).toBe('class Main { fun added() }')
  expect(() => edit('class Other { }')).toThrow('class Main')
})
