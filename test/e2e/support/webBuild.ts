import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtemp, rm } from 'node:fs/promises'
import { createServer } from 'node:http'
import { createRequire } from 'node:module'
import type { AddressInfo } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import sirv from 'sirv'

const { resolve } = createRequire(import.meta.url)
const DEV_FOLDER = path.dirname(resolve('@tendfold/dev/package.json'))

async function exportTo(folder: string) {
  // Unminified, it builds sooner and a failure names real functions.
  const command = [resolve('expo/bin/cli'), 'export', '--platform', 'web', '--no-minify', '--output-dir', folder]
  await promisify(execFile)(process.execPath, command, {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
}

/** Builds the dev entry point for the web and serves it on a free port. The build holds no test server's address. */
export async function serveWebBuild() {
  const folder = await mkdtemp(path.join(tmpdir(), 'tendfold-web-'))
  const removeFolder = () => rm(folder, { recursive: true, force: true })
  await exportTo(folder).catch(async (error) => {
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
