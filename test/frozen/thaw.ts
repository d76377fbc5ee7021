import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished, vi } from 'vitest'
import { createDatabase, runSql } from '../support/database'
import { startServer } from '../support/server'
import { connectTo, pathsOf, phoneWithCache } from './sample'

/** One version's sample, and ways to open a fresh copy of it with today's code. */
export function frozenSample(release: string) {
  const paths = pathsOf(release)
  const facts = JSON.parse(readFileSync(paths.facts, 'utf8'))
  const now = facts.frozenAt

  async function thawPhone(connect?) {
    const phone = await phoneWithCache({ now, connect }, readFileSync(paths.cache))
    for (const [name, value] of Object.entries(facts.secureStore)) phone.secureStore.set(name, value)
    for (const id of readdirSync(paths.phoneBlobs)) {
      await phone.services.files.write(id, readFileSync(join(paths.phoneBlobs, id)))
    }
    await phone.relaunch()
    return phone
  }

  /** Today's server, which migrates the dump as it starts, on the day of the sample, when its invitations are open. */
  async function thawServer() {
    vi.setSystemTime(now)
    const database = await createDatabase()
    const blobs = mkdtempSync(join(tmpdir(), 'tendfold-frozen-'))
    onTestFinished(() => {
      vi.useRealTimers()
      rmSync(blobs, { recursive: true })
      return database.drop()
    })
    cpSync(paths.serverBlobs, blobs, { recursive: true })
    await runSql(database.url, readFileSync(paths.dump, 'utf8'))
    const server = await startServer({ DATABASE_URL: database.url, BLOB_DIR: blobs })
    onTestFinished(server.stop)
    return { connect: connectTo(server.url), databaseUrl: database.url }
  }

  return { paths, facts, now, thawPhone, thawServer }
}
