import { accessUpdateSchema, DONE, idParamsSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { listSections } from '../services/sections'
import { putAccess } from '../services/shares'

export const sectionRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.get('/sections', (request) => listSections(pool, request.accountId))

  app.put('/sections/:id/access', { schema: { params: idParamsSchema, body: accessUpdateSchema } }, async (request) => {
    await putAccess(pool, request.accountId, request.params.id, request.body)
    return DONE
  })
}
