import { DONE, doneSchema, idParamsSchema, newProfileSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { limitKeys } from '../plugins/keyLimit'
import { deleteProfile, putProfile } from '../services/profiles'

export const profileRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.put(
    '/profiles/:id',
    {
      schema: {
        summary: 'Makes a profile that the caller owns. A deleted one stays deleted.',
        answer: doneSchema,
        params: idParamsSchema,
        body: newProfileSchema,
      },
      preHandler: limitKeys(pool),
    },
    async (request) => {
      await putProfile(pool, request.accountId, request.params.id, request.body)
      return DONE
    }
  )

  app.delete(
    '/profiles/:id',
    {
      schema: {
        summary: 'Deletes a profile with its sections, records and blobs. Owner only.',
        answer: doneSchema,
        params: idParamsSchema,
      },
    },
    async (request) => {
      await deleteProfile(pool, request.accountId, request.params.id)
      return DONE
    }
  )
}
