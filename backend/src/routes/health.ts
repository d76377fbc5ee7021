import { healthSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'

export const healthRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool, store }) => {
  app.get(
    '/health',
    { schema: { summary: 'Checks the database and the blob folder. Needs no token.', answer: healthSchema } },
    async () => {
      await Promise.all([pool.query('SELECT 1'), store.check()])
      return { status: 'ok' }
    }
  )
}
