import { randomBytes } from 'node:crypto'
import { mkdtemp, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { readConfig } from '@tendfold/backend/config'
import { start } from '@tendfold/backend/start'
import { createDatabase } from './database'

export interface TestServer {
  url: string
  databaseUrl: string
  blobDir: string
  /** Everything that the server has logged. */
  log(): string
  stop(): Promise<void>
}

/** The real server, in this process, on a free port. Its database and blob folder are new, and go when it stops. */
export async function startServer(env: Record<string, string> = {}): Promise<TestServer> {
  const database = await createDatabase()
  const folder = await mkdtemp(join(tmpdir(), 'tendfold-blobs-'))
  const cleanUp = () => Promise.all([database.drop(), rm(folder, { recursive: true, force: true })])
  const lines: string[] = []
  try {
    const secret = randomBytes(32).toString('hex')
    const config = readConfig({ DATABASE_URL: database.url, BLOB_DIR: folder, JWT_SECRET: secret, PORT: '0', ...env })
    const server = await start(config, { write: (line) => lines.push(line) })
    return {
      url: server.url,
      databaseUrl: config.DATABASE_URL,
      blobDir: config.BLOB_DIR,
      log: () => lines.join(''),
      stop: () => server.stop().finally(cleanUp),
    }
  } catch (error) {
    await cleanUp()
    throw error
  }
}
