import {
  batchResultSchema,
  batchSchema,
  deleteRecordSchema,
  idParamsSchema as params,
  pageQuerySchema,
  pageSchema,
  putRecordSchema,
} from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { writeBatch } from '../services/batches'
import { readPageJson } from '../services/pages'

export const recordRoutes: FastifyPluginAsyncZod<Deps> = async (app, deps) => {
  app.get(
    '/sections/:id/records',
    {
      schema: {
        summary: "Reads a page of a section's changes. Any role.",
        answer: pageSchema,
        params,
        querystring: pageQuerySchema,
      },
    },
    async (request, reply) => {
      const page = await readPageJson(deps.pool, request.accountId, request.params.id, request.query)
      return reply.type('application/json').send(page)
    }
  )

  app.post(
    '/sections/:id/records',
    {
      schema: {
        summary: 'Writes a batch, all or none. Owner or editor; only the owner deletes or writes the cover.',
        answer: batchResultSchema,
        params,
        body: batchSchema,
      },
    },
    (request) => writeBatch(deps, request.accountId, request.params.id, request.body)
  )

  app.put(
    '/records/:id',
    {
      schema: {
        summary: 'Writes one record, as a batch of one.',
        answer: batchResultSchema,
        params,
        body: putRecordSchema,
      },
    },
    (request) => {
      const { sectionId, witness, ...version } = request.body
      const write = { ...version, id: request.params.id }
      return writeBatch(deps, request.accountId, sectionId, { keyId: write.keyId, witness, writes: [write] })
    }
  )

  app.delete(
    '/records/:id',
    {
      schema: {
        summary: 'Deletes a record with its children and blobs, for good. Owner only.',
        answer: batchResultSchema,
        params,
        body: deleteRecordSchema,
      },
    },
    (request) => {
      const { sectionId, witness, keyId, ...version } = request.body
      const write = { ...version, id: request.params.id, kind: 'deleted' as const }
      return writeBatch(deps, request.accountId, sectionId, { keyId, witness, writes: [write] })
    }
  )
}
