import { readFileSync } from 'node:fs'
import { expect, it, vi } from 'vitest'
import { clipboard } from '../clipboard'

const calls = vi.hoisted(() => [])
vi.mock('expo', () => ({
  requireNativeModule: (module) =>
    new Proxy(
      {},
      {
        get:
          (_, name) =>
          async (...values) =>
            void calls.push({ module, name, values }),
      }
    ),
}))

it.each([
  'ios/SecretClipboardModule.swift',
  'android/src/main/java/expo/modules/secretclipboard/SecretClipboardModule.kt',
])('hands the text and its lifetime to the function that %s declares', async (path) => {
  await clipboard.copySecret(' Tulip 42 ', 60_000)
  const { module, name, values } = calls.pop()
  const source = readFileSync(new URL(`../../../modules/secret-clipboard/${path}`, import.meta.url), 'utf8')
  expect(values).toEqual([' Tulip 42 ', 60_000])
  expect(source).toContain(`Name("${module}")`)
  expect(source).toMatch(new RegExp(`AsyncFunction\\("${name}"\\) { \\(?text: String, lifetimeMs: Double`))
})
