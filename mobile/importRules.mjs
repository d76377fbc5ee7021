// What the app's folders may import from one another. The root's eslint.config.mjs applies these rules.
import { readdirSync } from 'node:fs'
import { basename } from 'node:path'

const list = (folder, options) => readdirSync(new URL(folder, import.meta.url), options)

const buildingBlocks = ['ui', 'layout', 'form', 'overlays']
/** All that a building block may import from outside `components/`. */
const belowBlocks = ['constants', 'i18n', 'device/services', 'stores/overlayStore', 'hooks/use(Lock|Services|Width)']
const noFeatures = {
  regex: String.raw`^\.\./(?!(${buildingBlocks.join('|')}|\.\./(${belowBlocks.join('|')}))(/|$))`,
  message: 'A building block imports no feature. Take what it needs as a prop, or through layout/slots.ts.',
}

const viewFiles = list('src', { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => basename(file, '.tsx'))
/** A folder's index exports its views. That of `overlays` exports only functions, such as `confirm`. */
const viewFolders = list('src/components').filter((folder) => folder !== 'overlays')
const noViews = {
  regex: String.raw`^\..*(?<!constants)/(${[...viewFiles, ...viewFolders].join('|')})$`,
  caseSensitive: true,
  allowTypeImports: true,
  message: 'A plain .ts module imports no view. Move what both need into a .ts file, and import that file directly.',
}

// This is typescript-eslint's copy of the rule. Setting ESLint's own again would replace the root's patterns.
const forbid = (files, pattern, ignores = []) => ({
  files,
  ignores: ['**/__tests__/**', ...ignores],
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [pattern] }] },
})

export const appImportRules = [
  forbid(['mobile/src/**/*.ts'], noViews, ['**/index.ts', '**/use[A-Z]*.ts']),
  forbid(
    buildingBlocks.map((block) => `mobile/src/components/${block}/**/*.{ts,tsx}`),
    noFeatures
  ),
]
