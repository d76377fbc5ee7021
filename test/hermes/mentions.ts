import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import ts from 'typescript'
import { LACKING_GLOBALS, LACKING_MEMBERS } from './lacking'
import { libraryOf } from './libraryOf'

const POLYFILLED = ['FinalizationRegistry', 'Intl.PluralRules', 'crypto']
/** Our `crypto` has only `getRandomValues`. */
const REST_OF_CRYPTO = ['.subtle', 'crypto.randomUUID']
const members = LACKING_MEMBERS.flatMap(([, written, names]) => names.map((name) => written + name))
const SEARCHES = [...LACKING_GLOBALS, ...members, ...REST_OF_CRYPTO]
  .filter((name) => !POLYFILLED.includes(name))
  .map((name) => ({ name, pattern: new RegExp(`${name.replace(/^\b/, '\\b').replace('.', '\\.')}\\b`) }))

const namesIn = (code: string) => SEARCHES.filter(({ pattern }) => pattern.test(code)).map(({ name }) => name)

/** What a bundle's sources name, outside comments, that a phone lacks: by library, or by file for our own code. */
export function mentionsOfLacking(sources: string[]) {
  const found = new Map<string, Set<string>>()
  for (const fileName of sources.filter((path) => /^\/.*\.[cm]?[jt]sx?$/.test(path))) {
    const source = readFileSync(join(import.meta.dirname, '../..', fileName), 'utf8')
    if (namesIn(source).length === 0) continue
    const compilerOptions = { removeComments: true, target: ts.ScriptTarget.ESNext, jsx: ts.JsxEmit.Preserve }
    const owner = libraryOf(fileName) ?? fileName
    for (const name of namesIn(ts.transpileModule(source, { fileName, compilerOptions }).outputText)) {
      found.set(owner, (found.get(owner) ?? new Set<string>()).add(name))
    }
  }
  return Object.fromEntries([...found].map(([owner, names]) => [owner, [...names].sort()]))
}
