import { readFileSync } from 'node:fs'
import { runInThisContext } from 'node:vm'
import { Sealer } from '@tendfold/core/crypto'
import { TextDecoder as ExpoDecoder } from 'expo/src/winter/TextDecoder'
import { toUint8Array } from 'js-base64'
import { describe, expect, it, vi } from 'vitest'
import { webCipher } from '../../dev/src/standIns/webCipher'
import { HERMES_TAG, LACKING_GLOBALS, LACKING_MEMBERS } from './lacking'

it('takes its list from the Hermes that React Native ships', () => {
  expect(readFileSync('node_modules/react-native/sdks/.hermesv1version', 'utf8').trim()).toBe(HERMES_TAG)
})

describe.each(['/packages/core/src/vault/probe.ts', '/node_modules/@libpdf/core/probe.js'])('%s', (filename) => {
  const evaluate = (code) => runInThisContext(code, { filename })

  it('finds, of the globals that Hermes lacks, only our polyfills', () => {
    const present = LACKING_GLOBALS.filter((name) => evaluate(`typeof ${name}`) !== 'undefined')
    expect(present).toEqual(['FinalizationRegistry', 'crypto'])
    expect(evaluate('FinalizationRegistry.name')).toBe('IdleFinalizationRegistry')
    expect(evaluate('globalThis.crypto.subtle')).toBeUndefined()
  })

  it('decodes nothing but UTF-8', () => {
    expect(() => evaluate('new TextDecoder("utf-16le")')).toThrow(RangeError)
  })
})

it('leaves, of the members that Hermes lacks, only our polyfills', () => {
  const present = LACKING_MEMBERS.flatMap(([owner, , names]) => names.filter((name) => name in owner))
  expect(present).toEqual(['toSorted', 'PluralRules'])
})

it('takes effect before the core and its libraries load', async () => {
  const fromBuffer = vi.spyOn(Buffer, 'from')
  toUint8Array('AQID')
  expect(fromBuffer).not.toHaveBeenCalled()

  const decode = vi.spyOn(ExpoDecoder.prototype, 'decode')
  const sealer = new Sealer(webCipher, btoa('k'.repeat(32)))
  expect(await sealer.openJson('here', await sealer.sealJson('here', 'Zoë'))).toBe('Zoë')
  expect(decode).toHaveBeenCalled()
})
