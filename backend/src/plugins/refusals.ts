import { ApiError, REFUSAL_STATUS, type RefusalCode, SEALED_VERSION } from '@tendfold/api'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'

/** The file system's codes, and PostgreSQL's. */
const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT', '53100']

interface Refusal {
  code: RefusalCode
  message: string
}

export function sendRefusal(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error, request)
  const status = REFUSAL_STATUS[refusal.code]
  if (status >= 500) request.log.error({ err: error }, 'request failed')
  // Many clients read no answer until they have sent their whole body.
  request.raw.resume()
  reply.code(status).type('application/json').send(refusal)
}

export function refuseUnknownRoute(): never {
  throw new ApiError('not_found', 'There is no such route')
}

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  const { code, message, statusCode = 500, validation, validationContext } = error
  if (error instanceof ApiError && error.code !== 'unreachable') return { code: error.code, message }
  if (validation?.some(({ instancePath }) => isNewerVersion(request.body, instancePath))) {
    return { code: 'newer_format', message: 'This server is too old for the format that was sent' }
  }
  if (validation?.[0]) {
    const [issue] = validation
    return { code: 'bad_request', message: `${validationContext}${issue.instancePath}: ${issue.message}` }
  }
  if (statusCode === 413) {
    return { code: 'too_large', message: `A request can hold at most ${request.routeOptions.bodyLimit} bytes` }
  }
  if (statusCode < 500) return { code: 'bad_request', message }
  if (error === request.raw.errored) return { code: 'bad_request', message: 'The body was cut short' }
  if (DISK_FULL_CODES.includes(code)) return { code: 'storage_full', message: 'The server has no room left' }
  return { code: 'server_error', message: 'Something went wrong on the server' }
}

function isNewerVersion(body: unknown, path: string): boolean {
  if (!path.endsWith('/v')) return false
  const keys = path.split('/').slice(1)
  const version = keys.reduce((value, key) => (value as Record<string, unknown> | undefined)?.[key], body)
  return typeof version === 'number' && version > SEALED_VERSION
}
