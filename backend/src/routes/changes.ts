import { changesQuerySchema, MAX_HOLD_MS, serverChangesSchema } from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { ChangeFeed } from '../services/changeFeed'
import { waitForChanges } from '../services/changes'

const MAX_QUERY_BYTES = 1024

export const changeRoutes: FastifyPluginAsyncZod<Deps> = async (app, { pool }) => {
  const feed = new ChangeFeed(pool)
  app.addHook('preClose', () => feed.close())

  app.post(
    '/changes',
    {
      schema: {
        summary: `Answers when anything that the caller holds changes, or after ${MAX_HOLD_MS / 1000} seconds.`,
        answer: serverChangesSchema,
        body: changesQuerySchema,
      },
      bodyLimit: MAX_QUERY_BYTES,
    },
    (request, reply) => {
      const deadline = new AbortController()
      const timer = setTimeout(() => deadline.abort(), MAX_HOLD_MS)
      reply.raw.once('close', () => deadline.abort())
      return waitForChanges(pool, feed, request.accountId, request.body.mark, deadline.signal).finally(() =>
        clearTimeout(timer)
      )
    }
  )
}
