// Compiles plain TypeScript and ES modules for Jest. Babel would do, but takes many times as long.
const { pathToFileURL } = require('node:url')
const { transformSync } = require('esbuild')

exports.process = (source, file, { transformerConfig: { platform } }) =>
  transformSync(source, {
    sourcefile: file,
    loader: /\.(tsx?)$/.exec(file)?.[1] ?? 'jsx',
    jsx: 'automatic',
    format: 'cjs',
    target: 'node20',
    supported: { 'dynamic-import': false },
    define: { 'process.env.EXPO_OS': JSON.stringify(platform), 'import.meta.url': JSON.stringify(pathToFileURL(file)) },
    sourcemap: !file.includes('node_modules'),
    logLevel: 'error',
  })
