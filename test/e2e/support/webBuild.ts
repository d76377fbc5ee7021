import { execFile } from 'node:child_process'
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { cp, mkdtemp, rename, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { createRequire } from 'node:module'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'

const { resolve } = createRequire(import.meta.url)
const DEV_FOLDER = path.dirname(resolve('@tendfold/dev/package.json'))
const ROOT = path.dirname(DEV_FOLDER)
const CACHE = path.join(ROOT, 'node_modules/.cache/tendfold-web')
const NOT_SOURCES = ['node_modules', 'dist', '.expo', '.data', '__tests__', 'frozen', 'Pods']

function sourcesIn(folder: string): string[] {
  return readdirSync(path.join(ROOT, folder), { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCES.includes(name))
    .flatMap((entry) => (entry.isDirectory() ? sourcesIn(`${folder}/${entry.name}`) : `${folder}/${entry.name}`))
}

/** A hash of all that decides the build: our sources, the installed packages, Expo's settings and this file. */
function hashOfInputs() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_'))
  const hash = createHash('sha256')
    .update(JSON.stringify(settings))
    .update(readFileSync(new URL(import.meta.url)))
  for (const file of [...['dev', 'mobile', 'packages'].flatMap(sourcesIn), 'node_modules/.package-lock.json']) {
    hash.update(file).update(readFileSync(path.join(ROOT, file)))
  }
  return hash.digest('hex')
}

async function exportTo(folder: string) {
  // Unminified, it builds sooner and a failure names real functions.
  const command = [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify', '--output-dir', folder]
  await promisify(execFile)(process.execPath, command, {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}

/** Copies the last build if its inputs are unchanged, as they are while only tests are edited. */
async function buildInto(folder: string) {
  const inputs = hashOfInputs()
  const cached = path.join(CACHE, inputs)
  if (existsSync(cached)) return cp(cached, folder, { recursive: true })

  await exportTo(folder)
  // A file that was saved during the build may or may not be in it.
  if (hashOfInputs() !== inputs) return
  await rm(CACHE, { recursive: true, force: true })
  await cp(folder, `${cached}.part`, { recursive: true })
  await rename(`${cached}.part`, cached)
}

/** Builds the dev entry point for the web and serves it on a free port. The build holds no test server's address. */
export async function serveWebBuild() {
  const folder = await mkdtemp(path.join(tmpdir(), 'tendfold-web-'))
  const removeFolder = () => rm(folder, { recursive: true, force: true })
  await buildInto(folder).catch(async (error) => {
    await removeFolder()
    throw error
  })

  const server = createServer(sirv(folder, { single: true })).listen(0, '127.0.0.1')
  await once(server, 'listening')
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections()
      await removeFolder()
    },
  }
}
