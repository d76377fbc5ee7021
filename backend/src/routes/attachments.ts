import {
  ApiError,
  blobListSchema,
  blobQuerySchema,
  DONE,
  doneSchema,
  idParamsSchema as params,
  uploadCheckSchema,
} from '@tendfold/api'
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod'
import type { Deps } from '../deps'
import { listBlobs, openBlob } from '../services/blobs'
import { admitUpload, uploadBlob } from '../services/uploads'

const BLOB_TYPE = 'application/octet-stream'

export const attachmentRoutes: FastifyPluginAsyncZod<Deps> = async (app, deps) => {
  app.removeAllContentTypeParsers()
  app.addContentTypeParser(BLOB_TYPE, (_request, stream, done) => done(null, stream))

  app.get(
    '/sections/:id/attachments',
    {
      schema: {
        summary: 'Lists the blobs that the server has for a section. Any role.',
        answer: blobListSchema,
        params,
      },
    },
    async (request) => ({
      ids: await listBlobs(deps, request.accountId, request.params.id),
    })
  )

  app.get(
    '/attachments/:id/room',
    {
      schema: {
        summary: 'Refuses whatever an upload of `bytes` would, before it is sent. Owner or editor.',
        answer: doneSchema,
        params,
        querystring: uploadCheckSchema,
      },
    },
    async (request) => {
      await admitUpload(deps, request.accountId, { ...request.query, ...request.params }, request.query.bytes)
      return DONE
    }
  )

  app.put(
    '/attachments/:id',
    {
      schema: {
        summary: 'Stores an `application/octet-stream` body as a blob of a live record, once. Owner or editor.',
        answer: doneSchema,
        params,
        querystring: blobQuerySchema,
      },
    },
    async (request) => {
      if (!request.body) throw new ApiError('bad_request', `Expected a body of type ${BLOB_TYPE}`)
      const upload = { body: request.raw, declaredBytes: Number(request.headers['content-length'] ?? 0) }
      await uploadBlob(deps, request.accountId, { ...request.query, ...request.params }, upload)
      return DONE
    }
  )

  app.get(
    '/attachments/:id',
    {
      schema: {
        summary: 'Sends a blob as `application/octet-stream`. Any role.',
        params,
        querystring: blobQuerySchema,
      },
    },
    async (request, reply) => {
      const { size, stream } = await openBlob(deps, request.accountId, { ...request.query, ...request.params })
      return reply.type(BLOB_TYPE).header('Content-Length', size).send(stream)
    }
  )
}
