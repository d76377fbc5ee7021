import {
  claimSchema,
  DONE,
  doneSchema,
  idParamsSchema,
  invitationSchema,
  lookUpSchema,
  newShareSchema,
  roleChangeSchema,
  shareAddressSchema as params,
  shareSchema,
} from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { limitKeys } from '../plugins/keyLimit'
import { claimInvitation, lookUpInvitation } from '../services/invitations'
import { createShare, endShare, setShareRole } from '../services/shares'

export const shareRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  app.post(
    '/sections/:id/shares',
    {
      schema: {
        summary: 'Makes an invitation. Owner only.',
        answer: shareSchema,
        params: idParamsSchema,
        body: newShareSchema,
      },
      preHandler: limitKeys(pool),
    },
    (request) => createShare(pool, request.accountId, request.params.id, request.body)
  )

  app.patch(
    '/sections/:sectionId/shares/:shareId',
    { schema: { summary: "Changes a share's role. Owner only.", answer: shareSchema, params, body: roleChangeSchema } },
    (request) => setShareRole(pool, request.accountId, request.params, request.body)
  )

  app.delete(
    '/sections/:sectionId/shares/:shareId',
    {
      schema: {
        summary: "Ends a share, for the owner or its member. After the owner's call, writes wait for a new key.",
        answer: doneSchema,
        params,
      },
    },
    async (request) => {
      await endShare(pool, request.accountId, request.params)
      return DONE
    }
  )

  // The claim token travels in the body, since proxies log URLs.
  app.post(
    '/invitations/lookup',
    {
      schema: {
        summary: 'Reads an invitation, and refuses whatever a claim would.',
        answer: invitationSchema,
        body: lookUpSchema,
      },
    },
    (request) => lookUpInvitation(pool, request.accountId, request.body.claimToken)
  )

  app.post(
    '/invitations/claim',
    { schema: { summary: 'Accepts an invitation. Only one account can.', answer: doneSchema, body: claimSchema } },
    async (request) => {
      await claimInvitation(pool, request.accountId, request.body)
      return DONE
    }
  )
}
