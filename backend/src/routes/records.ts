import {
  batchSchema,
  deleteRecordSchema,
  idParamsSchema as params,
  pageQuerySchema,
  putRecordSchema,
} from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { writeBatch } from '../services/batches'
import { readPageJson } from '../services/pages'

export const recordRoutes: FastifyPluginAsyncZod<Deps> = async (app, deps) => {
  app.get('/sections/:id/records', { schema: { params, querystring: pageQuerySchema } }, async (request, reply) => {
    const page = await readPageJson(deps.pool, request.accountId, request.params.id, request.query)
    return reply.type('application/json').send(page)
  })

  app.post('/sections/:id/records', { schema: { params, body: batchSchema } }, (request) =>
    writeBatch(deps, request.accountId, request.params.id, request.body)
  )

  app.put('/records/:id', { schema: { params, body: putRecordSchema } }, (request) => {
    const { sectionId, witness, ...version } = request.body
    const write = { ...version, id: request.params.id }
    return writeBatch(deps, request.accountId, sectionId, { keyId: write.keyId, witness, writes: [write] })
  })

  app.delete('/records/:id', { schema: { params, body: deleteRecordSchema } }, (request) => {
    const { sectionId, witness, keyId, ...version } = request.body
    const write = { ...version, id: request.params.id, kind: 'deleted' as const }
    return writeBatch(deps, request.accountId, sectionId, { keyId, witness, writes: [write] })
  })
}
