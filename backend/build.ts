import { cp, rm } from 'node:fs/promises'
import { build } from 'esbuild'

await rm('dist', { recursive: true, force: true })
await build({
  entryPoints: ['src/server.ts'],
  // One folder deep, like the source, so that both find `../migrations`.
  outfile: 'dist/bin/server.mjs',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  logLevel: 'info',
  // CommonJS dependencies load Node's own modules with `require`.
  banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
})
await cp('migrations', 'dist/migrations', { recursive: true })
