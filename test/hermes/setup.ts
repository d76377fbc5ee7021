// Gives the app's code the globals that it has on a phone. The test runner, the server and SQLite share this process
// and need Node's, so a global answers according to the file that reads it.
import { randomFillSync } from 'node:crypto'
import { readFileSync } from 'node:fs'
import structuredClone from '@ungap/structured-clone'
import { TextDecoder } from 'expo/src/winter/TextDecoder'
import { vi } from 'vitest'
import { URL, URLSearchParams } from 'whatwg-url-minimum'
import { LACKING_GLOBALS, removeLackingMembers } from './lacking'
import { libraryOf } from './libraryOf'

vi.mock('expo-crypto', () => ({ getRandomValues: (array) => randomFillSync(array) }))

/** As Expo's runtime installs them. */
const FROM_EXPO = { TextDecoder, URL, URLSearchParams, structuredClone }

const { packages } = JSON.parse(readFileSync(`${import.meta.dirname}/../../package-lock.json`, 'utf8'))
const libraries = new Set(Object.keys(packages['packages/core'].dependencies))
for (const name of libraries) {
  for (const needed of Object.keys(packages[`node_modules/${name}`]?.dependencies ?? {})) libraries.add(needed)
}

function runsOnPhone(file: string) {
  const library = libraryOf(file)
  return library ? libraries.has(library) : /\/(packages\/\w+|mobile)\/src\/(?!.*__tests__)/.test(file)
}

function fileThatCalled(callee: () => unknown) {
  const { prepareStackTrace, stackTraceLimit } = Error
  Object.assign(Error, { prepareStackTrace: (_error, [frame]) => frame?.getFileName() ?? '', stackTraceLimit: 1 })
  const trace = { stack: '' }
  Error.captureStackTrace(trace, callee)
  const file = trace.stack
  Object.assign(Error, { prepareStackTrace, stackTraceLimit })
  return file.replaceAll('\\', '/')
}

for (const name of [...LACKING_GLOBALS, ...Object.keys(FROM_EXPO)]) {
  const inNode = globalThis[name]
  let onPhone = FROM_EXPO[name]
  const get = () => (runsOnPhone(fileThatCalled(get)) ? onPhone : inNode)
  Object.defineProperty(globalThis, name, { configurable: true, get, set: (value) => (onPhone = value) })
}
removeLackingMembers()
await import('../../mobile/src/device/polyfills')
