import {
  claimSchema,
  DONE,
  idParamsSchema,
  lookUpSchema,
  newShareSchema,
  roleChangeSchema,
  shareAddressSchema as params,
} from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { claimInvitation, lookUpInvitation } from '../services/invitations'
import { createShare, endShare, setShareRole } from '../services/shares'

export const shareRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.post('/sections/:id/shares', { schema: { params: idParamsSchema, body: newShareSchema } }, (request) =>
    createShare(pool, request.accountId, request.params.id, request.body)
  )

  app.patch('/sections/:sectionId/shares/:shareId', { schema: { params, body: roleChangeSchema } }, (request) =>
    setShareRole(pool, request.accountId, request.params, request.body.role)
  )

  app.delete('/sections/:sectionId/shares/:shareId', { schema: { params } }, async (request) => {
    await endShare(pool, request.accountId, request.params)
    return DONE
  })

  // The claim token travels in a body, since proxies log addresses.
  app.post('/invitations/lookup', { schema: { body: lookUpSchema } }, (request) =>
    lookUpInvitation(pool, request.accountId, request.body.claimToken)
  )

  app.post('/invitations/claim', { schema: { body: claimSchema } }, async (request) => {
    await claimInvitation(pool, request.accountId, request.body)
    return DONE
  })
}
