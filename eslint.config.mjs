import { readdirSync } from 'node:fs'
import expo from 'eslint-config-expo/flat.js'
import { defineConfig, globalIgnores } from 'eslint/config'
import typescript from 'typescript-eslint'
import { appImportRules } from './mobile/importRules.mjs'

const workspace = (name) => [`@tendfold/${name}`, `@tendfold/${name}/**`, `../**/${name}/src/**`]
const unshipped = [...workspace('dev'), ...workspace('test'), '../**/dev/**', '../**/test/**']
const platforms = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*']
const notInApp = [...unshipped, ...workspace('backend'), 'node:*']
const deviceModules = ['expo-*', '!expo-image', '!expo-font', '!expo-status-bar', 'axios']
const coreInternals = ['@tendfold/core/cache', '@tendfold/core/replica', '@tendfold/core/sync']

const forbidImports = (files, group) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message: 'See docs/architecture.md.' }] }] },
})

const CORE = `${import.meta.dirname}/packages/core/src`
/** The core's folders, from the ground up. Each may import only from the floors below its own. */
const CORE_FLOORS = [
  ['device', 'errors', 'pacing', 'pdf', 'time'],
  ['repeats'],
  ['cache', 'crypto', 'items', 'lock'],
  ['state'],
  ['replica'],
  ['history', 'sync'],
  ['sharing'],
  ['vault'],
  ['billing', 'calendar', 'emergency', 'pillBox'],
  ['alerts', 'schedule'],
  ['deviceCopy', 'export', 'ics', 'reminders', 'search', 'tables'],
  ['watch'],
]

const upwardImports = readdirSync(CORE)
  .filter((folder) => folder !== '__tests__')
  .map((folder) => {
    const floor = CORE_FLOORS.findIndex((folders) => folders.includes(folder))
    if (floor < 0) throw new Error(`Give packages/core/src/${folder} a floor in eslint.config.mjs.`)
    return {
      target: `${CORE}/${folder}`,
      from: CORE,
      except: [folder, ...CORE_FLOORS.slice(0, floor).flat()],
      message: 'A folder of the core imports only from the floors below it. See docs/architecture.md.',
    }
  })

/** A call in the body of a component or hook, and not in a function inside it, whose answer can change by itself. */
const readWhileDrawing = {
  selector:
    ':function[id.name=/^(use)?[A-Z]/] CallExpression[callee.property.name=/^(now|timeZone|region|getState|isFocused)$/]:not(:function :function *)',
  message: 'React Compiler would keep the first answer. Read it through a hook, such as useNow or usePhoneZone.',
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.data', '**/test-results', '**/playwright-report']),
  expo,
  {
    // TypeScript resolves imports; these rules would only parse every dependency again.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off'])
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // A bare import runs at launch, and only some phones need these.
  {
    files: ['mobile/src/device/timeZones.ts'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['^@formatjs/'] }] },
  },
  // The dev entry point loads only the half that fits the platform.
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['Entry$'] }] } },
  {
    files: ['packages/core/src/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'import/no-restricted-paths': ['error', { zones: upwardImports }] },
  },
  {
    files: ['mobile/src/**', 'dev/src/**'],
    rules: { 'no-restricted-syntax': ['error', readWhileDrawing] },
  },
  // Users' text must never reach a log.
  { files: ['packages/**', 'mobile/src/**'], rules: { 'no-console': 'error' } },
  forbidImports(['backend/**'], [...unshipped, ...workspace('mobile'), ...workspace('core')]),
  forbidImports(['packages/api/**'], [...notInApp, ...platforms, ...workspace('mobile'), ...workspace('core')]),
  forbidImports(['packages/core/**'], [...notInApp, ...platforms, ...workspace('mobile'), ...workspace('core')]),
  forbidImports(['mobile/index.ts', 'mobile/src/**'], [...notInApp, ...deviceModules, ...coreInternals]),
  appImportRules,
  forbidImports(['mobile/src/device/**'], notInApp)
)
