import { DONE, idParamsSchema, newProfileSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { deleteProfile, putProfile } from '../services/profiles'

export const profileRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.put('/profiles/:id', { schema: { params: idParamsSchema, body: newProfileSchema } }, async (request) => {
    await putProfile(pool, request.accountId, request.params.id, request.body)
    return DONE
  })

  app.delete('/profiles/:id', { schema: { params: idParamsSchema } }, async (request) => {
    await deleteProfile(pool, request.accountId, request.params.id)
    return DONE
  })
}
