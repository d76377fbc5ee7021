import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import { build } from 'esbuild'

const BACKEND = fileURLToPath(new URL('..', import.meta.url))

/** Fills `folder` with a server that needs only Node, and gives the file to run. */
export async function bundleServer(folder: string): Promise<string> {
  // One folder deep, like the source, so that both find `../migrations`.
  const outfile = join(folder, 'bin/server.mjs')
  await build({
    absWorkingDir: BACKEND,
    entryPoints: ['src/server.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: true,
    // CommonJS dependencies load Node's own modules with `require`.
    banner: { js: "const require = (await import('node:module')).createRequire(import.meta.url);" },
  })
  await cp(join(BACKEND, 'migrations'), join(folder, 'migrations'), { recursive: true })
  return outfile
}
