import { buildApp } from './app'
import type { Config } from './config'
import { createPool } from './db'
import type { Deps } from './deps'
import { scheduleSweep } from './jobs/sweep'
import { migrate } from './migrate'
import { openFolderStore } from './services/storage/folder'

const GRACE_MS = 20_000
const IDLE_CHECK_MS = 50

export interface RunningServer {
  url: string
  /** Takes no new requests, and gives those under way some time to finish. */
  stop(): Promise<void>
}

function blameSetting(setting: keyof Config): (cause: NodeJS.ErrnoException) => never {
  return (cause) => {
    throw new Error(`${setting}: ${cause.message || cause.code}`, { cause })
  }
}

/** Migrates the database, then listens. */
export async function start(config: Config, logStream?: Deps['logStream']): Promise<RunningServer> {
  const pool = createPool(config.DATABASE_URL)
  try {
    await migrate(pool).catch(blameSetting('DATABASE_URL'))
    const store = await openFolderStore(config.BLOB_DIR).catch(blameSetting('BLOB_DIR'))
    const deps = { config, pool, logStream, store }
    const app = await buildApp(deps)
    const url = await app.listen({ host: config.HOST, port: config.PORT })
    const stopSweep = scheduleSweep(deps, app.log)

    async function shutDown(): Promise<void> {
      // A kept-alive connection stays open after its last answer, and would hold the server up.
      const closeIdle = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_MS)
      const closeAll = setTimeout(() => app.server.closeAllConnections(), GRACE_MS)
      await Promise.all([app.close(), stopSweep()])
      clearInterval(closeIdle)
      clearTimeout(closeAll)
      await pool.end()
    }
    let stopping: Promise<void> | undefined
    return { url, stop: () => (stopping ??= shutDown()) }
  } catch (error) {
    await pool.end()
    throw error
  }
}
