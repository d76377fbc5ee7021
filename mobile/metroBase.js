const { readdirSync } = require('node:fs')
const { dirname, join } = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')

/** The packages whose imports must run where they are written, each named by a file at its root. */
const NOT_INLINED = [
  // It saves the engine's own functions and then replaces them. Loaded late, its `toString` would call itself forever.
  'core-js/package.json',
  // Its inner loops call imported helpers, and would ask for their module at every call.
  '@noble/hashes/sha2.js',
]

function filesBeside(entry) {
  const folder = dirname(require.resolve(entry))
  return readdirSync(folder, { recursive: true }).map((file) => join(folder, file))
}

/**
 * Metro's settings for the release and for `dev/`. With inline requires, a module runs when one of its exports is first
 * used, and not at launch. Only a bare `import './file'` still runs where it is written.
 */
exports.baseConfig = (projectRoot) => {
  const config = getDefaultConfig(projectRoot)
  const blockList = Object.fromEntries(NOT_INLINED.flatMap(filesBeside).map((file) => [file, true]))
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: { blockList } },
  })
  return config
}
