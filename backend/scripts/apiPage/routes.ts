import { randomUUID } from 'node:crypto'
import { subscribe, unsubscribe } from 'node:diagnostics_channel'
import { tmpdir } from 'node:os'
import type { FastifyInstance, RouteOptions } from 'fastify'
import { buildApp } from '../../src/app'
import { readConfig } from '../../src/config'
import { createPool } from '../../src/db'
import { openFolderStore } from '../../src/services/storage/folder'

/** Every route of the real app, which is built but never listens, connects or stores. */
export async function listRoutes(): Promise<RouteOptions[]> {
  const routes: RouteOptions[] = []
  function watch(message: unknown): void {
    const { fastify } = message as { fastify: FastifyInstance }
    fastify.addHook('onRoute', (route) => void routes.push(route))
  }

  const config = readConfig({ DATABASE_URL: 'postgres:///unused', JWT_SECRET: randomUUID(), BLOB_DIR: tmpdir() })
  const deps = { config, pool: createPool(config.DATABASE_URL), store: await openFolderStore(config.BLOB_DIR) }
  subscribe('fastify.initialization', watch)
  const app = await buildApp(deps).finally(() => unsubscribe('fastify.initialization', watch))
  await app.close()
  return routes
}
