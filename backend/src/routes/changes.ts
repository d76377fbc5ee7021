import { finished } from 'node:stream'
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
      let timer: NodeJS.Timeout | undefined
      const deadline = new Promise<'over'>((resolve) => {
        const end = (): void => resolve('over')
        timer = setTimeout(end, MAX_HOLD_MS)
        // This also calls back if the caller has hung up already, as it can while its token is checked.
        finished(reply.raw, end)
      })
      return waitForChanges(pool, feed, request.accountId, request.body.mark, deadline).finally(() =>
        clearTimeout(timer)
      )
    }
  )
}
