import { accessUpdateSchema, DONE, doneSchema, idParamsSchema, sectionListSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { limitKeys } from '../plugins/keyLimit'
import { listSections } from '../services/sections'
import { putAccess } from '../services/shares'

export const sectionRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.get(
    '/sections',
    {
      schema: {
        summary: 'Lists the sections that the caller holds, and those that they have lost.',
        answer: sectionListSchema,
      },
    },
    (request) => listSections(pool, request.accountId)
  )

  app.put(
    '/sections/:id/access',
    {
      schema: {
        summary: 'Sets the key ring and replays the shares. Owner only.',
        answer: doneSchema,
        params: idParamsSchema,
        body: accessUpdateSchema,
      },
      preHandler: limitKeys(pool),
    },
    async (request) => {
      await putAccess(pool, request.accountId, request.params.id, request.body)
      return DONE
    }
  )
}
